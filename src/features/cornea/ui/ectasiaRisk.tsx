import type { BlockedResult } from '../../../components/calculator/calculatorDefinition';
import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import {
  showWhen,
  type FieldTexts,
} from '../../../components/calculator/field';
import {
  createAgeFields,
  createChoiceField,
  createNumberField,
  EYE_FIELD,
} from '../../../components/calculator/fields';
import {
  CYLINDER_FIELD,
  SPHERE_FIELD,
} from '../../../components/calculator/prescriptionFields';
import { listOptions } from '../../../components/ui/option';
import { formatDecimal } from '../../../core/formatNumber';
import { calculateSphericalEquivalentD } from '../../../core/prescription';
import { removeRoundingError } from '../../../core/removeRoundingError';
import { requireDefined } from '../../../core/requireDefined';
import {
  MIN_ECTASIA_AGE_YEARS,
  TOPOGRAPHY_CLASSES,
  type Topography,
} from '../core/ectasiaRiskScore';
import { ECTASIA_RISK_METHOD } from '../core/methods';
import {
  calculateTissueAltered,
  estimateAblationDepthUm,
} from '../core/tissueAltered';
import { createLasikSummary, createSurfaceSummary } from './ectasiaSummary';
import { TopographyPicture } from './TopographyPicture';

const MAX_ABLATION_DEPTH_UM = 250;
const BED_RANGE_UM = { min: 100, max: 650 };
const { ageYears: AGE_FIELD, ageExtraMonths: MONTHS_FIELD } =
  createAgeFields(99);

function isLasik(texts: FieldTexts): boolean {
  return texts.procedure === 'lasik';
}

function needsRefraction(texts: FieldTexts): boolean {
  return isLasik(texts) || texts.depthSource === 'estimate';
}

function estimateDepthUm(
  sphereD: number,
  cylinderD: number,
  opticalZoneMm: number,
): number | BlockedResult {
  const meridianPowersD = [sphereD, removeRoundingError(sphereD + cylinderD)];
  const correctionD = Math.min(...meridianPowersD);
  if (Math.max(...meridianPowersD) > 0 || correctionD < -15) {
    return {
      blockedMessage:
        'The estimate covers 0 to −15 D in both meridians. Enter the depth from the laser’s plan.',
    };
  }
  const depthUm = estimateAblationDepthUm(correctionD, opticalZoneMm);
  return depthUm > MAX_ABLATION_DEPTH_UM
    ? {
        blockedMessage: `The estimated depth is beyond the range of 0 to ${MAX_ABLATION_DEPTH_UM} µm.`,
      }
    : depthUm;
}

export default createCalculatorScreen({
  method: ECTASIA_RISK_METHOD,
  fields: {
    eye: EYE_FIELD,
    procedure: createChoiceField({
      label: 'Procedure',
      initialText: 'lasik',
      options: listOptions({ lasik: 'LASIK', prk: 'PRK' }),
    }),
    topography: showWhen(
      isLasik,
      createChoiceField({
        label: 'Topography',
        appearance: 'cards',
        columnCount: 2,
        options: (Object.keys(TOPOGRAPHY_CLASSES) as Topography[]).map(
          value => ({
            value,
            label: TOPOGRAPHY_CLASSES[value].label,
            picture: <TopographyPicture topography={value} />,
          }),
        ),
      }),
    ),
    ageYears: showWhen(isLasik, AGE_FIELD),
    ageExtraMonths: showWhen(isLasik, MONTHS_FIELD),
    cornealThicknessUm: createNumberField({
      label: 'Corneal thickness',
      unit: 'µm',
      min: 350,
      max: 700,
    }),
    flapThicknessUm: showWhen(
      isLasik,
      createNumberField({ label: 'Flap', unit: 'µm', min: 80, max: 200 }),
    ),
    epitheliumUm: showWhen(
      texts => !isLasik(texts),
      createNumberField({ label: 'Epithelium', unit: 'µm', min: 30, max: 80 }),
    ),
    sphereD: showWhen(needsRefraction, SPHERE_FIELD),
    cylinderD: showWhen(needsRefraction, CYLINDER_FIELD),
    depthSource: createChoiceField({
      label: 'Ablation depth from',
      initialText: 'plan',
      options: listOptions({ plan: 'Laser plan', estimate: 'Estimate' }),
    }),
    ablationDepthUm: showWhen(
      texts => texts.depthSource === 'plan',
      createNumberField({
        label: 'Ablation depth',
        unit: 'µm',
        min: 0,
        max: MAX_ABLATION_DEPTH_UM,
        isHalfWidth: false,
      }),
    ),
    opticalZoneMm: showWhen(
      texts => texts.depthSource === 'estimate',
      createNumberField({
        label: 'Optical zone',
        unit: 'mm',
        min: 3,
        max: 8,
        isHalfWidth: false,
      }),
    ),
  },
  calculate({ eye, cornealThicknessUm, cylinderD = 0, ...values }) {
    const ablationDepthUm =
      values.ablationDepthUm ??
      estimateDepthUm(
        requireDefined(values.sphereD, 'sphereD'),
        cylinderD,
        requireDefined(values.opticalZoneMm, 'opticalZoneMm'),
      );
    if (typeof ablationDepthUm !== 'number') {
      return ablationDepthUm;
    }
    const flapThicknessUm = requireDefined(
      values.flapThicknessUm ?? values.epitheliumUm,
      'flapThicknessUm',
    );
    const layers = { cornealThicknessUm, flapThicknessUm, ablationDepthUm };
    const { residualStromalBedUm } = calculateTissueAltered(layers);
    if (
      residualStromalBedUm < BED_RANGE_UM.min ||
      residualStromalBedUm > BED_RANGE_UM.max
    ) {
      return {
        blockedMessage: `These figures leave a residual bed of ${formatDecimal(Math.floor(residualStromalBedUm), 0)} µm, outside the range of ${BED_RANGE_UM.min} to ${BED_RANGE_UM.max} µm.`,
      };
    }
    const plan = {
      eye,
      layers,
      isDepthEstimated: values.depthSource === 'estimate',
    };
    if (values.procedure === 'prk') {
      return { summary: createSurfaceSummary(plan) };
    }

    const ageYears = requireDefined(values.ageYears, 'ageYears');
    const sphericalEquivalentD = removeRoundingError(
      calculateSphericalEquivalentD({
        sphereD: requireDefined(values.sphereD, 'sphereD'),
        cylinderD,
      }),
    );
    if (ageYears < MIN_ECTASIA_AGE_YEARS) {
      return {
        blockedMessage: `The score covers ages of ${MIN_ECTASIA_AGE_YEARS} years and over.`,
      };
    }
    if (sphericalEquivalentD < -20 || sphericalEquivalentD > 10) {
      return {
        blockedMessage:
          'The score covers a spherical equivalent of −20 to +10 D.',
      };
    }
    return {
      summary: createLasikSummary(plan, {
        topography: requireDefined(values.topography, 'topography'),
        ageYears,
        sphericalEquivalentD,
      }),
    };
  },
});
