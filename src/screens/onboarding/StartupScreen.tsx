import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/ui/BrandMark';
import { MessageView } from '../../components/ui/MessageView';
import type { StartupStatus } from '../../store/startupSlice';

const FAILURE_MESSAGES = {
  failed: {
    title: 'Could not open your data',
    message:
      'Check that the device has free storage, then try again. Arcmin has not replaced your data.',
  },
  newerSchema: {
    title: 'Update Arcmin',
    message:
      'Your data was saved by a newer version and has not been changed. Install the latest version to open it.',
  },
};

interface StartupScreenProps {
  status: Exclude<StartupStatus, 'ready'>;
  onRetry: () => void;
}

export function StartupScreen({
  status,
  onRetry,
}: StartupScreenProps): ReactElement {
  if (status === 'loading') {
    // The same picture as the native launch screen.
    return (
      <View testID="startup" style={styles.launch}>
        <BrandMark size={96} />
      </View>
    );
  }
  return (
    <MessageView
      icon="server-outline"
      {...FAILURE_MESSAGES[status]}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  launch: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
