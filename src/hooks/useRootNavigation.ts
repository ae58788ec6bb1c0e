import { useNavigation } from '@react-navigation/native';

import type { RootNavigation } from '../types/routes';
import type { ToolParams } from '../types/tool';

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}

export function useOpenTool(): (toolId: string, params?: ToolParams) => void {
  const navigation = useRootNavigation();
  return (toolId, params) => navigation.navigate('Tool', { toolId, params });
}
