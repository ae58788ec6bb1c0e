import { createEllipsePath } from '../../../../core/shapePath';
import { createLoop, sampleTrack, type Track } from '../keyframes';

/** Characters are drawn on a square grid of this side, and are symmetrical about its middle. */
export const GRID_SIZE = 200;

export interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  transform?: string;
}

export interface Pose {
  /** In grid units. */
  x: number;
  y: number;
  rotationDeg: number;
  scaleX: number;
  scaleY: number;
}

export type Motion = Partial<Record<keyof Pose, Track>>;

/** A rigid layer. Its `shapes` are drawn first and its `parts` over them, and all follow its `motion`. */
export interface Part {
  /** The centre of rotation and scaling. */
  pivot?: readonly [x: number, y: number];
  motion?: Motion;
  shapes?: readonly Shape[];
  parts?: readonly Part[];
}

export interface Character {
  /** Stored as a preference, so it never changes. */
  id: string;
  name: string;
  root: Part;
}

export function samplePose(motion: Motion, timeS: number): Pose {
  'worklet';
  const { x, y, rotationDeg, scaleX, scaleY } = motion;
  return {
    x: x ? sampleTrack(x, timeS) : 0,
    y: y ? sampleTrack(y, timeS) : 0,
    rotationDeg: rotationDeg ? sampleTrack(rotationDeg, timeS) : 0,
    scaleX: scaleX ? sampleTrack(scaleX, timeS) : 1,
    scaleY: scaleY ? sampleTrack(scaleY, timeS) : 1,
  };
}

/** Every shape of `part` at rest, in drawing order. */
export function listShapes({ shapes = [], parts = [] }: Part): Shape[] {
  return [...shapes, ...parts.flatMap(listShapes)];
}

export function fillPath(d: string, fill: string): Shape {
  return { d, fill };
}

export function strokePath(
  d: string,
  stroke: string,
  strokeWidth: number,
): Shape {
  return { d, fill: 'none', stroke, strokeWidth };
}

/** Fills `d` and rounds its corners, which grows it by `radius`. */
export function fillRounded(d: string, fill: string, radius: number): Shape {
  return { d, fill, stroke: fill, strokeWidth: 2 * radius };
}

export function fillEllipse(
  [x, y]: readonly [number, number],
  [radiusX, radiusY]: readonly [number, number?],
  fill: string,
): Shape {
  return fillPath(createEllipsePath(x, y, radiusX, radiusY), fill);
}

function mirrorShape(shape: Shape): Shape {
  return { ...shape, transform: `matrix(-1 0 0 1 ${GRID_SIZE} 0)` };
}

function negateTrack(track: Track | undefined): Track | undefined {
  return (
    track && {
      ...track,
      keyframes: track.keyframes.map(([fraction, value]) => [fraction, -value]),
    }
  );
}

/** `shapes` and their mirror images. */
export function pairShapes(...shapes: Shape[]): Shape[] {
  return [...shapes, ...shapes.map(mirrorShape)];
}

/** A limb and its mirror image, which moves in mirror image unless it has `mirroredMotion`. */
export function pairParts(
  part: Required<Omit<Part, 'parts'>>,
  mirroredMotion: Motion = part.motion,
): Part[] {
  return [
    part,
    {
      pivot: [GRID_SIZE - part.pivot[0], part.pivot[1]],
      motion: {
        ...mirroredMotion,
        x: negateTrack(mirroredMotion.x),
        rotationDeg: negateTrack(mirroredMotion.rotationDeg),
      },
      shapes: part.shapes.map(mirrorShape),
    },
  ];
}

export function createSwing(periodS: number, ...anglesDeg: number[]): Motion {
  return { rotationDeg: createLoop(periodS, anglesDeg) };
}

/** Crouches, stretches on take-off and squashes on landing. The pivot belongs at the feet. */
export function createHop(periodS: number, height: number): Motion {
  const fractions = [0, 0.18, 0.32, 0.5, 0.7, 0.8, 1];
  const createScaleTrack = (scales: number[]): Track => ({
    periodS,
    keyframes: fractions.map((fraction, index) => [
      fraction,
      scales[index] ?? 1,
    ]),
  });
  return {
    y: {
      periodS,
      keyframes: [
        [0, 0],
        [0.2, 0],
        [0.48, -height],
        [0.76, 0],
        [1, 0],
      ],
    },
    scaleX: createScaleTrack([1, 1.07, 0.96, 1, 0.98, 1.08, 1]),
    scaleY: createScaleTrack([1, 0.9, 1.04, 1, 1.02, 0.9, 1]),
  };
}
