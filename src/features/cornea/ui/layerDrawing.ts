import { formatCompact } from '../../../core/formatNumber';
import { createBoxPath } from '../../../core/shapePath';
import { colors } from '../../../theme';
import type { VectorDrawing } from '../../../types/result';
import {
  BED_LIMITS_UM,
  calculateTissueAltered,
  formatBed,
  type CornealLayers,
} from '../core/tissueAltered';
import { PALETTE } from './palette';

const CENTER_X = 170;
const APEX_Y = 18;
const UNITS_PER_UM = 0.2;
const HALF_WIDTH = 150;
const ABLATION_HALF_WIDTH = 105;
const EDGE_SAG = 46;

/** A parabola from left to right, or from right to left for a negative `halfWidth`. */
function formatArc(halfWidth: number, edgeY: number, apexY: number): string {
  return `${CENTER_X - halfWidth} ${edgeY}Q${CENTER_X} ${2 * apexY - edgeY} ${CENTER_X + halfWidth} ${edgeY}`;
}

function getY(depthUm: number, offsetX = 0): number {
  return (
    APEX_Y + UNITS_PER_UM * depthUm + EDGE_SAG * (offsetX / HALF_WIDTH) ** 2
  );
}

function formatSurface(depthUm: number, halfWidth: number): string {
  return formatArc(halfWidth, getY(depthUm, halfWidth), getY(depthUm));
}

function createLayerPath(topUm: number, bottomUm: number): string {
  return `M${formatSurface(topUm, HALF_WIDTH)}L${formatSurface(bottomUm, -HALF_WIDTH)}Z`;
}

/** A section of the cornea, with the three central thicknesses to scale. */
export function createLayerDrawing(
  layers: CornealLayers,
  surfaceLayerName: string,
): VectorDrawing {
  const { cornealThicknessUm, flapThicknessUm, ablationDepthUm } = layers;
  const { residualStromalBedUm } = calculateTissueAltered(layers);
  const bedTopUm = flapThicknessUm + ablationDepthUm;
  const limitDepthUm = cornealThicknessUm - BED_LIMITS_UM.caution;
  const legendY = getY(cornealThicknessUm, HALF_WIDTH) + 20;
  const outline = { stroke: PALETTE.layerOutline, strokeWidth: 1 };
  const legend = [
    {
      name: surfaceLayerName,
      value: `${formatCompact(flapThicknessUm, 1)} µm`,
      fill: PALETTE.flap,
      x: 62,
    },
    {
      name: 'Ablation',
      value: `${formatCompact(ablationDepthUm, 1)} µm`,
      fill: PALETTE.ablation,
      x: CENTER_X,
    },
    {
      name: 'Residual bed',
      value: formatBed(residualStromalBedUm),
      fill: PALETTE.bed,
      x: 278,
    },
  ];
  const ablationFloor = formatArc(
    -ABLATION_HALF_WIDTH,
    getY(flapThicknessUm, ABLATION_HALF_WIDTH),
    getY(bedTopUm),
  );
  const limitY = getY(limitDepthUm);
  const backY = getY(cornealThicknessUm);

  return {
    caption: `A ${formatCompact(cornealThicknessUm, 1)} µm cornea in section, with central thicknesses to scale. The bar marks ${BED_LIMITS_UM.caution} µm from the back surface.`,
    width: 340,
    height: legendY + 54,
    backgroundColor: colors.surface,
    paths: [
      {
        d: createLayerPath(flapThicknessUm, cornealThicknessUm),
        fill: PALETTE.bed,
        ...outline,
      },
      {
        d: `M${formatSurface(flapThicknessUm, ABLATION_HALF_WIDTH)}L${ablationFloor}Z`,
        fill: PALETTE.ablation,
        ...outline,
      },
      {
        d: createLayerPath(0, flapThicknessUm),
        fill: PALETTE.flap,
        ...outline,
      },
      {
        d: `M${CENTER_X} ${limitY}V${backY}M${CENTER_X - 8} ${limitY}h16M${CENTER_X - 8} ${backY}h16`,
        stroke: colors.text,
        strokeWidth: 1.5,
      },
      ...legend.map(({ x, fill }) => ({
        d: createBoxPath(x, legendY, 36, 8, 4),
        fill,
        ...outline,
      })),
    ],
    labels: [
      {
        text: `${BED_LIMITS_UM.caution} µm limit`,
        x: CENTER_X + 44,
        y: backY - 16,
        size: 12,
        color: colors.text,
      },
      ...legend.flatMap(({ name, value, x }) => [
        { text: name, x, y: legendY + 17, size: 12, color: colors.secondary },
        { text: value, x, y: legendY + 35, size: 15, color: colors.text },
      ]),
    ],
  };
}
