import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listOptions } from '../../../components/ui/option';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { spacing } from '../../../theme';
import { STAGE_LABELS } from '../core/toricAlignment';
import type { ToricSetup, UpdateToricSetup } from './useToricSetup';

const STAGE_OPTIONS = listOptions(STAGE_LABELS);
const SHORT_EYE_OPTIONS = listOptions({ right: 'Right', left: 'Left' });

export function StageAndEyeControls({
  setup,
  onChange,
}: {
  setup: ToricSetup;
  onChange: UpdateToricSetup;
}): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.control}>
        <SegmentedControl
          label="Stage"
          options={STAGE_OPTIONS}
          value={setup.stage}
          onChange={stage => onChange({ stage })}
        />
      </View>
      <View style={styles.control}>
        <SegmentedControl
          label="Eye"
          options={SHORT_EYE_OPTIONS}
          value={setup.eye}
          onChange={eye => onChange({ eye })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  control: { flexGrow: 1 },
});
