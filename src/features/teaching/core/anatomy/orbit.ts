import { createRandom } from '../../../../core/random';
import { cacheDrawing } from '../drawing/cacheDrawing';
import { drawGlow, drawSoftLine } from '../drawing/effects';
import {
  getPoint,
  getPointAtRatio,
  interpolate,
  offsetPolyline,
  ORIGIN,
  parseSpline,
  pickInRange,
  translatePoints,
  type Polyline,
  type Vector,
} from '../drawing/geometry';
import {
  BLOOD,
  BLUE_IRIS,
  BONE,
  CORNEA,
  FAT,
  INK,
  MUSCLE,
  NERVE,
  SCLERA,
  WHITE,
} from '../drawing/palette';
import {
  formatBlob,
  formatEllipse,
  formatPolyline,
  formatRibbon,
  formatSpindle,
  repeatPath,
} from '../drawing/paths';
import {
  clipShapes,
  createLinearGradient,
  createRadialGradient,
  fillPath,
  outlinePath,
  strokePath,
  transformShapes,
  type Shapes,
} from '../drawing/shapes';
import { drawIris } from './iris';
import { createTrunk, formatVessels, growVessels } from './vessels';

/* A left eye seen from the temple, so it faces left. The origin is the centre of the globe. */
const GLOBE_RADIUS = 80;

const EPISCLERAL_VESSELS = formatVessels(
  growVessels(
    [
      '-6,-52 -24,-46 -38,-44 -50,-34',
      '-14,-30 -30,-24 -40,-22 -48,-14',
      '-14,30 -30,26 -40,20 -48,16',
      '-6,54 -24,48 -38,44 -50,36',
    ].map(knots => createTrunk(knots, 0.8)),
    {
      seed: 6,
      branchLength: 20,
      canGrowAt: point => point[0] > -52 && Math.hypot(...point) < 76,
    },
  ),
);

interface MuscleOptions {
  /** At the insertion, the belly and the origin. */
  widths: readonly [number, number, number];
  /** The fraction of the length, from the insertion, that is tendon. */
  tendonRatio?: number;
}

/** `axis` runs from the insertion on the globe to the muscle's origin. */
export function drawMuscle(
  axis: Polyline,
  { widths, tendonRatio = 0.14 }: MuscleOptions,
): Shapes {
  const [insertionWidth, bellyWidth, originWidth] = widths;
  const getWidth = (ratio: number): number =>
    interpolate(insertionWidth, originWidth, ratio) +
    (bellyWidth - (insertionWidth + originWidth) / 2) *
      Math.sin(Math.PI * ratio) ** 2;
  const sampleFiber = (fraction: number): Vector[] =>
    offsetPolyline(axis, ratio => fraction * getWidth(ratio));
  const createPaint = (
    tendonColor: string,
    muscleColor: string,
  ): ReturnType<typeof createLinearGradient> =>
    createLinearGradient(
      getPointAtRatio(axis, 0.3 * tendonRatio),
      getPointAtRatio(axis, Math.min(1, 1.4 * tendonRatio)),
      tendonColor,
      muscleColor,
    );
  const outline = formatRibbon(axis, getWidth);
  const bellyIndex = Math.floor(tendonRatio * axis.length);
  const lightSide =
    getPoint(axis, axis.length)[0] >= getPoint(axis, 0)[0] ? -1 : 1;
  return [
    transformShapes({ offset: [1, 2.5] }, fillPath(outline, INK, 0.13)),
    outlinePath(
      outline,
      createPaint(SCLERA.base, MUSCLE.base),
      createPaint(SCLERA.deep, MUSCLE.deep),
      0.7,
    ),
    drawSoftLine(
      sampleFiber(0.17 * lightSide).slice(bellyIndex),
      0.55 * bellyWidth,
      MUSCLE.light,
      1,
    ),
    drawSoftLine(
      sampleFiber(-0.32 * lightSide).slice(bellyIndex),
      0.3 * bellyWidth,
      MUSCLE.deep,
      0.35,
    ),
    strokePath(
      repeatPath(-0.4, 0.4, 8, fraction =>
        formatPolyline(sampleFiber(fraction)),
      ),
      createPaint(SCLERA.deep, MUSCLE.deep),
      0.5,
      0.4,
    ),
  ];
}

export function drawTendon(axis: Polyline, insertionWidth: number): Shapes {
  const getWidth = (ratio: number): number =>
    4 + (insertionWidth - 4) * (1 - ratio) ** 2;
  return [
    outlinePath(formatRibbon(axis, getWidth), SCLERA.base, SCLERA.deep, 0.7),
    strokePath(
      repeatPath(-0.3, 0.3, 4, fraction =>
        formatPolyline(
          offsetPolyline(axis, ratio => fraction * getWidth(ratio)),
        ),
      ),
      SCLERA.deep,
      0.4,
      0.5,
    ),
  ];
}

export function drawSclera(): Shapes {
  return outlinePath(
    formatEllipse(ORIGIN, GLOBE_RADIUS),
    createRadialGradient(
      [-18, -20],
      112,
      [0.3, SCLERA.light],
      [0.6, SCLERA.base],
      [0.85, SCLERA.shade],
      [1, SCLERA.deep],
    ),
    SCLERA.deep,
  );
}

export function drawGlobeFromSide(): Shapes {
  const cornea = 'M-68 -42C-101 -26 -101 26 -68 42';
  return [
    drawSclera(),
    fillPath(EPISCLERAL_VESSELS, BLOOD.base, 0.45),
    fillPath(`${cornea}Z`, CORNEA.base),
    transformShapes(
      { offset: [-68, 0], scale: [0.25, 0.7] },
      drawIris(BLUE_IRIS, 22),
    ),
    fillPath(
      `${cornea}Q-42 0 -68 -42Z`,
      createLinearGradient(
        [-93, 0],
        [-56, 0],
        [0, CORNEA.light, 0.8],
        [1, CORNEA.base, 0],
      ),
    ),
    strokePath(cornea, CORNEA.deep, 0.8),
    fillPath(formatSpindle(parseSpline('-74,-33 -84,-22 -89,-6'), 3.4), WHITE),
  ];
}

export function drawOpticNerveCord(start: Vector): Shapes {
  const axis = parseSpline(`${start.join(',')} 130,8 190,2 270,-4`);
  return [
    outlinePath(
      formatRibbon(axis, () => 21),
      NERVE.base,
      NERVE.deep,
    ),
    drawSoftLine(translatePoints(axis, 0, -3), 12, NERVE.light, 1),
  ];
}

/** The bony socket in section, filled with fat. */
function createSocketShapes(): Shapes {
  const random = createRandom(9);
  const roof = 'C-10 -134 80 -122 140 -84C180 -58 214 -30 236 -20H300';
  const floor = 'C-6 122 70 116 130 84C176 58 212 32 236 20H300';
  const cavity = `M-44 -106${roof}V20H236C212 32 176 58 130 84C70 116 -6 122 -36 106Q-20 0 -44 -106Z`;
  const bones = `M-44 -106${roof}V-190H-50C-56 -160 -76 -112 -44 -106ZM-36 106${floor}V190H-34C-40 150 -62 108 -36 106Z`;
  const scatterBlobs = (
    count: number,
    radius: number,
    getY: () => number,
  ): string =>
    repeatPath(-26, 260, count, x =>
      formatBlob(random, [x, getY()], radius * pickInRange(random, 0.6, 1.2)),
    );
  return [
    outlinePath(
      bones,
      createRadialGradient(
        [70, 0],
        250,
        [0.4, BONE.shade],
        [0.55, BONE.base],
        [1, BONE.light],
      ),
      BONE.deep,
      1.2,
    ),
    fillPath(
      scatterBlobs(
        150,
        2.6,
        () => (random() < 0.5 ? -1 : 1) * pickInRange(random, 40, 170),
      ),
      BONE.shade,
      0.6,
    ),
    fillPath(
      cavity,
      createLinearGradient(
        [-44, 0],
        [240, 0],
        FAT.light,
        [0.3, FAT.base],
        FAT.shade,
      ),
    ),
    clipShapes(
      cavity,
      strokePath(
        scatterBlobs(130, 9, () => pickInRange(random, -125, 125)),
        FAT.deep,
        0.6,
        0.22,
      ),
    ),
    strokePath(`M-44 -106${roof}M-36 106${floor}`, BONE.deep, 1.6),
    drawGlow([10, 8], 104, FAT.deep, 0.6, { coreRatio: 0.6 }),
  ];
}

export const drawSocket = cacheDrawing(createSocketShapes);

/** The superior and inferior recti of a globe that has moved forward by `proptosis`. */
export function drawVerticalRecti(bellyWidth: number, proptosis = 0): Shapes {
  const bulge = bellyWidth / 4;
  return [-1, 1].map(side =>
    drawMuscle(
      parseSpline(
        `${-36 - proptosis},${69 * side} ${8 - proptosis},${81 * side} 66,${(74 + bulge / 2) * side} 126,${52 * side} 184,${28 * side} 234,${13 * side}`,
      ),
      { widths: [5, bellyWidth, 9] },
    ),
  );
}
