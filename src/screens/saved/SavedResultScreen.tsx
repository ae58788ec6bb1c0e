import { useCallback, type ReactElement } from 'react';

import { LoadingView } from '../../components/ui/LoadingView';
import { MessageView } from '../../components/ui/MessageView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useServices } from '../../services/ServicesContext';
import { useStoreSelector } from '../../store/store';
import type { RootScreenProps } from '../../types/routes';
import { SavedResultDetail } from './SavedResultDetail';

export function SavedResultScreen({
  route,
}: RootScreenProps<'SavedResult'>): ReactElement {
  const { resultId } = route.params;
  const { repository } = useServices();
  const revision = useStoreSelector(state => state.savedResults.revision);
  const [state, reload] = useAsyncData(
    useCallback(() => repository.getResult(resultId), [repository, resultId]),
    revision,
  );
  return (
    <Screen>
      <ScreenHeader title="Saved result" />
      {state.status === 'loading' && <LoadingView />}
      {state.status === 'failed' && (
        <MessageView
          icon="alert-circle-outline"
          title="Could not load this result"
          message="It is still on this device."
          action={{ label: 'Retry', onPress: reload }}
        />
      )}
      {state.status === 'loaded' &&
        (state.data ? (
          <SavedResultDetail result={state.data} />
        ) : (
          <MessageView
            icon="trash-outline"
            title="Result deleted"
            message="It is no longer on this device."
          />
        ))}
    </Screen>
  );
}
