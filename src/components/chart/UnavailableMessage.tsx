import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LineStatus } from '../../core/chart/lineLayout';
import { MessageView } from '../ui/MessageView';

const RESTORE_FIELD = 'Turn the device back or hide the controls to go on.';

const MESSAGES = {
  tooLarge: {
    icon: 'expand-outline',
    title: 'Too large at this distance',
    changeLine:
      'Choose a smaller line, or move closer and change the distance.',
    changeDistance: 'Move closer and change the distance.',
    restoreField: RESTORE_FIELD,
  },
  belowResolution: {
    icon: 'grid-outline',
    title: 'Below display resolution',
    changeLine:
      'Choose a larger line, or move further away and change the distance.',
    changeDistance: 'Move further away and change the distance.',
    restoreField: RESTORE_FIELD,
  },
} as const;

export function getUnavailableTitle(status: LineStatus): string | undefined {
  return status === 'drawable' ? undefined : MESSAGES[status].title;
}

interface UnavailableMessageProps {
  status: LineStatus;
  remedy: 'changeLine' | 'changeDistance' | 'restoreField';
}

/** Says why nothing is drawn. Swipes pass through it to the chart. */
export function UnavailableMessage({
  status,
  remedy,
}: UnavailableMessageProps): ReactElement | null {
  if (status === 'drawable') {
    return null;
  }
  const { icon, title, [remedy]: message } = MESSAGES[status];
  return (
    <View style={styles.message}>
      <MessageView
        icon={icon}
        title={title}
        message={message}
        isScrollable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, pointerEvents: 'none' },
});
