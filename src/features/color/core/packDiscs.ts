import type { Point } from '../../../core/math';
import type { Random } from '../../../core/random';

export interface Disc extends Point {
  radius: number;
}

// Local bindings spare the inner loops a global lookup on every call.
const { floor, sqrt } = Math;

/** Radii as fractions of the largest, in descending order. */
const RADIUS_FRACTIONS = [1, 0.8, 0.6, 0.42];

/** Half of the gap between neighbours, as a fraction of the largest radius. */
const MARGIN_FRACTION = 0.05;

const CONTACT_TOLERANCE = 1e-6;

interface DiscIndex {
  discs: Disc[];
  addDisc: (disc: Disc) => void;
  /** The discs that can touch a disc that touches `disc`. */
  findNeighbors: (disc: Disc) => Disc[];
}

/** A uniform grid, which keeps each query independent of the disc count. */
function createDiscIndex(plateRadius: number, maxRadius: number): DiscIndex {
  const cellSize = 4 * maxRadius;
  const columnCount = Math.ceil((2 * plateRadius) / cellSize) + 3;
  const cells = Array.from({ length: columnCount ** 2 }, (): Disc[] => []);
  const discs: Disc[] = [];
  const getCellIndex = ({ x, y }: Point): number =>
    floor((y + plateRadius) / cellSize + 1) * columnCount +
    floor((x + plateRadius) / cellSize + 1);
  const cellOffsets = [-columnCount, 0, columnCount].flatMap(offset => [
    offset - 1,
    offset,
    offset + 1,
  ]);
  return {
    discs,
    addDisc(disc) {
      discs.push(disc);
      cells[getCellIndex(disc)]?.push(disc);
    },
    findNeighbors(disc) {
      const cellIndex = getCellIndex(disc);
      const neighbors: Disc[] = [];
      for (const offset of cellOffsets) {
        cells[cellIndex + offset]?.forEach(other => {
          if (other !== disc && isWithinGap(disc, other, 2 * maxRadius)) {
            neighbors.push(other);
          }
        });
      }
      return neighbors;
    },
  };
}

/** Whether the gap between the discs is under `maxGap`. */
function isWithinGap(first: Disc, second: Disc, maxGap: number): boolean {
  const deltaX = first.x - second.x;
  const deltaY = first.y - second.y;
  return (
    deltaX * deltaX + deltaY * deltaY <
    (first.radius + second.radius + maxGap) ** 2
  );
}

/** The innermost loop of packing, so it makes no call for each disc. */
function hasOverlap({ x, y, radius }: Disc, others: readonly Disc[]): boolean {
  const reach = radius - CONTACT_TOLERANCE;
  for (let index = others.length - 1; index >= 0; index--) {
    const other = others[index] as Disc;
    const deltaX = x - other.x;
    const deltaY = y - other.y;
    const minDistance = reach + other.radius;
    if (deltaX * deltaX + deltaY * deltaY < minDistance * minDistance) {
      return true;
    }
  }
  return false;
}

/** The disc of `radius` that touches both discs, on one fixed side, or null if they are too far apart. */
function findTangentDisc(
  first: Disc,
  second: Disc,
  radius: number,
): Disc | null {
  const deltaX = second.x - first.x;
  const deltaY = second.y - first.y;
  const distanceSquared = deltaX * deltaX + deltaY * deltaY;
  const firstReach = first.radius + radius;
  const secondReach = second.radius + radius;
  const along =
    0.5 +
    (firstReach * firstReach - secondReach * secondReach) /
      (2 * distanceSquared);
  const acrossSquared =
    (firstReach * firstReach) / distanceSquared - along * along;
  if (acrossSquared < 0) {
    return null;
  }
  const across = sqrt(acrossSquared);
  return {
    x: first.x + along * deltaX - across * deltaY,
    y: first.y + along * deltaY + across * deltaX,
    radius,
  };
}

/** A closed ring of discs that touch the rim, which gives the plate its round edge. */
function createRimDiscs(plateRadius: number, pickRadius: () => number): Disc[] {
  const discs: Disc[] = [];
  let angleRad = 0;
  for (;;) {
    const radius = pickRadius();
    const distance = plateRadius - radius;
    const halfAngleRad = Math.asin(radius / distance);
    if (angleRad + 2 * halfAngleRad > 2 * Math.PI) {
      return discs;
    }
    discs.push({
      x: distance * Math.cos(angleRad + halfAngleRad),
      y: distance * Math.sin(angleRad + halfAngleRad),
      radius,
    });
    angleRad += 2 * halfAngleRad;
  }
}

/**
 * Fills a circle centred on the origin with discs that do not overlap, in linear time.
 * An advancing front sets each disc against two earlier ones, which packs more densely than
 * random placement.
 */
export function packDiscs(
  plateRadius: number,
  maxRadius: number,
  random: Random,
): Disc[] {
  const { discs, addDisc, findNeighbors } = createDiscIndex(
    plateRadius,
    maxRadius,
  );
  const radii = RADIUS_FRACTIONS.map(fraction => fraction * maxRadius);
  // The smallest discs are left out of the draw, because gaps supply enough of them.
  const pickRadiusIndex = (): number => floor(random() * (radii.length - 1));

  const minRadius = Math.min(...radii);

  function fitRadius(
    parent: Disc,
    neighbor: Disc,
    nearby: Disc[],
    radius: number,
  ): Disc | null {
    const disc = findTangentDisc(parent, neighbor, radius);
    return disc &&
      !hasOverlap(disc, nearby) &&
      sqrt(disc.x * disc.x + disc.y * disc.y) + radius <= plateRadius
      ? disc
      : null;
  }

  function fitDisc(parent: Disc, neighbor: Disc, nearby: Disc[]): Disc | null {
    // Most gaps are already full, and the smallest disc shows that in one attempt.
    const smallestDisc = fitRadius(parent, neighbor, nearby, minRadius);
    if (!smallestDisc) {
      return null;
    }
    for (const radius of radii.slice(pickRadiusIndex(), -1)) {
      const disc = fitRadius(parent, neighbor, nearby, radius);
      if (disc) {
        return disc;
      }
    }
    return smallestDisc;
  }

  createRimDiscs(
    plateRadius,
    () => radii[pickRadiusIndex()] ?? maxRadius,
  ).forEach(addDisc);
  // Both loops also visit the discs that they append.
  for (const parent of discs) {
    const neighbors = findNeighbors(parent);
    for (const neighbor of neighbors) {
      const disc = fitDisc(parent, neighbor, neighbors);
      if (disc) {
        addDisc(disc);
        neighbors.push(disc);
      }
    }
  }
  const margin = MARGIN_FRACTION * maxRadius;
  return discs.map(({ x, y, radius }) => ({ x, y, radius: radius - margin }));
}
