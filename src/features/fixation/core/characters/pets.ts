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
import { createBlinkingEyes, createLaughingMouth, drawCheeks } from './face';
import { PALETTE } from './palette';

const SEATED_BODY_PATH =
  'M100 108c26 0 40 28 40 54 0 18-14 26-40 26s-40-8-40-26c0-26 14-54 40-54z';

export const KITTEN: Character = {
  id: 'kitten',
  name: 'Kitten',
  root: {
    pivot: [100, 190],
    motion: createHop(2.4, 7),
    parts: [
      {
        pivot: [130, 174],
        motion: createSwing(1.6, -6, 16),
        shapes: [
          strokePath('M128 176c30 4 40-14 34-30', PALETTE.orangeDeep, 14),
          strokePath('M162 146q-3-8 1-14', PALETTE.cream, 14),
        ],
      },
      {
        shapes: [
          fillPath(SEATED_BODY_PATH, PALETTE.orange),
          fillEllipse([100, 162], [22, 23], PALETTE.cream),
          ...pairShapes(
            fillEllipse([77, 183], [15, 9], PALETTE.white),
            strokePath('M73 185v5m8-5v5', PALETTE.tan, 2),
          ),
          strokePath(
            'M129 150l6-2M130 159l7-1M129 168l8 1',
            PALETTE.orangeDeep,
            4,
          ),
          strokePath('M76 130q24 14 48 0', PALETTE.blue, 8),
          fillEllipse([100, 143], [6.5], PALETTE.yellow),
        ],
      },
      {
        pivot: [100, 124],
        motion: createSwing(3.2, -7, 7),
        parts: [
          ...pairParts(
            {
              pivot: [66, 58],
              motion: createSwing(3.1, 0, 0, 0, 0, -14, 0, -14, 0, 0, 0),
              shapes: [
                fillRounded(
                  'M48 70Q42 42 50 27q20 4 36 24z',
                  PALETTE.orange,
                  4,
                ),
                fillRounded(
                  'M55 60q-3-14 0-23 11 4 19 14z',
                  PALETTE.pinkLight,
                  2,
                ),
              ],
            },
            createSwing(3.1, 0, -14, 0, 0, 0, 0, 0, 0, 0, 0),
          ),
          {
            shapes: [
              fillPath(
                'M100 42c36 0 60 22 60 50 0 26-26 40-60 40s-60-14-60-40c0-28 24-50 60-50z',
                PALETTE.orange,
              ),
              fillPath(
                'M100 84c8 10 16 16 30 26 4 12-12 22-30 22s-34-10-30-22c14-10 22-16 30-26z',
                PALETTE.cream,
              ),
              strokePath(
                'M100 46v16M87 47l2 11M113 47l-2 11',
                PALETTE.orangeDeep,
                5,
              ),
              ...drawCheeks(107, 40),
              ...pairShapes(
                strokePath('M50 100l-24-4M50 108l-22 5', PALETTE.cream, 2.2),
              ),
            ],
          },
          createBlinkingEyes({ y: 88, offset: 27, radius: 12 }),
          createLaughingMouth(112, 8),
          {
            shapes: [
              ...pairShapes(
                strokePath('M100 105c0 10-12 10-14 3', PALETTE.ink, 2.6),
              ),
              fillRounded('M96 100h8l-4 4z', PALETTE.pinkDeep, 2.2),
            ],
          },
        ],
      },
      {
        pivot: [74, 152],
        motion: createSwing(0.8, -20, 10),
        shapes: [
          strokePath('M69 153q-11-1-19-13', PALETTE.orange, 16),
          fillEllipse([48, 137], [11], PALETTE.white),
          fillEllipse([48, 140], [4.5, 3.8], PALETTE.pink),
          strokePath('M42 135h.1M47 131.5h.1M53 134h.1', PALETTE.pink, 3.8),
        ],
      },
    ],
  },
};

export const PUPPY: Character = {
  id: 'puppy',
  name: 'Puppy',
  root: {
    pivot: [100, 190],
    motion: createHop(1.5, 11),
    parts: [
      {
        pivot: [132, 170],
        motion: createSwing(0.55, -12, 18),
        shapes: [
          fillRounded(
            'M130 178c24 2 38-14 36-36-8 14-18 20-34 20z',
            PALETTE.brown,
            3,
          ),
        ],
      },
      {
        shapes: [
          ...pairShapes(fillEllipse([62, 181], [15, 9], PALETTE.brown)),
          fillPath(SEATED_BODY_PATH, PALETTE.tan),
          fillEllipse([100, 154], [19, 22], PALETTE.cream),
          ...pairShapes(
            fillEllipse([84, 184], [13, 9], PALETTE.white),
            strokePath('M80 186v5m8-5v5', PALETTE.tan, 2),
          ),
          strokePath('M74 130q26 16 52 0', PALETTE.red, 9),
          fillEllipse([100, 147], [7], PALETTE.yellowDeep),
        ],
      },
      {
        pivot: [100, 120],
        motion: createSwing(4.5, 0, -11, -11, 0, 11, 11),
        shapes: [
          fillPath(
            'M100 34c34 0 52 24 53 52 1 30-22 46-53 46s-54-16-53-46c1-28 19-52 53-52z',
            PALETTE.tan,
          ),
          fillEllipse([125, 77], [19, 21], PALETTE.brown),
          fillPath(
            'M94 34.3q6-.6 12 0c-2 24-2 42 6 54 24 10 22 44-12 44s-36-34-12-44c8-12 8-30 6-54z',
            PALETTE.white,
          ),
          ...drawCheeks(103, 37),
        ],
        parts: [
          ...pairParts({
            pivot: [66, 46],
            motion: createSwing(1.5, 0, -5, 4, 26, 8),
            shapes: [
              fillPath(
                'M74 40C50 30 28 56 26 88c0 18 18 22 26 8 8-16 6-36 22-56z',
                PALETTE.brown,
              ),
            ],
          }),
          createBlinkingEyes({ y: 79, offset: 24, radius: 10.5 }),
          {
            pivot: [100, 111],
            motion: { scaleY: createLoop(0.55, [0.8, 1.1]) },
            shapes: [
              fillPath('M91 113l9-3 9 3v9c0 13-18 13-18 0z', PALETTE.pink),
              strokePath('M100 113v10', PALETTE.pinkDeep, 2),
            ],
          },
          {
            shapes: [
              ...pairShapes(
                strokePath('M100 102v4c-2 10-16 10-19 1', PALETTE.ink, 3),
              ),
              fillRounded('M92 94q8-4 16 0-2 7-8 8-6-1-8-8z', PALETTE.ink, 2.5),
              fillEllipse([103, 94], [3.2, 1.6], PALETTE.white),
            ],
          },
        ],
      },
    ],
  },
};

export const BUNNY: Character = {
  id: 'bunny',
  name: 'Bunny',
  root: {
    pivot: [100, 194],
    motion: createHop(1.2, 9),
    parts: [
      ...pairParts(
        {
          pivot: [82, 76],
          motion: createSwing(1.2, 0, 5, -6, -20),
          shapes: [
            fillPath(
              'M74 82C56 56 56 18 72 16c18 0 26 38 20 64z',
              PALETTE.snow,
            ),
            fillPath(
              'M79 72C68 54 66 29 73 28c8 0 14 24 12 44z',
              PALETTE.pinkLight,
            ),
          ],
        },
        createSwing(2.4, 0, -8, -34, -34, -8),
      ),
      {
        shapes: [
          fillEllipse([100, 163], [35, 29], PALETTE.snowShade),
          ...pairShapes(
            fillEllipse([71, 185], [17, 10], PALETTE.snow),
            fillEllipse([69, 186], [8, 4.5], PALETTE.pinkLight),
          ),
          fillPath(
            'M100 66c32 0 52 24 53 48 1 22-22 33-53 33s-54-11-53-33c1-24 21-48 53-48z',
            PALETTE.snow,
          ),
          ...drawCheeks(123, 36),
        ],
      },
      createLaughingMouth(125, 9),
      {
        shapes: pairShapes(
          strokePath('M100 118v3c-1 7-11 7-13 2', PALETTE.ink, 2.6),
        ),
      },
      createBlinkingEyes({ y: 105, offset: 24, radius: 10.5 }),
      {
        motion: { y: createLoop(1.8, [0, -2, 0, -2, 0, 0, 0, 0]) },
        shapes: [fillRounded('M96 114h8l-4 4z', PALETTE.pink, 2.6)],
      },
      {
        pivot: [100, 164],
        motion: createSwing(1.2, -8, 8),
        shapes: [
          strokePath('M122 159l16-11m-16 11l21-2m-21 2l16 7', PALETTE.green, 6),
          fillRounded(
            'M70 170q24-16 48-18 8 7 3 15-26 6-51 3z',
            PALETTE.orange,
            2.5,
          ),
          strokePath('M98 157l2 5m7 3l1 4', PALETTE.orangeDeep, 2),
          fillEllipse([84, 160], [8, 7], PALETTE.snow),
          fillEllipse([117, 170], [8, 7], PALETTE.snow),
        ],
      },
    ],
  },
};
