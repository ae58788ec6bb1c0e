import { useAndroidBack } from './useAndroidBack';
import { useRootNavigation } from './useRootNavigation';

/** The header's Back: `onBack` for a step inside a tool, which Android's button then follows, or else leaving the screen. */
export function useBackAction(onBack: (() => void) | undefined): () => void {
  const navigation = useRootNavigation();
  const goBack = onBack ?? navigation.goBack;
  useAndroidBack(onBack !== undefined, goBack);
  return goBack;
}
