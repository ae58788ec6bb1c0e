import { useState } from 'react';

import { convertToMm, createDistanceRule } from '../../../core/distance';
import { validateNumber, type NumberRule } from '../../../core/numberInput';
import { useDistanceUnit } from '../../../hooks/usePreference';
import type { DistanceRange } from '../../../types/distance';

interface DistanceEntry {
  /** Null while the text is empty or invalid. */
  distanceMm: number | null;
  fieldProps: {
    rule: NumberRule;
    value: string;
    onChangeText: (text: string) => void;
    returnKeyType: 'done';
  };
}

/** A distance field that starts empty, in the user's unit. */
export function useDistanceEntry(
  label: string,
  range: DistanceRange,
): DistanceEntry {
  const rule = createDistanceRule(label, range, useDistanceUnit());
  const [value, onChangeText] = useState('');
  const state = validateNumber(value, rule);
  return {
    distanceMm:
      state.status === 'valid' ? convertToMm(state.value, rule.unit) : null,
    fieldProps: { rule, value, onChangeText, returnKeyType: 'done' },
  };
}
