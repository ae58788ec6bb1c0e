import type { PixelPoint } from '../types/photo';
import type { Segment } from './photoGeometry';

/** One point that the user is asked to mark on a photo. */
export interface MarkingStep {
  id: string;
  title: string;
  instruction: string;
  /** Makes the point optional, and names the button that passes over it. */
  skipLabel?: string;
}

/** By step id. Null is a skipped point; a missing entry is one not yet asked for. */
export type MarkedPoints = Readonly<Partial<Record<string, PixelPoint | null>>>;

export function getSegment(
  points: MarkedPoints,
  startId: string,
  endId: string,
): Segment | null {
  const start = points[startId];
  const end = points[endId];
  return start && end ? [start, end] : null;
}

export function listPlacedPoints(points: MarkedPoints): PixelPoint[] {
  return Object.values(points).flatMap(point => point ?? []);
}

/** The index of the first step that still needs a point, or −1. */
export function findPendingStepIndex(
  steps: readonly MarkingStep[],
  points: MarkedPoints,
): number {
  return steps.findIndex(({ id, skipLabel }) =>
    skipLabel ? points[id] === undefined : !points[id],
  );
}

/** Drops the points that belong to none of `steps`. */
export function selectStepPoints(
  steps: readonly MarkingStep[],
  points: MarkedPoints,
): MarkedPoints {
  return Object.fromEntries(steps.map(({ id }) => [id, points[id]]));
}
