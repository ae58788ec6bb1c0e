import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import {
  calculateAgeMonths,
  createAgeFields,
  createNumberField,
  EYE_FIELD,
} from '../../../components/calculator/fields';
import { createBandScaleDrawing } from '../../../components/result/bandScaleDrawing';
import { DataTableView } from '../../../components/ui/DataTableView';
import { formatCompact } from '../../../core/formatNumber';
import { requireDefined } from '../../../core/requireDefined';
import { formatResultTitle } from '../../../core/resultTitle';
import type { ResultSummary, VectorDrawing } from '../../../types/result';
import {
  ADULT_AGE_MONTHS,
  classifyDiameter,
  createDiameterTable,
  DIAMETER_LIMIT_TABLE,
  findDiameterNorm,
  formatUsualRange,
  hasPublishedRange,
  MAX_DIAMETER_AGE_YEARS,
  meetsGlaucomaCriterion,
  type DiameterClass,
  type DiameterNorm,
} from '../core/cornealDiameter';
import { CORNEAL_DIAMETER_METHOD } from '../core/methods';

const DESCRIPTIONS: Record<DiameterClass, string> = {
  microcornea: 'In the range of microcornea.',
  small: 'Outside the usual range for this age, on the small side.',
  usual: 'Within the usual range for this age.',
  large: 'Outside the usual range for this age, on the large side.',
  megalocornea: 'In the range of megalocornea.',
};

/** The span for 1 to 11 months includes diameters that are abnormal at either end of it. */
function listInfantWarnings(diameterMm: number): string[] {
  const { usualMaxMm } = requireDefined(findDiameterNorm(0), 'newborn norm');
  const { microcorneaMm } = requireDefined(findDiameterNorm(12), '1-year norm');
  if (diameterMm < microcorneaMm) {
    return [
      `After the newborn period, under ${microcorneaMm} mm is in the range of microcornea.`,
    ];
  }
  return diameterMm > usualMaxMm
    ? ['This is above the newborn range. In a young infant, exclude glaucoma.']
    : [];
}

function describeDiameter(
  ageMonths: number,
  norm: DiameterNorm,
  diameterMm: number,
): Pick<ResultSummary, 'alert' | 'description' | 'warnings'> {
  const diameterClass = classifyDiameter(norm, diameterMm);
  const description = DESCRIPTIONS[diameterClass];
  const isChild = ageMonths < ADULT_AGE_MONTHS;
  if (meetsGlaucomaCriterion(ageMonths, diameterMm)) {
    return isChild
      ? {
          description,
          alert:
            'Exclude glaucoma. This diameter meets one childhood glaucoma criterion; two are needed.',
        }
      : {
          description,
          warnings: [
            'A diameter above 13 mm is also a sign of glaucoma that began in childhood.',
          ],
        };
  }
  if (isChild && diameterClass === 'megalocornea') {
    return {
      description,
      alert: 'Exclude glaucoma first: this is a large cornea in a child.',
    };
  }
  if (
    !hasPublishedRange(ageMonths) &&
    (diameterClass === 'usual' || diameterClass === 'small')
  ) {
    return {
      description:
        diameterClass === 'usual'
          ? 'Within the span of the newborn and 1-year ranges. The sources give no range for this age.'
          : description,
      warnings: listInfantWarnings(diameterMm),
    };
  }
  return {
    description,
    warnings:
      isChild && diameterClass === 'large'
        ? ['A large cornea in a child: exclude glaucoma.']
        : [],
  };
}

function createDiameterScale(
  norm: DiameterNorm,
  diameterMm: number,
): VectorDrawing {
  return createBandScaleDrawing({
    caption: 'The diameter against the usual range, in mm.',
    start: 8,
    bands: [
      { end: norm.usualMinMm, label: 'Small', kind: 'neutral' },
      { end: norm.usualMaxMm, label: 'Usual', kind: 'success' },
      { end: 14.5, label: 'Large', kind: 'warning' },
    ],
    value: diameterMm,
    valueLabel: formatCompact(diameterMm),
  });
}

export default createCalculatorScreen({
  method: CORNEAL_DIAMETER_METHOD,
  fields: {
    eye: EYE_FIELD,
    ...createAgeFields(110),
    cornealDiameterMm: createNumberField({
      label: 'Horizontal diameter',
      unit: 'mm',
      min: 5,
      max: 18,
      isHalfWidth: false,
    }),
  },
  calculate({ eye, cornealDiameterMm, ...age }) {
    if (age.ageYears === 0 && age.ageExtraMonths === undefined) {
      return {
        blockedMessage:
          'Enter the months for a child under 1 year: 0 for a newborn.',
      };
    }
    const ageMonths = calculateAgeMonths(age);
    const norm = findDiameterNorm(ageMonths);
    if (!norm) {
      return {
        blockedMessage: `The table covers birth to ${MAX_DIAMETER_AGE_YEARS} years.`,
      };
    }
    return {
      summary: {
        title: formatResultTitle('Corneal diameter', eye),
        value: formatCompact(cornealDiameterMm),
        unit: 'mm',
        ...describeDiameter(ageMonths, norm, cornealDiameterMm),
        readings: [
          {
            label: `Usual range · ${norm.ageLabel}`,
            value: formatUsualRange(norm),
          },
        ],
        drawings: [createDiameterScale(norm, cornealDiameterMm)],
      },
    };
  },
  renderReference({ partialValues: { ageYears, ageExtraMonths } }) {
    const norm =
      ageYears === undefined
        ? undefined
        : findDiameterNorm(calculateAgeMonths({ ageYears, ageExtraMonths }));
    return (
      <>
        <DataTableView table={createDiameterTable(norm)} />
        <DataTableView table={DIAMETER_LIMIT_TABLE} />
      </>
    );
  },
});
