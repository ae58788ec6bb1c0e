import { EYES } from '../../../core/eye';
import { validateNumber, type NumberRule } from '../../../core/numberInput';
import type { Eye } from '../../../types/records';
import type { EyeMeasures, LidMeasures } from './lidMeasures';

export const CORNEAL_DIAMETER_RULE: NumberRule = {
  label: 'Corneal diameter',
  unit: 'mm',
  min: 6,
  max: 18,
};

const RULES: readonly (NumberRule & { name: keyof EyeMeasures })[] = [
  { name: 'mrd1Mm', label: 'MRD1', min: -8, max: 12 },
  { name: 'mrd2Mm', label: 'MRD2', min: -4, max: 14 },
  { name: 'fissureWidthMm', label: 'fissure width', min: 10, max: 40 },
  { name: 'upperScleralShowMm', label: 'upper scleral show', min: 0, max: 8 },
  { name: 'lowerScleralShowMm', label: 'lower scleral show', min: 0, max: 8 },
  {
    ...CORNEAL_DIAMETER_RULE,
    name: 'cornealDiameterMm',
    label: 'corneal diameter',
  },
];

export interface RulerField {
  id: string;
  eye: Eye;
  name: keyof EyeMeasures;
  rule: NumberRule;
}

/** One row for each measure, with the right eye first. */
export const RULER_FIELD_ROWS: readonly (readonly RulerField[])[] = RULES.map(
  ({ name, label, min, max }) =>
    EYES.map(eye => ({
      id: `${eye}.${name}`,
      eye,
      name,
      rule: {
        label: `${eye === 'right' ? 'Right' : 'Left'} ${label}`,
        unit: 'mm',
        min,
        max,
      },
    })),
);

/** By field id. */
export type RulerTexts = Readonly<Partial<Record<string, string>>>;

export type RulerEntry =
  | { status: 'valid'; measures: LidMeasures }
  | { status: 'incomplete'; message: string };

export function parseRulerTexts(texts: RulerTexts): RulerEntry {
  const measures: LidMeasures = {};
  for (const { id, eye, name, rule } of RULER_FIELD_ROWS.flat()) {
    const state = validateNumber(texts[id] ?? '', rule);
    if (state.status === 'invalid') {
      return { status: 'incomplete', message: state.message };
    }
    if (state.status === 'valid') {
      measures[eye] = { ...measures[eye], [name]: state.value };
    }
  }
  const eyeMeasures = Object.values(measures);
  if (eyeMeasures.every(({ mrd1Mm }) => mrd1Mm === undefined)) {
    return { status: 'incomplete', message: 'Enter MRD1 for at least one eye' };
  }
  return eyeMeasures.some(
    ({ mrd1Mm = Infinity, mrd2Mm = Infinity }) => mrd1Mm + mrd2Mm < 0,
  )
    ? {
        status: 'incomplete',
        message: 'MRD1 and MRD2 cannot add up to less than zero',
      }
    : { status: 'valid', measures };
}
