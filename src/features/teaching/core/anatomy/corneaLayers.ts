import { createRandom } from '../../../../core/random';
import { drawSoftLine } from '../drawing/effects';
import {
  interpolate,
  pickInRange,
  sampleRange,
  type Vector,
} from '../drawing/geometry';
import {
  AQUEOUS,
  CORNEA,
  EPITHELIUM,
  FAT,
  LENS,
  TEAL,
  WHITE,
  type ColorRamp,
} from '../drawing/palette';
import {
  formatBand,
  formatEllipse,
  formatPolygon,
  formatPolyline,
  formatSpindle,
  mergePaths,
  repeatPath,
} from '../drawing/paths';
import {
  createRadialGradient,
  fillPath,
  outlinePath,
  strokePath,
  type Gradient,
  type Shapes,
} from '../drawing/shapes';

/* Magnified sections through the front of the eye, in picture coordinates, with the air on top. */
const CURVATURE_CENTER: Vector = [200, 900];

/** A point at `x` on the arc that crosses the picture's midline at `depth`. */
export function getLayerPoint(x: number, depth: number): Vector {
  const [centerX, centerY] = CURVATURE_CENTER;
  return [x, centerY - Math.sqrt((centerY - depth) ** 2 - (x - centerX) ** 2)];
}

function sampleBoundary(
  getDepth: (x: number) => number,
  fromX = -10,
  toX = 410,
): Vector[] {
  return sampleRange(fromX, toX, Math.ceil((toX - fromX) / 5), x =>
    getLayerPoint(x, getDepth(x)),
  );
}

function createLayerGradient(
  top: number,
  bottom: number,
  topColor: string,
  bottomColor: string,
): Gradient {
  const radius = CURVATURE_CENTER[1] - top;
  return createRadialGradient(
    CURVATURE_CENTER,
    radius,
    [(CURVATURE_CENTER[1] - bottom) / radius, bottomColor],
    [1, topColor],
  );
}

function drawLayer(
  top: number,
  bottom: number,
  topColor: string,
  bottomColor: string,
): Shapes {
  return fillPath(
    formatBand(
      sampleBoundary(() => top),
      sampleBoundary(() => bottom),
    ),
    createLayerGradient(top, bottom, topColor, bottomColor),
  );
}

function drawCellRow(
  top: number,
  bottom: number,
  cellWidth: number,
  colors: ColorRamp,
): Shapes {
  const random = createRandom(top);
  const height = bottom - top;
  const middle = (top + bottom) / 2;
  const firstX = -cellWidth * random();
  const centers = sampleRange(
    0,
    1,
    Math.ceil(400 / cellWidth) + 2,
    (_, index) => firstX + index * cellWidth,
  );
  // A superellipse gives the rounded box of a packed cell.
  const toSuperellipse = (value: number): number =>
    Math.sign(value) * Math.abs(value) ** 0.5;
  const formatCell = (x: number): string =>
    formatPolygon(
      sampleRange(0, 2 * Math.PI, 21, angleRad =>
        getLayerPoint(
          x + (cellWidth / 2) * toSuperellipse(Math.cos(angleRad)),
          middle + (height / 2) * toSuperellipse(Math.sin(angleRad)),
        ),
      ),
    );
  const nucleusRadius = 0.2 * Math.min(cellWidth, 1.7 * height);
  return [
    drawLayer(top + 1, bottom, colors.shade, colors.shade),
    outlinePath(
      mergePaths(centers, formatCell),
      createLayerGradient(top, bottom, colors.light, colors.base),
      colors.shade,
      0.8,
    ),
    fillPath(
      mergePaths(centers, x =>
        formatEllipse(
          getLayerPoint(x + pickInRange(random, -1.5, 1.5), middle),
          nucleusRadius,
          Math.min(0.2 * height, 1.4 * nucleusRadius),
        ),
      ),
      colors.deep,
      0.7,
    ),
  ];
}

function drawStroma(top: number, bottom: number): Shapes {
  const random = createRandom(14);
  const formatLamellae = (shift: number): string =>
    repeatPath(top + 5 + shift, bottom - 8 + shift, 15, (depth, index) =>
      formatPolyline(
        sampleBoundary(x => depth + 1.3 * Math.sin(x / 19 + 2.1 * index)),
      ),
    );
  const keratocytes = repeatPath(0, 1, 34, ratio => {
    const x = pickInRange(random, -10, 380);
    return formatSpindle(
      sampleBoundary(() => interpolate(top + 8, bottom - 8, ratio), x, x + 32),
      3.4,
    );
  });
  return [
    drawLayer(top, bottom, CORNEA.base, CORNEA.shade),
    strokePath(formatLamellae(0), WHITE, 2.4, 0.45),
    strokePath(formatLamellae(3), CORNEA.deep, 0.6, 0.45),
    fillPath(keratocytes, CORNEA.deep, 0.85),
  ];
}

export function drawCorneaLayers(): Shapes {
  return [
    drawLayer(250, 330, AQUEOUS.base, AQUEOUS.light),
    drawLayer(42, 52, WHITE, AQUEOUS.shade),
    drawCellRow(50, 57, 36, EPITHELIUM),
    drawCellRow(57, 66, 29, EPITHELIUM),
    drawCellRow(66, 78, 20, EPITHELIUM),
    drawCellRow(78, 98, 14, EPITHELIUM),
    drawLayer(98, 110, LENS.light, LENS.shade),
    drawStroma(110, 238),
    drawLayer(238, 247, FAT.light, FAT.shade),
    drawCellRow(247, 261, 30, {
      ...TEAL,
      base: TEAL.light,
      light: AQUEOUS.light,
      shade: TEAL.base,
    }),
    strokePath(formatPolyline(sampleBoundary(() => 42)), AQUEOUS.shade, 0.8),
  ];
}

/** `getSurfaceDepth` gives the top of the watery layer at each x. At a depth of 190 the film has broken. */
export function drawTearFilm(
  getSurfaceDepth: (x: number) => number,
  oilThickness: number,
): Shapes {
  const random = createRandom(15);
  const surface = sampleBoundary(getSurfaceDepth);
  const getCoverage = (x: number): number =>
    Math.min(1, Math.max(0, (190 - getSurfaceDepth(x)) / 36));
  const cellTop = sampleBoundary(() => 192);
  const solutes = repeatPath(6, 394, 60, x => {
    const depth = pickInRange(random, 80, 164);
    return depth > getSurfaceDepth(x) + 6
      ? formatEllipse(getLayerPoint(x, depth), pickInRange(random, 1, 2.6))
      : '';
  });
  return [
    fillPath(
      formatBand(surface, cellTop),
      createLayerGradient(70, 190, AQUEOUS.base, AQUEOUS.shade),
    ),
    fillPath(`M0 0${solutes}`, WHITE, 0.55),
    fillPath(
      formatBand(
        sampleBoundary(
          x => 190 - getCoverage(x) * (20 + 2.5 * Math.sin(x / 6)),
        ),
        cellTop,
      ),
      createLayerGradient(166, 192, TEAL.light, TEAL.base),
    ),
    strokePath(
      repeatPath(0, 400, 90, x =>
        formatPolyline([getLayerPoint(x, 192), getLayerPoint(x + 0.6, 185)]),
      ),
      EPITHELIUM.base,
      2,
    ),
    outlinePath(
      formatBand(
        sampleBoundary(
          x => getSurfaceDepth(x) - oilThickness * getCoverage(x) ** 2,
        ),
        surface,
      ),
      createLayerGradient(
        getSurfaceDepth(0) - oilThickness,
        getSurfaceDepth(0),
        FAT.light,
        FAT.shade,
      ),
      FAT.deep,
      0.5,
    ),
    drawSoftLine(
      sampleBoundary(x => getSurfaceDepth(x) + 9, 10, 110),
      9,
      WHITE,
      0.8,
    ),
    drawCellRow(190, 208, 74, EPITHELIUM),
    drawCellRow(208, 232, 58, EPITHELIUM),
    drawCellRow(232, 266, 44, EPITHELIUM),
    drawCellRow(266, 324, 32, EPITHELIUM),
  ];
}
