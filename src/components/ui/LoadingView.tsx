import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useToneColors } from './ToneContext';

export function LoadingView(): ReactElement {
  const { accent } = useToneColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label="Loading" color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    minHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
