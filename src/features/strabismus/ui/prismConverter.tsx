import type { ReactElement } from 'react';

import type { CalculatorResult } from '../../../components/calculator/calculatorDefinition';
import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import { showWhen } from '../../../components/calculator/field';
import {
  createChoiceField,
  createNumberField,
} from '../../../components/calculator/fields';
import { createPictureField } from '../../../components/calculator/pictureField';
import { DataTableView } from '../../../components/ui/DataTableView';
import { listOptions } from '../../../components/ui/option';
import { EYE_LABELS, EYE_OPTIONS } from '../../../core/eye';
import { formatCompact, formatDecimal } from '../../../core/formatNumber';
import { requireDefined } from '../../../core/requireDefined';
import { formatResultTitle } from '../../../core/resultTitle';
import type { Eye } from '../../../types/records';
import { HIRSCHBERG_METHOD, PRISM_METHOD } from '../core/methods';
import {
  convertDegreesToPrism,
  convertPrismToDegrees,
  estimateHirschbergDeviation,
  PRISM_TABLE,
  type ReflexDirection,
} from '../core/prism';
import { SIDE_SIGNS } from './examinerView';
import { EyePairPicture } from './EyePairPicture';

function renderReflexPicture(
  eye: Eye,
  direction: ReflexDirection,
): ReactElement {
  // The reflex stays in position while the iris moves in the opposite direction.
  const irisOffset = {
    temporal: { x: -6.5 * SIDE_SIGNS[eye], y: 0 },
    nasal: { x: 6.5 * SIDE_SIGNS[eye], y: 0 },
    inferior: { x: 0, y: -6 },
    superior: { x: 0, y: 6 },
  }[direction];
  return (
    <EyePairPicture
      label={`${EYE_LABELS[eye]} with ${direction} reflex`}
      irisOffsets={{ [eye]: irisOffset }}
      hasFixedReflex
    />
  );
}

function createHirschbergResult(
  eye: Eye,
  displacementMm: number,
  direction: ReflexDirection,
): CalculatorResult {
  const { deviationType, deviationPd, minimumPd, maximumPd } =
    estimateHirschbergDeviation(displacementMm, direction);
  return {
    summary: {
      title: formatResultTitle('Hirschberg estimate', eye),
      value: formatDecimal(deviationPd, 0),
      unit: 'Δ',
      description: `The pattern fits a ${eye} ${deviationType}.`,
      readings: [
        {
          label: 'Individual range',
          value: `${formatDecimal(minimumPd, 0)} to ${formatDecimal(maximumPd, 0)} Δ`,
        },
        {
          label: 'Angle',
          value: `${formatDecimal(convertPrismToDegrees(deviationPd), 0)}°`,
        },
      ],
      warnings: [
        'An estimate only. Use a prism cover test for surgical dosing.',
      ],
    },
  };
}

export default createCalculatorScreen({
  method: PRISM_METHOD,
  fields: {
    mode: createChoiceField({
      label: 'Convert from',
      initialText: 'prism',
      options: listOptions({
        prism: 'Prism',
        degrees: 'Degrees',
        hirschberg: 'Hirschberg',
      }),
    }),
    prismPd: showWhen(
      texts => texts.mode === 'prism',
      createNumberField({
        label: 'Prism power',
        unit: 'Δ',
        min: 0,
        max: 200,
        isHalfWidth: false,
      }),
    ),
    angleDeg: showWhen(
      texts => texts.mode === 'degrees',
      createNumberField({
        label: 'Angle',
        unit: '°',
        min: 0,
        max: 60,
        isHalfWidth: false,
      }),
    ),
    eye: showWhen(
      texts => texts.mode === 'hirschberg',
      createChoiceField({ label: 'Deviating eye', options: EYE_OPTIONS }),
    ),
    reflexDirection: showWhen(
      texts => texts.mode === 'hirschberg' && Boolean(texts.eye),
      createPictureField({
        label: 'Reflex position',
        question: 'Where is the reflex?',
        options: listOptions<ReflexDirection>({
          temporal: 'Temporal',
          nasal: 'Nasal',
          inferior: 'Below centre',
          superior: 'Above centre',
        }),
        renderPicture: ({ value }, texts) =>
          renderReflexPicture(texts.eye === 'left' ? 'left' : 'right', value),
      }),
    ),
    displacementMm: showWhen(
      texts => texts.mode === 'hirschberg',
      createNumberField({
        label: 'Reflex displacement',
        unit: 'mm',
        min: 0.1,
        max: 6,
        isHalfWidth: false,
        hint: '0.1 to 6 mm, from its position in the fixing eye',
      }),
    ),
  },
  selectMethod: ({ mode }) =>
    mode === 'hirschberg' ? HIRSCHBERG_METHOD : undefined,
  calculate({ prismPd, angleDeg, eye, reflexDirection, displacementMm }) {
    if (prismPd !== undefined) {
      return {
        summary: {
          title: 'Angle',
          value: `${formatDecimal(convertPrismToDegrees(prismPd), 1)}°`,
          description: `Equal to ${formatCompact(prismPd)} Δ.`,
        },
      };
    }
    if (angleDeg !== undefined) {
      return {
        summary: {
          title: 'Prism power',
          value: formatDecimal(convertDegreesToPrism(angleDeg), 1),
          unit: 'Δ',
          description: `Equal to ${formatCompact(angleDeg)}°.`,
        },
      };
    }
    return createHirschbergResult(
      requireDefined(eye, 'eye'),
      requireDefined(displacementMm, 'displacementMm'),
      requireDefined(reflexDirection, 'reflexDirection'),
    );
  },
  renderReference: () => <DataTableView table={PRISM_TABLE} />,
});
