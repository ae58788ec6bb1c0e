import { createLoop } from '../keyframes';
import {
  createHop,
  createSwing,
  fillEllipse,
  fillPath,
  pairParts,
  pairShapes,
  strokePath,
  type Character,
  type Part,
} from './character';
import {
  createBlinkingEyes,
  createGlancingEyes,
  createLaughingMouth,
  drawCheeks,
} from './face';
import { PALETTE } from './palette';

export const FROG: Character = {
  id: 'frog',
  name: 'Frog',
  root: {
    shapes: [
      fillPath(
        'M100 164c48 0 84 6 84 16 0 8-22 14-56 15l-12-10-4 11c-56 1-96-6-96-16s36-16 84-16z',
        PALETTE.teal,
      ),
    ],
    parts: [
      {
        pivot: [100, 180],
        motion: createHop(1.7, 20),
        parts: [
          ...pairParts({
            pivot: [72, 152],
            motion: createSwing(1.7, 0, 6, -22, -26, 0, 0),
            shapes: [
              fillPath(
                'M74 150C62 126 36 124 34 144c0 14 14 26 34 30z',
                PALETTE.greenDeep,
              ),
              strokePath(
                'M60 171l-26-3m26 3l-24 7m24-7l-12 11',
                PALETTE.greenDeep,
                8,
              ),
            ],
          }),
          {
            shapes: [
              fillEllipse([100, 143], [40, 35], PALETTE.green),
              fillEllipse([100, 151], [26, 24], PALETTE.greenLight),
              ...pairShapes(
                strokePath(
                  'M70 146q0 16 9 28m0 0l-9 5m9-5l1 8m-1-8l10 4',
                  PALETTE.green,
                  8,
                ),
              ),
              ...pairShapes(fillEllipse([68, 61], [25], PALETTE.green)),
              fillEllipse([100, 95], [63, 39], PALETTE.green),
              ...drawCheeks(101, 44),
              ...pairShapes(fillEllipse([94, 85], [2, 2.6], PALETTE.greenDeep)),
            ],
          },
          {
            pivot: [100, 56],
            motion: createSwing(1.7, -8, 8),
            shapes: [
              fillPath('M88 58l-4-24 9 9 7-15 7 15 9-9-4 24z', PALETTE.yellow),
              strokePath(
                'M84 33h.1M100 27h.1M116 33h.1M100 51h.1',
                PALETTE.red,
                6,
              ),
            ],
          },
          createGlancingEyes({ y: 62, offset: 32, radius: 18 }),
          createLaughingMouth(97, 23),
        ],
      },
    ],
  },
};

function createBubble(x: number, y: number, periodS: number): Part {
  const scaleTrack = {
    periodS,
    keyframes: [
      [0, 0.05],
      [0.25, 1],
      [0.85, 1.2],
      [0.9, 0.05],
      [1, 0.05],
    ],
  } as const;
  return {
    pivot: [x, y],
    motion: {
      y: {
        periodS,
        keyframes: [
          [0, 30],
          [0.92, -24],
          [1, 30],
        ],
      },
      scaleX: scaleTrack,
      scaleY: scaleTrack,
    },
    shapes: [
      {
        ...fillEllipse([x, y], [7], PALETTE.blueDeep),
        stroke: PALETTE.blueLight,
        strokeWidth: 2,
      },
      fillEllipse([x + 2, y - 2], [2], PALETTE.white),
    ],
  };
}

export const OCTOPUS: Character = {
  id: 'octopus',
  name: 'Octopus',
  root: {
    parts: [
      createBubble(22, 56, 2.9),
      createBubble(178, 48, 2.1),
      {
        pivot: [100, 100],
        motion: {
          y: createLoop(2, [6, -8]),
          scaleX: createLoop(2, [1.03, 0.97]),
          scaleY: createLoop(2, [0.96, 1.03]),
          ...createSwing(4, -4, 4),
        },
        parts: [
          ...pairParts({
            pivot: [76, 120],
            motion: createSwing(2, -6, 6),
            shapes: [
              strokePath('M78 120c0 24-8 42-26 50', PALETTE.pinkDeep, 14),
            ],
          }),
          ...pairParts(
            {
              pivot: [64, 116],
              motion: createSwing(1, 0, 18),
              shapes: [
                strokePath('M66 116c-14 16-40 16-42-8', PALETTE.pink, 16),
              ],
            },
            createSwing(1, 18, 0),
          ),
          ...pairParts({
            pivot: [80, 120],
            motion: createSwing(2, 2, -10),
            shapes: [
              strokePath('M74 122c-4 26-24 40-40 26', PALETTE.pink, 17),
              strokePath(
                'M64 149h.1M54 155h.1M43 156h.1',
                PALETTE.pinkLight,
                5,
              ),
            ],
          }),
          ...pairParts({
            pivot: [90, 124],
            motion: createSwing(2, 0, -5, 4),
            shapes: [
              strokePath('M87 124c3 24 2 48-16 52', PALETTE.pink, 17),
              strokePath(
                'M90 155h.1M86 166h.1M78 175h.1',
                PALETTE.pinkLight,
                5,
              ),
            ],
          }),
          {
            shapes: [
              fillPath(
                'M100 24c36 0 58 26 58 60 0 34-22 52-58 52s-58-18-58-52c0-34 22-60 58-60z',
                PALETTE.pink,
              ),
              fillEllipse([122, 44], [8, 6], PALETTE.pinkLight),
              fillEllipse([137, 57], [4.5], PALETTE.pinkLight),
              fillEllipse([106, 36], [3.5], PALETTE.pinkLight),
              ...drawCheeks(105, 38, PALETTE.pinkLight),
            ],
          },
          createBlinkingEyes({ y: 86, offset: 25, radius: 12.5 }),
          createLaughingMouth(103, 12),
        ],
      },
    ],
  },
};
