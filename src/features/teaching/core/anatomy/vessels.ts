import { createRandom, type Random } from '../../../../core/random';
import {
  getPolarPoint,
  getTangentDeg,
  interpolate,
  measureDistance,
  offsetPolyline,
  parseSpline,
  pickInRange,
  type Polyline,
  type Vector,
} from '../drawing/geometry';
import { formatTaper, mergePaths } from '../drawing/paths';

export interface Vessel {
  points: Polyline;
  startWidth: number;
  endWidth: number;
}

interface GrowthOptions {
  seed: number;
  /** The length of a first-order branch. */
  branchLength: number;
  canGrowAt?: (point: Vector) => boolean;
}

const STEP_LENGTH = 3.5;
const CELL_SIZE = 6;
const MIN_WIDTH = 0.12;
const MAX_BRANCH_ORDER = 2;
/** A new branch starts inside its parent's cells, so its first steps ignore collisions. */
const FREE_STEP_COUNT = 3;

/** `knots` is in the notation of `parsePoints`. */
export function createTrunk(
  knots: string,
  startWidth: number,
  endWidth = 0.25 * startWidth,
): Vessel {
  return { points: parseSpline(knots, 8), startWidth, endWidth };
}

function addTortuosity(vessel: Vessel, random: Random): Vessel {
  const phase = 6 * random();
  const waveCount = vessel.points.length / pickInRange(random, 1.5, 1.9);
  const points = offsetPolyline(
    vessel.points,
    ratio =>
      Math.min(1, 6 * ratio) *
      (1.1 * Math.sin(waveCount * ratio + phase) +
        0.9 * Math.sin(0.43 * waveCount * ratio + 2 * phase)),
  );
  return { ...vessel, points };
}

function getCellKey([x, y]: Vector): number {
  return 1000 * Math.round(x / CELL_SIZE) + Math.round(y / CELL_SIZE);
}

/**
 * Adds side branches to `trunks`, one order at a time. A branch ends where it meets
 * another vessel of the same tree, because arteries cross veins but not each other.
 */
export function growVessels(
  trunks: readonly Vessel[],
  { seed, branchLength, canGrowAt = () => true }: GrowthOptions,
): Vessel[] {
  const random = createRandom(seed);
  const vessels = trunks.map(trunk => addTortuosity(trunk, random));
  const occupiedCells = new Set(
    vessels.flatMap(({ points }) => points.map(getCellKey)),
  );

  function growBranch(
    start: Vector,
    startHeadingDeg: number,
    side: number,
    length: number,
  ): Vector[] {
    const points = [start];
    let point = start;
    let headingDeg = startHeadingDeg;
    let turnDeg = -4 * side;
    while (points.length * STEP_LENGTH < length) {
      turnDeg = 0.55 * turnDeg + pickInRange(random, -11, 11);
      headingDeg += turnDeg;
      point = getPolarPoint(STEP_LENGTH, headingDeg, point);
      if (
        !canGrowAt(point) ||
        (points.length > FREE_STEP_COUNT &&
          occupiedCells.has(getCellKey(point)))
      ) {
        break;
      }
      points.push(point);
    }
    return points;
  }

  function growBranches(parent: Vessel, length: number): Vessel[] {
    const branches: Vessel[] = [];
    let side = random() < 0.5 ? 1 : -1;
    let distanceToBranch = length * pickInRange(random, 0.35, 0.6);
    parent.points.slice(0, -2).forEach((point, index) => {
      distanceToBranch -= measureDistance(
        point,
        parent.points[index + 1] ?? point,
      );
      if (distanceToBranch > 0) {
        return;
      }
      side = -side;
      distanceToBranch = length * pickInRange(random, 0.3, 0.62);
      const headingDeg =
        getTangentDeg(parent.points, index) +
        side * pickInRange(random, 30, 56);
      const points = growBranch(
        point,
        headingDeg,
        side,
        length * pickInRange(random, 0.6, 1.25),
      );
      if (points.length > FREE_STEP_COUNT + 1) {
        const parentWidth = interpolate(
          parent.startWidth,
          parent.endWidth,
          index / parent.points.length,
        );
        const startWidth =
          parentWidth * Math.min(0.62, 0.25 + points.length / 40);
        points.forEach(branchPoint =>
          occupiedCells.add(getCellKey(branchPoint)),
        );
        branches.push({
          points,
          startWidth: Math.max(startWidth, 0.35),
          endWidth: MIN_WIDTH,
        });
      }
    });
    return branches;
  }

  let parents = [...vessels];
  for (let order = 0; order < MAX_BRANCH_ORDER; order++) {
    parents = parents.flatMap(parent =>
      growBranches(parent, branchLength * 0.55 ** order),
    );
    vessels.push(...parents);
  }
  return vessels;
}

export function formatVessels(
  vessels: readonly Vessel[],
  widthScale = 1,
): string {
  return mergePaths(vessels, ({ points, startWidth, endWidth }) =>
    formatTaper(points, startWidth * widthScale, endWidth * widthScale),
  );
}
