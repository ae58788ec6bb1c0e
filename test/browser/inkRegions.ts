import { getInkCoverage } from './pixels';

/** The 4-connected regions whose coverage is at least `minCoverage`, as lists of pixel indexes. */
export function listInkRegions({ width, height, data }, minCoverage) {
  const maxCode = 255 * (1 - minCoverage);
  const isUnvisitedInk = new Uint8Array(width * height);
  for (let index = 0; index < width * height; index++) {
    isUnvisitedInk[index] = data[4 * index + 1] <= maxCode ? 1 : 0;
  }
  const regions = [];
  for (
    let seedIndex = isUnvisitedInk.indexOf(1);
    seedIndex !== -1;
    seedIndex = isUnvisitedInk.indexOf(1, seedIndex)
  ) {
    const region = [];
    const pendingIndexes = [seedIndex];
    while (pendingIndexes.length > 0) {
      const index = pendingIndexes.pop();
      if (isUnvisitedInk[index]) {
        isUnvisitedInk[index] = 0;
        region.push(index);
        pendingIndexes.push(index - 1, index + 1, index - width, index + width);
      }
    }
    regions.push(region);
  }
  return regions;
}

/** The sum of each row's greatest coverage, which counts anti-aliased edges as fractions. */
export function measureRegionHeightPx(image, region) {
  const coverageByRow = new Map();
  for (const index of region) {
    const x = index % image.width;
    const y = Math.floor(index / image.width);
    coverageByRow.set(
      y,
      Math.max(coverageByRow.get(y) ?? 0, getInkCoverage(image, x, y)),
    );
  }
  return [...coverageByRow.values()].reduce((sum, value) => sum + value, 0);
}
