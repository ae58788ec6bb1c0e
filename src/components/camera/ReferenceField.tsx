import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { NumberRule } from '../../core/numberInput';
import type { ReferenceEntry } from '../../core/referenceLength';
import { ChipGroup } from '../ui/ChipGroup';
import { NumberField } from '../ui/NumberField';

interface ReferenceFieldProps {
  rule: NumberRule;
  /** Offered as a choice under the field. */
  averageMm?: number;
  entry: ReferenceEntry;
  onChange: (entry: ReferenceEntry) => void;
}

/** The length that scales a photo: typed for this patient, or the adult average by explicit choice. */
export function ReferenceField({
  rule,
  averageMm,
  entry,
  onChange,
}: ReferenceFieldProps): ReactElement {
  return (
    <View>
      <NumberField
        rule={rule}
        value={entry.text}
        onChangeText={text => onChange({ text, isAverage: false })}
        returnKeyType="done"
        selectTextOnFocus
      />
      {averageMm !== undefined && (
        <ChipGroup
          label={`${rule.label} not measured`}
          options={[
            { value: averageMm, label: `Adult average, ${averageMm} mm` },
          ]}
          value={entry.isAverage ? averageMm : null}
          onChange={() => onChange({ text: `${averageMm}`, isAverage: true })}
        />
      )}
    </View>
  );
}
