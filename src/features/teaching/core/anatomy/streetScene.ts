import { sampleRange } from '../drawing/geometry';
import {
  BLOOD,
  BRICK,
  CHILD_SKIN,
  FOLIAGE,
  HAIR,
  LIGHT,
  MUCOSA,
  ROAD,
  SKIN,
  SKY,
  TEAL,
  VEIN,
  WHITE,
} from '../drawing/palette';
import {
  createLinearGradient,
  createRadialGradient,
  type Gradient,
  type Shapes,
} from '../drawing/shapes';
import {
  createBox,
  createLayer,
  createOval,
  createPolygon,
  createRoundedPolygon,
  drawSceneLayers,
  type SceneEffects,
  type SceneLayer,
} from './softPolygons';

/* A street with a friend's face at fixation and hazards at the sides, in picture coordinates. */
export type ScenePart =
  'ground' | 'houses' | 'crossing' | 'car' | 'child' | 'friend';

function createVerticalGradient(
  top: number,
  bottom: number,
  ...colors: string[]
): Gradient {
  return createLinearGradient([0, top], [0, bottom], ...colors);
}

const WINDOWS = [
  [22, 104],
  [58, 104],
  [94, 104],
  [22, 146],
  [94, 146],
  [290, 114],
  [338, 114],
  [290, 152],
] as const;

const SCENE: Record<ScenePart, readonly SceneLayer[]> = {
  ground: [
    createLayer(
      createVerticalGradient(0, 170, SKY.shade, SKY.base, SKY.light),
      createBox(-20, -20, 440, 230),
    ),
    createLayer(
      createVerticalGradient(24, 66, WHITE, WHITE, SKY.light),
      createRoundedPolygon(
        '118,60 124,48 140,45 150,32 170,31 180,42 198,44 206,60 160,62 118,60',
      ),
      createRoundedPolygon(
        '252,44 258,35 272,33 282,24 297,28 303,35 316,44 284,46 252,44',
      ),
    ),
    createLayer(LIGHT.light, createOval(358, 32, 17)),
    createLayer(
      createVerticalGradient(
        96,
        200,
        FOLIAGE.light,
        FOLIAGE.base,
        FOLIAGE.shade,
      ),
      createRoundedPolygon(
        '-20,200 -20,130 20,120 110,136 124,112 142,102 160,112 176,132 222,134 236,110 256,100 276,114 300,130 380,112 402,98 420,120 420,200 -20,200',
      ),
    ),
    createLayer(ROAD.light, createBox(-20, 196, 440, 144)),
    createLayer(
      createVerticalGradient(214, 296, ROAD.base, ROAD.shade),
      createBox(-20, 214, 440, 82),
    ),
  ],
  houses: [
    createLayer(
      createVerticalGradient(90, 196, BRICK.shade, BRICK.base, BRICK.base),
      createBox(10, 92, 116, 104),
      createBox(94, 48, 13, 26),
    ),
    createLayer(
      createVerticalGradient(100, 196, ROAD.light, BRICK.light, BRICK.light),
      createBox(278, 102, 96, 94),
    ),
    createLayer(
      createVerticalGradient(60, 104, ROAD.shade, ROAD.deep),
      createPolygon('2,95 24,62 112,62 134,95'),
      createPolygon('270,105 292,72 360,72 382,105'),
    ),
    createLayer(
      WHITE,
      ...WINDOWS.map(([x, y]) => createBox(x - 2, y - 2, 25, 30)),
      createBox(56, 146, 25, 50),
    ),
    createLayer(
      SKY.deep,
      ...WINDOWS.flatMap(([x, y]) =>
        [0, 1, 2, 3].map(index =>
          createBox(
            x + 11.3 * (index % 2),
            y + (index > 1 ? 13.8 : 0),
            9.7,
            12.2,
          ),
        ),
      ),
    ),
    createLayer(
      TEAL.shade,
      createBox(59, 149, 19, 47),
      createBox(338, 152, 21, 44),
    ),
    createLayer(
      createVerticalGradient(176, 200, FOLIAGE.base, FOLIAGE.deep),
      createRoundedPolygon(
        '-10,200 -8,182 12,179 30,182 48,181 52,200 -10,200',
      ),
      createRoundedPolygon(
        '86,200 90,182 110,179 134,182 156,180 164,200 86,200',
      ),
      createRoundedPolygon(
        '244,200 250,182 276,184 302,182 326,184 331,200 244,200',
      ),
    ),
  ],
  crossing: [
    createLayer(
      WHITE,
      ...sampleRange(220, 282, 5, (y, index) =>
        createPolygon(
          `${62 - 11 * index},${y} ${140 - 4 * index},${y} ${138 - 4 * index},${y + 7} ${56 - 11 * index},${y + 7}`,
        ),
      ),
    ),
    createLayer(ROAD.deep, createBox(141, 132, 4, 78)),
    createLayer(WHITE, ...[142, 164, 186].map(y => createBox(141, y, 4, 11))),
    createLayer(
      createRadialGradient([141, 123], 10, LIGHT.base, LIGHT.shade),
      createOval(143, 126, 8),
    ),
  ],
  car: [
    createLayer(ROAD.shade, createOval(338, 270, 62, 5)),
    createLayer(
      createVerticalGradient(212, 262, BLOOD.light, BLOOD.base, BLOOD.shade),
      createRoundedPolygon(
        '280,260 278,246 286,237 308,232 324,215 350,212 376,215 390,233 396,244 394,260 340,262 280,260',
      ),
    ),
    createLayer(
      createVerticalGradient(216, 234, SKY.light, SKY.shade),
      createPolygon('315,233 328,218 347,217 347,233'),
      createPolygon('351,233 351,217 372,219 382,233'),
    ),
    createLayer(
      ROAD.deep,
      createOval(303, 260, 11.5),
      createOval(372, 260, 11.5),
    ),
    createLayer(
      ROAD.light,
      createOval(303, 260, 5.5),
      createOval(372, 260, 5.5),
      createOval(284, 244, 4.5, 3),
    ),
  ],
  child: [
    createLayer(
      VEIN.deep,
      createPolygon(
        '62,244 78,244 86,270 91,274 80,274 70,254 62,271 65,275 54,274',
      ),
    ),
    createLayer(
      CHILD_SKIN.base,
      createOval(71, 207, 9, 10),
      createOval(90, 241, 3),
      createOval(52, 242, 3),
    ),
    createLayer(
      createVerticalGradient(216, 248, LIGHT.base, LIGHT.shade),
      createPolygon(
        '63,217 78,217 92,237 87,241 79,230 80,248 60,248 61,230 55,241 50,238',
      ),
    ),
    createLayer(
      HAIR.shade,
      createRoundedPolygon(
        '62,211 61,200 70,195 80,200 79,204 70,202 66,209 62,211',
      ),
    ),
    createLayer(BLOOD.base, createOval(104, 268, 7)),
  ],
  friend: [
    createLayer(
      createVerticalGradient(88, 210, HAIR.light, HAIR.base, HAIR.shade),
      createRoundedPolygon(
        '200,88 232,98 246,132 248,172 252,200 228,212 172,212 148,200 152,172 154,132 168,98 200,88',
      ),
    ),
    createLayer(
      createVerticalGradient(176, 226, SKIN.shade, SKIN.base),
      createPolygon('187,170 213,170 215,203 228,213 200,246 172,213 185,203'),
    ),
    createLayer(createVerticalGradient(210, 320, TEAL.base, TEAL.shade), [
      ...createRoundedPolygon('124,340 130,266 142,230 160,217 179,209'),
      ...createRoundedPolygon('179,209 186,225 200,232 214,225 221,209'),
      ...createRoundedPolygon('221,209 240,217 258,230 270,266 276,340'),
    ]),
    createLayer(
      TEAL.deep,
      createPolygon('152,262 154,330 149,330'),
      createPolygon('248,262 251,330 246,330'),
    ),
    createLayer(
      createRadialGradient(
        [197, 146],
        50,
        SKIN.light,
        [0.65, SKIN.base],
        SKIN.shade,
      ),
      createRoundedPolygon(
        '200,102 226,112 234,142 229,170 214,188 200,193 186,188 171,170 166,142 174,112 200,102',
      ),
    ),
    createLayer(
      createVerticalGradient(92, 150, HAIR.light, HAIR.base),
      createRoundedPolygon(
        '163,150 164,114 184,96 216,96 236,114 237,150 228,128 212,112 196,124 174,132 163,150',
      ),
    ),
    createLayer(
      createRadialGradient(
        [180, 162],
        10,
        [0, MUCOSA.base, 0.6],
        [1, MUCOSA.base, 0],
      ),
      createOval(180, 162, 10),
    ),
    createLayer(
      createRadialGradient(
        [220, 162],
        10,
        [0, MUCOSA.base, 0.6],
        [1, MUCOSA.base, 0],
      ),
      createOval(220, 162, 10),
    ),
    createLayer(
      WHITE,
      createRoundedPolygon('177,146 185,141.5 193,146 185,149 177,146'),
      createRoundedPolygon('207,146 215,141.5 223,146 215,149 207,146'),
    ),
    createLayer(
      HAIR.shade,
      createOval(185, 145, 3.9),
      createOval(215, 145, 3.9),
      ...[
        '175,146 185,140 194,146 185,142 175,146',
        '206,146 215,140 225,146 215,142 206,146',
        '175,137 184,133 193,134.6 184,134.8 175,137',
        '207,134.6 216,133 225,137 216,134.8 207,134.6',
      ].map(knots => createRoundedPolygon(knots)),
    ),
    createLayer(
      WHITE,
      createOval(183.8, 143.8, 1),
      createOval(213.8, 143.8, 1),
    ),
    createLayer(
      SKIN.shade,
      createRoundedPolygon(
        '193,161 200,163 205,160 202,148 207,162 200,166 193,161',
      ),
    ),
    createLayer(
      MUCOSA.shade,
      createRoundedPolygon(
        '186,170 200,171.4 214,170 208,177.5 200,180 192,177.5 186,170',
      ),
    ),
    createLayer(
      WHITE,
      createRoundedPolygon('189,171.6 200,173 211,171.6 200,176.4 189,171.6'),
    ),
  ],
};

export function drawStreetScene(
  getEffects: (part: ScenePart) => SceneEffects = () => ({}),
): Shapes {
  return (Object.keys(SCENE) as ScenePart[]).map(part =>
    drawSceneLayers(SCENE[part], getEffects(part)),
  );
}
