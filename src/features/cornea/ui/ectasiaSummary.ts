import { formatCount } from '../../../core/formatNumber';
import { formatResultTitle } from '../../../core/resultTitle';
import type { Eye } from '../../../types/records';
import type { ResultSummary } from '../../../types/result';
import {
  calculateEctasiaRiskScore,
  RISK_CATEGORIES,
  type EctasiaRiskInputs,
  type RiskCategory,
} from '../core/ectasiaRiskScore';
import {
  BED_LIMITS_UM,
  calculateTissueAltered,
  formatBed,
  formatTissueAltered,
  HIGH_RISK_TISSUE_PERCENT,
  type CornealLayers,
} from '../core/tissueAltered';
import { createLayerDrawing } from './layerDrawing';

interface AblationPlan {
  eye: Eye;
  layers: CornealLayers;
  isDepthEstimated: boolean;
}

/** `otherAlerts` and a critically thin bed share the alert, so that a low score cannot hide them. */
function describeHazards(
  { layers, isDepthEstimated }: AblationPlan,
  otherAlerts: readonly string[],
): Pick<ResultSummary, 'alert' | 'warnings'> {
  const { residualStromalBedUm } = calculateTissueAltered(layers);
  const alerts = [...otherAlerts];
  const warnings: string[] = [];
  if (residualStromalBedUm < BED_LIMITS_UM.critical) {
    alerts.push(`The residual bed is under ${BED_LIMITS_UM.critical} µm.`);
  } else if (residualStromalBedUm < BED_LIMITS_UM.caution) {
    warnings.push(`The residual bed is under ${BED_LIMITS_UM.caution} µm.`);
  }
  if (isDepthEstimated) {
    warnings.push(
      'The ablation depth is an estimate that runs low, so this result looks safer than it is. Prefer the laser’s planned depth.',
    );
  }
  return { alert: alerts.length > 0 ? alerts.join(' ') : undefined, warnings };
}

/** The advice for a low score is left out, because on a result it reads as clearance for surgery. */
function describeRisk(
  riskCategory: RiskCategory,
  hasHighTissueRisk: boolean,
): string {
  const { label, advice } = RISK_CATEGORIES[riskCategory];
  if (hasHighTissueRisk && riskCategory !== 'high') {
    return `${label} risk by the score, but high risk by tissue altered.`;
  }
  return riskCategory === 'low'
    ? `${label} risk by the score.`
    : `${label} risk by the score. The authors’ advice: ${advice}.`;
}

export function createLasikSummary(
  plan: AblationPlan,
  inputs: Pick<
    EctasiaRiskInputs,
    'topography' | 'ageYears' | 'sphericalEquivalentD'
  >,
): ResultSummary {
  const { tissueAlteredPercent, residualStromalBedUm, isHighRisk } =
    calculateTissueAltered(plan.layers);
  const { totalPoints, riskCategory, rows } = calculateEctasiaRiskScore({
    ...inputs,
    residualStromalBedUm,
    cornealThicknessUm: plan.layers.cornealThicknessUm,
  });
  return {
    title: formatResultTitle('Randleman score', plan.eye),
    value: formatCount(totalPoints, 'point'),
    description: describeRisk(riskCategory, isHighRisk),
    readings: [
      {
        label: 'Tissue altered',
        value: formatTissueAltered(tissueAlteredPercent),
      },
      { label: 'Residual bed', value: formatBed(residualStromalBedUm) },
    ],
    ...describeHazards(
      plan,
      isHighRisk
        ? [
            `Tissue altered meets the high-risk threshold of ${HIGH_RISK_TISSUE_PERCENT}%.`,
          ]
        : [],
    ),
    drawings: [createLayerDrawing(plan.layers, 'Flap')],
    tables: [
      {
        title: 'Points by row',
        columns: ['Row', 'Band', 'Points'],
        rows: rows.map(row => [row.parameter, row.label, String(row.points)]),
        highlightedRowIndexes: rows.flatMap((row, index) =>
          row.points > 0 ? index : [],
        ),
      },
    ],
    notes: [
      ...(inputs.sphericalEquivalentD > 0
        ? [
            'The refraction is hyperopic, which scores no points. Myopia needs a minus sign.',
          ]
        : []),
      'A low score does not exclude ectasia.',
      ...(inputs.topography === 'normal'
        ? []
        : [
            `With suspicious topography, ectasia can follow less than ${HIGH_RISK_TISSUE_PERCENT}% of tissue altered.`,
          ]),
    ],
  };
}

export function createSurfaceSummary(plan: AblationPlan): ResultSummary {
  return {
    title: formatResultTitle('Residual bed after PRK', plan.eye),
    value: formatBed(calculateTissueAltered(plan.layers).residualStromalBedUm),
    description:
      'No risk category: the score and the 40% threshold are established for LASIK only.',
    ...describeHazards(plan, []),
    drawings: [createLayerDrawing(plan.layers, 'Epithelium')],
  };
}
