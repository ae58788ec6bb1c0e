import { createLoop } from '../keyframes';
import {
  createSwing,
  fillEllipse,
  fillPath,
  fillRounded,
  pairParts,
  pairShapes,
  strokePath,
  type Character,
} from './character';
import {
  BLINK_TRACK,
  createBlinkingEyes,
  createLaughingMouth,
  drawCheeks,
} from './face';
import { PALETTE } from './palette';

export const BEE: Character = {
  id: 'bee',
  name: 'Bee',
  root: {
    pivot: [100, 100],
    motion: {
      x: createLoop(3.2, [-7, 7]),
      y: createLoop(1.6, [5, -6]),
      ...createSwing(3.2, 6, -6),
    },
    parts: [
      ...pairParts({
        pivot: [72, 126],
        motion: createSwing(0.55, -12, 8),
        shapes: [
          fillPath(
            'M72 130C52 126 28 134 32 148c6 14 30 2 40-18z',
            PALETTE.blue,
          ),
          fillPath(
            'M72 128C62 100 30 82 18 100c-10 22 24 36 54 28z',
            PALETTE.blueLight,
          ),
          strokePath('M62 122Q46 108 30 105', PALETTE.white, 3),
        ],
      }),
      {
        pivot: [100, 116],
        motion: createSwing(0.8, -7, 7),
        shapes: [
          fillRounded('M95 176h10l-5 11z', PALETTE.cream, 2),
          fillEllipse([100, 142], [38], PALETTE.yellowDeep),
          fillPath(
            'M63.5 131q36.5 16 73 0 2 7 1.4 13-38 17-75.8 0-.6-6 1.4-13zM66 159q34 14 68 0-3 6-9 12-25 8-50 0-6-6-9-12z',
            PALETTE.brownDeep,
          ),
        ],
      },
      ...pairParts({
        pivot: [84, 50],
        motion: createSwing(0.8, -12, 8),
        shapes: [
          strokePath('M85 52q0-18-12-26', PALETTE.tan, 4),
          fillEllipse([71, 24], [7.5], PALETTE.red),
        ],
      }),
      {
        shapes: [
          fillEllipse([100, 86], [51, 43], PALETTE.yellow),
          fillPath(
            'M82 46q18-6 36 0-4 12-12 8-6 10-12 0-8 4-12-8z',
            PALETTE.brown,
          ),
          ...drawCheeks(100, 34),
        ],
      },
      createBlinkingEyes({ y: 83, offset: 22, radius: 11 }),
      createLaughingMouth(100, 11),
    ],
  },
};

const HEARTBEAT_TRACK = createLoop(1.4, [1, 1.25, 1, 1.25, 1, 1, 1]);

export const ROBOT: Character = {
  id: 'robot',
  name: 'Robot',
  root: {
    pivot: [100, 120],
    motion: { y: createLoop(1.4, [2, -5]), ...createSwing(2.8, -4, 4) },
    parts: [
      {
        pivot: [100, 170],
        motion: { scaleY: createLoop(0.7, [0.7, 1.05]) },
        shapes: [
          fillPath('M86 170h28q0 16-14 26-14-10-14-26z', PALETTE.orange),
          fillPath('M93 170h14q0 10-7 16-7-6-7-16z', PALETTE.yellowLight),
        ],
      },
      ...pairParts(
        {
          pivot: [68, 134],
          motion: createSwing(0.7, -14, 12),
          shapes: [
            strokePath('M68 134q-20 4-31-8', PALETTE.snowShade, 9),
            strokePath('M22 112a10 10 0 1 0 15-5', PALETTE.yellow, 7),
          ],
        },
        createSwing(2.8, -62, -62, 8, -14, 8),
      ),
      {
        shapes: [
          strokePath('M100 108v12', PALETTE.snowShade, 22),
          fillRounded('M88 166h24v4H88z', PALETTE.snowShade, 5),
          fillRounded('M79 134h42v20H79z', PALETTE.blueDeep, 14),
          fillEllipse([100, 144], [17], PALETTE.white),
        ],
      },
      {
        pivot: [100, 144],
        motion: { scaleX: HEARTBEAT_TRACK, scaleY: HEARTBEAT_TRACK },
        shapes: [
          fillPath('M100 154c-18-11-8-24 0-15 8-9 18 4 0 15z', PALETTE.red),
        ],
      },
      {
        pivot: [100, 112],
        motion: createSwing(2.8, 7, -7),
        parts: [
          {
            pivot: [100, 40],
            motion: createSwing(0.7, -16, 16),
            shapes: [
              strokePath('M100 42V22', PALETTE.snowShade, 4),
              fillEllipse([100, 19], [8], PALETTE.red),
              fillEllipse([102.5, 16.5], [2.4], PALETTE.white),
            ],
          },
          {
            shapes: [
              ...pairShapes(fillRounded('M45 68h6v16h-6z', PALETTE.yellow, 6)),
              fillRounded('M73 62h54v26H73z', PALETTE.blue, 24),
              fillRounded('M76 65h48v21H76z', PALETTE.navy, 17),
              ...pairShapes(fillEllipse([71, 89], [6, 3.5], PALETTE.pink)),
              strokePath('M91 87q9 11 18 0', PALETTE.blueLight, 4),
            ],
          },
          {
            pivot: [100, 72],
            motion: {
              scaleY: BLINK_TRACK,
              x: createLoop(5.6, [0, 0, -4, -4, 4, 4, 0]),
            },
            shapes: [81, 119].flatMap(x => [
              fillEllipse([x, 71], [9, 11], PALETTE.green),
              fillEllipse([x + 2.5, 67], [3.6], PALETTE.white),
            ]),
          },
        ],
      },
    ],
  },
};
