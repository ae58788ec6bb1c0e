import svgpath from 'svgpath';

const SAMPLES_PER_CURVE = 64;

function listContours(path) {
  const contours = [];
  svgpath(path)
    .abs()
    .unarc()
    .iterate(([command, ...values], _, x, y) => {
      if (command === 'M') {
        contours.push([values]);
      } else if (command === 'C') {
        const [x1, y1, x2, y2, x3, y3] = values;
        for (let index = 1; index <= SAMPLES_PER_CURVE; index++) {
          const t = index / SAMPLES_PER_CURVE;
          const blend = (p0, p1, p2, p3) =>
            (1 - t) ** 3 * p0 +
            3 * (1 - t) ** 2 * t * p1 +
            3 * (1 - t) * t ** 2 * p2 +
            t ** 3 * p3;
          contours.at(-1).push([blend(x, x1, x2, x3), blend(y, y1, y2, y3)]);
        }
      } else if (command !== 'Z') {
        contours
          .at(-1)
          .push({ H: [values[0], y], V: [x, values[0]], L: values }[command]);
      }
    });
  return contours;
}

/** The area of the first contour less that of the others, which must be holes in it. */
export function measurePathArea(path) {
  const [outerArea, ...holeAreas] = listContours(path).map(points =>
    Math.abs(
      points.reduce((sum, [x, y], index) => {
        const [nextX, nextY] = points[(index + 1) % points.length];
        return sum + (x * nextY - nextX * y) / 2;
      }, 0),
    ),
  );
  return holeAreas.reduce((area, holeArea) => area - holeArea, outerArea);
}
