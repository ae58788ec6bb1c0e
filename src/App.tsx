import type { InitialState } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastHost } from './components/ui/ToastHost';
import { TOOLS } from './features/registry';
import { ToolsContext } from './hooks/useTools';
import { AppNavigation } from './navigation/AppNavigation';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import { createStore } from './store/store';
import { colors } from './theme';
import type { ToolDefinition } from './types/tool';

interface AppProps {
  services: Services;
  tools?: readonly ToolDefinition[];
  /** The routes to open with, once set-up is complete. */
  initialNavigationState?: InitialState;
}

export function App({
  services,
  tools = TOOLS,
  initialNavigationState,
}: AppProps): ReactElement {
  const [store] = useState(() => createStore(services));
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ToolsContext value={tools}>
            <Provider store={store}>
              <AppNavigation initialState={initialNavigationState} />
              <ToastHost />
            </Provider>
          </ToolsContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
