import { createRandom } from '../../../../core/random';
import { drawArrows, drawGlow } from '../drawing/effects';
import { parseSpline, pickInRange } from '../drawing/geometry';
import { AQUEOUS, BLOOD, FAT, MUCOSA, WHITE } from '../drawing/palette';
import {
  formatBlob,
  formatEllipse,
  formatSpindle,
  repeatPath,
} from '../drawing/paths';
import {
  createLinearGradient,
  createRadialGradient,
  fillPath,
  outlinePath,
  strokePath,
  type Shapes,
} from '../drawing/shapes';

const CANALICULI = 'M-31 -7V-10Q-22 -8 -15 2M-31 9.5V13Q-22 12 -15 2';

/** The lacrimal system of the child's right eye, as if seen through the skin, in the face's coordinates. */
export function drawTearDrainage(isBlocked: boolean): Shapes {
  const random = createRandom(4);
  const lobules = repeatPath(0, 1, 16, (ratio, index) =>
    formatBlob(
      random,
      [
        -92 + 22 * ratio,
        -17 -
          11 * ratio ** 0.7 +
          (index % 2 ? 3 : -2) * Math.sin(Math.PI * ratio),
      ],
      pickInRange(random, 3, 4),
    ),
  );
  const duct = isBlocked
    ? 'M-11 -10C-3 -10 -2 6 -6 16C-9 24 -11 36 -12.5 46H-21C-20 36 -17 26 -18 16C-20 4 -18 -10 -11 -10Z'
    : 'M-12 -8C-7 -8 -7 6 -9 16C-11 26 -12 38 -13 48H-19C-18 38 -15 26 -15 16C-17 4 -17 -8 -12 -8Z';
  return [
    strokePath(lobules, MUCOSA.deep, 0.9),
    fillPath(
      lobules,
      createRadialGradient([-84, -27], 16, MUCOSA.light, MUCOSA.base),
    ),
    strokePath(lobules, MUCOSA.shade, 0.25, 0.4),
    strokePath(CANALICULI, AQUEOUS.deep, 2.8),
    outlinePath(
      duct,
      createLinearGradient(
        [-20, 10],
        [-5, 12],
        AQUEOUS.shade,
        AQUEOUS.light,
        AQUEOUS.shade,
      ),
      AQUEOUS.deep,
      0.5,
    ),
    strokePath(CANALICULI, AQUEOUS.base, 1.8),
    fillPath(
      formatEllipse([-31, -7], 0.9) + formatEllipse([-31, 9.5], 0.9),
      AQUEOUS.deep,
    ),
    isBlocked
      ? [
          strokePath('M-21 46Q-17 49.5 -12.5 46', BLOOD.base, 2.4),
          fillPath(
            formatSpindle(
              parseSpline('-87,4 -72,11 -56,13.5 -38,10 -24,6'),
              3.4,
            ),
            AQUEOUS.base,
            0.75,
          ),
          fillPath(
            repeatPath(-44, -24, 5, x =>
              formatBlob(random, [x, 6 - (x + 24) * 0.4], 1.6),
            ),
            FAT.base,
          ),
          outlinePath(
            'M-59 15C-58 24 -64 31 -63 37A5 5 0 0 0 -53 37C-52 31 -57 24 -56 15Z',
            createLinearGradient(
              [-63, 0],
              [-53, 0],
              [0, AQUEOUS.light, 0.9],
              [1, AQUEOUS.shade, 0.85],
            ),
            AQUEOUS.shade,
            0.4,
          ),
          drawGlow([-60, 36], [1.8, 3], WHITE, 1),
        ]
      : drawArrows(
          [
            '-80,-15 -76,-6 -72,0',
            '-68,9 -54,11 -40,8',
            '-12,10 -13,20 -14.5,30',
            '-16,42 -16.5,55',
          ].map(knots => parseSpline(knots)),
          AQUEOUS.deep,
          1.1,
        ),
  ];
}
