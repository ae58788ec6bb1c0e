import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '../../../components/ui/Pill';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { EYE_LABELS, TESTED_EYE_OPTIONS } from '../../../core/eye';
import { spacing } from '../../../theme';
import type { TestedEye } from '../../../types/records';

interface EyeProps {
  eye: TestedEye | null;
  onChange: (eye: TestedEye | null) => void;
}

/** Shows the choice of eye until one is chosen, and then the scoring buttons, at one height. */
export function EyeGate({
  eye,
  onChange,
  children,
}: EyeProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.gate}>
      {eye ? (
        <View style={styles.buttons}>{children}</View>
      ) : (
        <SegmentedControl
          label="Eye tested"
          options={TESTED_EYE_OPTIONS}
          value={eye}
          onChange={onChange}
        />
      )}
    </View>
  );
}

/** Names the tested eye. A press reopens the choice in `EyeGate`. */
export function EyePill({ eye, onChange }: EyeProps): ReactElement {
  return eye ? (
    <Pill
      icon="swap-horizontal"
      label={EYE_LABELS[eye]}
      onPress={() => onChange(null)}
    />
  ) : (
    <Pill kind="warning" label="Choose an eye to score" />
  );
}

const styles = StyleSheet.create({
  gate: { minHeight: 56, justifyContent: 'center' },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
