/**
 * Measurements on a stereogram's pixels, shared by the core and browser tests.
 * An image is `{ size, left, right }`, with one byte (0 or 1) for each pixel of each eye.
 */

/** Centres as fractions of the side. */
const DISC_CENTERS = {
  left: { x: 0.24, y: 0.5 },
  up: { x: 0.5, y: 0.24 },
  down: { x: 0.5, y: 0.76 },
  right: { x: 0.76, y: 0.5 },
};

/** The pixel indexes from `innerRadius` to `outerRadius` (fractions of the side) around a disc position. */
export function listAnnulusIndexes(size, position, innerRadius, outerRadius) {
  const center = DISC_CENTERS[position];
  const indexes = [];
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      const radius =
        ((x / size - center.x) ** 2 + (y / size - center.y) ** 2) ** 0.5;
      if (radius >= innerRadius && radius < outerRadius) {
        indexes.push(y * size + x);
      }
    }
  }
  return indexes;
}

/** The rightward offset of the right eye's image at which it best matches the left eye's, and the matching fraction. */
function findCorrelationPeak({ size, left, right }, indexes, maxOffsetPx) {
  let peak = { offsetPx: 0, agreement: 0 };
  for (let offsetPx = 0; offsetPx <= maxOffsetPx; offsetPx++) {
    let matchCount = 0;
    let pixelCount = 0;
    for (const index of indexes) {
      const x = (index % size) + offsetPx;
      if (x >= 0 && x < size) {
        matchCount += left[index] === right[index + offsetPx] ? 1 : 0;
        pixelCount++;
      }
    }
    if (matchCount / pixelCount > peak.agreement) {
      peak = { offsetPx, agreement: matchCount / pixelCount };
    }
  }
  return peak;
}

/** By position: how far its right-eye image lies to the left of the background's. Positive is nearer. */
export function measureDisparitiesPx(image, maxOffsetPx) {
  const positions = Object.keys(DISC_CENTERS);
  const offsetsPx = positions.map(
    position =>
      findCorrelationPeak(
        image,
        listAnnulusIndexes(image.size, position, 0, 0.07),
        maxOffsetPx,
      ).offsetPx,
  );
  const backgroundOffsetPx = [...offsetsPx].sort(
    (first, second) => first - second,
  )[2];
  return Object.fromEntries(
    positions.map((position, index) => [
      position,
      backgroundOffsetPx - offsetsPx[index],
    ]),
  );
}
