import {
  calculateLuminance,
  decodeSrgb,
  mapRgb,
  parseHexColor,
} from '../src/core/color';

// Brettel, Viénot and Mollon (1997), with the coefficients of the public-domain libDaltonLens.
// `normal` separates the two half-planes, and each matrix is in row order.
// prettier-ignore
const BRETTEL_PROJECTIONS = {
  protan: {
    first: [0.1498, 1.19548, -0.34528, 0.10764, 0.84864, 0.04372, 0.00384, -0.0054, 1.00156],
    second: [0.1457, 1.16172, -0.30742, 0.10816, 0.85291, 0.03892, 0.00386, -0.00524, 1.00139],
    normal: [0.00048, 0.00393, -0.00441],
  },
  deutan: {
    first: [0.36477, 0.86381, -0.22858, 0.26294, 0.64245, 0.09462, -0.02006, 0.02728, 0.99278],
    second: [0.37298, 0.88166, -0.25464, 0.25954, 0.63506, 0.1054, -0.0198, 0.02784, 0.99196],
    normal: [-0.00281, -0.00611, 0.00892],
  },
  tritan: {
    first: [1.01277, 0.13548, -0.14826, -0.01243, 0.86812, 0.14431, 0.07589, 0.805, 0.11911],
    second: [0.93678, 0.18979, -0.12657, 0.06154, 0.81526, 0.1232, -0.37562, 1.12767, 0.24796],
    normal: [0.03901, -0.02788, -0.01113],
  },
};

const SRGB_TO_XYZ = [
  0.412456, 0.357576, 0.180438, 0.212673, 0.715152, 0.072175, 0.019334,
  0.119192, 0.950304,
];

function calculateDotProduct(first, second) {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

function applyMatrix(matrix, vector) {
  return [0, 3, 6].map(offset =>
    calculateDotProduct(matrix.slice(offset, offset + 3), vector),
  );
}

/** Returns linear sRGB. `observer` is 'normal', 'grayscale', 'protan', 'deutan' or 'tritan'. */
export function simulateColor(hex, observer) {
  const linear = mapRgb(parseHexColor(hex), decodeSrgb);
  if (observer === 'normal') {
    return linear;
  }
  if (observer === 'grayscale') {
    return mapRgb(linear, () => calculateLuminance(linear));
  }
  const { first, second, normal } = BRETTEL_PROJECTIONS[observer];
  return applyMatrix(
    calculateDotProduct(linear, normal) >= 0 ? first : second,
    linear,
  );
}

/** CIELAB coordinates of `hex` as `observer` sees it. */
export function convertToLab(hex, observer) {
  const white = applyMatrix(SRGB_TO_XYZ, [1, 1, 1]);
  const [x, y, z] = applyMatrix(SRGB_TO_XYZ, simulateColor(hex, observer))
    .map((value, index) => value / white[index])
    .map(ratio =>
      ratio < 0.008856 ? 7.787 * ratio + 16 / 116 : Math.cbrt(ratio),
    );
  return [116 * y - 16, 500 * (x - y), 200 * (y - z)];
}

/** The CIE76 difference between two 8-bit colours, as `observer` sees them. */
export function calculateDeltaE(firstHex, secondHex, observer) {
  const second = convertToLab(secondHex, observer);
  return Math.hypot(
    ...convertToLab(firstHex, observer).map(
      (value, index) => value - second[index],
    ),
  );
}
