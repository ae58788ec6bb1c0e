import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { LoadingView } from '../../components/ui/LoadingView';
import { requireDefined } from '../../core/requireDefined';
import { findTool, useTools } from '../../hooks/useTools';
import { recordToolUse } from '../../store/shortcutsSlice';
import { useStoreDispatch } from '../../store/store';
import type { RootScreenProps } from '../../types/routes';
import type {
  ToolDefinition,
  ToolParams,
  ToolScreenProps,
} from '../../types/tool';

const NO_PARAMS: ToolParams = {};

const loadedScreens = new WeakMap<
  ToolDefinition,
  ComponentType<ToolScreenProps>
>();

/** Not React.lazy: Suspense holds its fallback for 300 ms, which every first open would pay. */
function useLoadedScreen(
  tool: ToolDefinition,
): ComponentType<ToolScreenProps> | undefined {
  const { showBoundary } = useErrorBoundary();
  const [, setLoadedTool] = useState<ToolDefinition>();
  useEffect(() => {
    if (!loadedScreens.has(tool)) {
      tool.loadScreen().then(module => {
        loadedScreens.set(tool, module.default);
        setLoadedTool(tool);
      }, showBoundary);
    }
  }, [tool, showBoundary]);
  return loadedScreens.get(tool);
}

export function ToolScreen({ route }: RootScreenProps<'Tool'>): ReactElement {
  const { toolId, params = NO_PARAMS } = route.params;
  const dispatch = useStoreDispatch();
  const tool = requireDefined(findTool(useTools(), toolId), `tool ${toolId}`);
  const LoadedScreen = useLoadedScreen(tool);

  useEffect(() => {
    dispatch(recordToolUse(toolId));
  }, [dispatch, toolId]);

  if (!LoadedScreen) {
    return <LoadingView />;
  }
  return (
    <View testID={`tool-${toolId}`} style={styles.screen}>
      <LoadedScreen tool={tool} params={params} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
