import { createLoop } from '../keyframes';
import {
  createHop,
  createSwing,
  fillEllipse,
  fillPath,
  fillRounded,
  pairParts,
  pairShapes,
  strokePath,
  type Character,
} from './character';
import { createBlinkingEyes, createGlancingEyes, drawCheeks } from './face';
import { PALETTE } from './palette';

export const CHICK: Character = {
  id: 'chick',
  name: 'Chick',
  root: {
    pivot: [100, 190],
    motion: createHop(1.3, 14),
    shapes: pairShapes(
      strokePath('M82 170v14m0 0l-11 4m11-4l-1 7m1-7l9 5', PALETTE.orange, 6),
    ),
    parts: [
      ...pairParts({
        pivot: [52, 120],
        motion: createSwing(1.3, -18, -24, 32, -6, 32, -10),
        shapes: [
          fillPath(
            'M54 106C40 104 26 110 16 118c-3 4 1 8 7 8-3 5 1 9 8 8 1 6 14 8 26 0z',
            PALETTE.yellowDeep,
          ),
        ],
      }),
      {
        pivot: [100, 56],
        motion: createSwing(1.3, -12, 12),
        shapes: [
          fillPath(
            'M100 58C88 44 92 27 102 26c10 2 8 18-2 32z',
            PALETTE.yellow,
          ),
          ...pairShapes(
            fillPath(
              'M99 58C84 56 75 44 81 38c8-5 17 7 18 20z',
              PALETTE.yellowDeep,
            ),
          ),
        ],
      },
      {
        shapes: [
          fillPath(
            'M100 50c36 0 56 30 59 66 3 38-24 60-59 60s-62-22-59-60c3-36 23-66 59-66z',
            PALETTE.yellow,
          ),
          fillEllipse([100, 152], [33, 20], PALETTE.yellowLight),
          strokePath(
            'M87 148q4 6 9 0m8 0q4 6 9 0m-17 10q4 6 9 0',
            PALETTE.yellowDeep,
            2.4,
          ),
          ...drawCheeks(117, 39),
        ],
      },
      createBlinkingEyes({ y: 98, offset: 25, radius: 11 }),
      {
        pivot: [100, 113],
        motion: { scaleY: createLoop(1.3, [1, 0.5, 1.2, 0.5]) },
        shapes: [
          fillRounded('M91 113q9 25 18 0z', PALETTE.orangeDeep, 2.5),
          fillPath('M93 114q7 17 14 0z', PALETTE.mouth),
        ],
      },
      {
        shapes: [
          fillRounded('M89 111q11-12 22 0-11 7-22 0z', PALETTE.orange, 2),
        ],
      },
    ],
  },
};

export const OWL: Character = {
  id: 'owl',
  name: 'Owl',
  root: {
    shapes: [
      strokePath('M24 183q76-7 152 1', PALETTE.brown, 10),
      fillPath(
        'M164 180q0-22 24-24 2 22-24 24zM36 182q-22 2-26-18 22-3 26 18z',
        PALETTE.green,
      ),
    ],
    parts: [
      {
        pivot: [100, 178],
        motion: createHop(2.6, 8),
        parts: [
          ...pairParts({
            pivot: [58, 108],
            motion: createSwing(2.6, 0, 0, 0, 55, 15, 55, 15, 0),
            shapes: [
              fillPath(
                'M60 100C38 104 30 132 38 158c3 5 8 2 10-2 4 5 9 2 10-3 14-6 14-40 2-53z',
                PALETTE.violetDeep,
              ),
            ],
          }),
          {
            shapes: [
              fillEllipse([100, 128], [50, 49], PALETTE.violet),
              fillEllipse([100, 141], [33, 32], PALETTE.violetLight),
              strokePath(
                'M80 140q5 7 10 0m5 0q5 7 10 0m5 0q5 7 10 0M87 153q5 7 10 0m6 0q5 7 10 0',
                PALETTE.violet,
                3,
              ),
              ...pairShapes(
                strokePath('M76 175v6m7-7v8m7-7v6', PALETTE.orange, 7),
              ),
            ],
          },
          {
            pivot: [100, 108],
            motion: createSwing(5.2, 0, 0, -13, -13, 0, 13, 13, 0),
            shapes: [
              ...pairShapes(
                fillRounded(
                  'M50 62Q42 46 47 32q12 11 32 12z',
                  PALETTE.violetDeep,
                  3,
                ),
              ),
              fillEllipse([100, 81], [60, 46], PALETTE.violet),
              ...pairShapes(fillEllipse([75, 82], [29], PALETTE.violetLight)),
              ...pairShapes(fillEllipse([75, 82], [23], PALETTE.yellowDeep)),
              fillRounded(
                'M93 99q7-6 14 0-2 10-7 14-5-4-7-14z',
                PALETTE.orange,
                2,
              ),
              strokePath('M92 45l3 6m5-8v8m8-6l-3 6', PALETTE.violetDeep, 2.6),
            ],
            parts: [createGlancingEyes({ y: 82, offset: 25, radius: 20 })],
          },
        ],
      },
    ],
  },
};
