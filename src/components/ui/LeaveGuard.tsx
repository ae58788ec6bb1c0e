import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Dialog } from './Dialog';

interface LeaveGuardProps {
  isEnabled: boolean;
  /** Says what leaving would lose. */
  message: string;
}

/** Asks before the screen is left by any route: the header, a swipe or Android's back button. */
export function LeaveGuard({
  isEnabled,
  message,
}: LeaveGuardProps): ReactElement | null {
  const navigation = useRootNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isEnabled, ({ data }) => setPendingAction(data.action));
  return (
    pendingAction && (
      <Dialog
        title="Leave without saving?"
        message={message}
        cancelLabel="Stay"
        onCancel={() => setPendingAction(null)}
        confirm={{
          label: 'Leave',
          variant: 'destructive',
          onPress() {
            setPendingAction(null);
            navigation.dispatch(pendingAction);
          },
        }}
      />
    )
  );
}
