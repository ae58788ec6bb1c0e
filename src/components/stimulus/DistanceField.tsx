import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  convertFromMm,
  convertToMm,
  createDistanceRule,
  listDistancePresets,
} from '../../core/distance';
import { formatCompact } from '../../core/formatNumber';
import { validateNumber } from '../../core/numberInput';
import { useDistanceUnit } from '../../hooks/usePreference';
import type { DistanceRange } from '../../types/distance';
import { ChipGroup } from '../ui/ChipGroup';
import { NumberField } from '../ui/NumberField';

interface DistanceFieldProps {
  distanceMm: number;
  range: DistanceRange;
  /** Called with valid distances only. */
  onChange: (distanceMm: number) => void;
  hint?: string;
}

export function DistanceField({
  distanceMm,
  range,
  onChange,
  hint,
}: DistanceFieldProps): ReactElement {
  const rule = createDistanceRule('Distance', range, useDistanceUnit());
  const [text, setText] = useState(() =>
    formatCompact(convertFromMm(distanceMm, rule.unit), 2),
  );
  // Typing "30" passes through a valid "3". When the text turns invalid, the distance
  // returns to the last one that was settled, and not to that accidental prefix.
  const [settledDistanceMm, setSettledDistanceMm] = useState(distanceMm);

  function changeText(newText: string): void {
    setText(newText);
    const state = validateNumber(newText, rule);
    const newDistanceMm =
      state.status === 'valid'
        ? convertToMm(state.value, rule.unit)
        : settledDistanceMm;
    if (newDistanceMm !== distanceMm) {
      onChange(newDistanceMm);
    }
  }

  function choosePreset(presetMm: number): void {
    changeText(formatCompact(convertFromMm(presetMm, rule.unit), 2));
    setSettledDistanceMm(presetMm);
  }

  return (
    <View>
      <NumberField
        rule={rule}
        hint={hint}
        value={text}
        onChangeText={changeText}
        onBlur={() => setSettledDistanceMm(distanceMm)}
        returnKeyType="done"
        selectTextOnFocus
      />
      <ChipGroup
        label="Common distances"
        options={listDistancePresets(rule).map(preset => ({
          value: convertToMm(preset, rule.unit),
          label: `${preset} ${rule.unit}`,
        }))}
        value={distanceMm}
        onChange={choosePreset}
        isScrollable
      />
    </View>
  );
}
