import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { NumberField } from '../../../components/ui/NumberField';
import { Typography } from '../../../components/ui/Typography';
import type { DistanceRange } from '../../../types/distance';
import { useDistanceEntry } from './useDistanceEntry';

interface ManualDistanceFormProps {
  range: DistanceRange;
  submitLabel: string;
  onSubmit: (distanceMm: number) => void;
}

export function ManualDistanceForm({
  range,
  submitLabel,
  onSubmit,
}: ManualDistanceFormProps): ReactElement {
  const { distanceMm, fieldProps } = useDistanceEntry('Distance', range);
  const submit = (): void => {
    if (distanceMm !== null) {
      onSubmit(distanceMm);
    }
  };
  return (
    <Card style={styles.card}>
      <Typography variant="bodyStrong" role="heading">
        Or enter the distance
      </Typography>
      <NumberField {...fieldProps} onSubmitEditing={submit} />
      <Button
        variant="secondary"
        label={submitLabel}
        isDisabled={distanceMm === null}
        onPress={submit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch' },
});
