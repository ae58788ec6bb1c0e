import { MM_PER_INCH } from '../../core/displayScale';
import type { DisplayDensity } from './specs/NativeDeviceOptics';

/** iOS has no API for pixel density. These models differ from the default for their family. */
const IOS_MODELS_BY_PPI: readonly [ppi: number, modelIds: string][] = [
  [476, 'iPhone13,1 iPhone14,4'],
  [
    458,
    'iPhone10,3 iPhone10,6 iPhone11,2 iPhone11,4 iPhone11,6 iPhone12,3 iPhone12,5 iPhone13,4 iPhone14,3 iPhone14,8',
  ],
  [401, 'iPhone8,2 iPhone9,2 iPhone9,4 iPhone10,2 iPhone10,5'],
  [
    326,
    'iPhone8,1 iPhone8,4 iPhone9,1 iPhone9,3 iPhone10,1 iPhone10,4 iPhone11,8 iPhone12,1 iPhone12,8 iPhone14,6 iPod9,1',
  ],
  [
    326,
    'iPad5,1 iPad5,2 iPad11,1 iPad11,2 iPad14,1 iPad14,2 iPad16,1 iPad16,2',
  ],
];

const DEFAULT_IPHONE_PPI = 460;
const DEFAULT_IPAD_PPI = 264;

/** Pixels are square, so a larger difference between xdpi and ydpi means that one is wrong. */
const MAX_AXIS_DIFFERENCE = 0.05;

function getIosPpi(modelId: string): number {
  const entry = IOS_MODELS_BY_PPI.find(([, modelIds]) =>
    modelIds.split(' ').includes(modelId),
  );
  return (
    entry?.[0] ??
    (modelId.startsWith('iPad') ? DEFAULT_IPAD_PPI : DEFAULT_IPHONE_PPI)
  );
}

/** Rendered pixels per mm. iOS renders at `pixelRatio` and resamples to `nativeScale`. */
export function calculateReportedPxPerMm(
  { nativeScale, xdpi, ydpi }: DisplayDensity,
  modelId: string,
  pixelRatio: number,
): number | null {
  if (nativeScale) {
    return ((getIosPpi(modelId) / MM_PER_INCH) * pixelRatio) / nativeScale;
  }
  return xdpi && ydpi && Math.abs(xdpi / ydpi - 1) <= MAX_AXIS_DIFFERENCE
    ? xdpi / MM_PER_INCH
    : null;
}
