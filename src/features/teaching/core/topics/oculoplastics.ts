import { sampleLowerLid, sampleUpperLid } from '../anatomy/frontEye';
import { drawInset } from '../anatomy/inset';
import { drawLidBase, drawLidSection } from '../anatomy/lidSection';
import {
  drawGlobeFromSide,
  drawOpticNerveCord,
  drawSocket,
  drawVerticalRecti,
} from '../anatomy/orbit';
import { drawArrows, drawGlow, drawSoftLine } from '../drawing/effects';
import {
  getPointAtRatio,
  parseSpline,
  sampleArc,
  sampleRange,
  type Polyline,
} from '../drawing/geometry';
import { AQUEOUS, BLOOD, FAT, MUCOSA, SKIN, WHITE } from '../drawing/palette';
import { formatEllipse, formatPolyline, repeatPath } from '../drawing/paths';
import {
  fillPath,
  strokeDashedPath,
  strokePath,
  transformShapes,
  type Shapes,
} from '../drawing/shapes';
import {
  composePicture,
  createBottomLabel,
  createTopLabel,
  type Picture,
  type TopicContent,
} from '../picture';
import { composeFrontPicture } from './eyeParts';

export const PTOSIS: TopicContent = {
  caption:
    'Ptosis is a drooping upper eyelid, often because the tendon of the muscle that lifts it has stretched. If the lid reaches the pupil, it blocks the top of your vision. Many people raise an eyebrow to make up for it.',
  thumbnailViewIndex: 1,
  views: [
    {
      name: 'Healthy',
      draw: () =>
        composeFrontPicture({}, [
          createTopLabel('The lid clears the pupil', [0, -44]),
          createBottomLabel('Pupil', [4, 8]),
        ]),
    },
    {
      name: 'Ptosis',
      draw: () =>
        composeFrontPicture(
          { upperLidHeight: 3, creaseHeight: 88, browLift: 9 },
          [
            createTopLabel('Usual lid height', [-64, -38]),
            createTopLabel('Drooping lid', [46, -20]),
            createBottomLabel('Pupil partly covered', [4, 12]),
          ],
          strokeDashedPath(
            formatPolyline(sampleUpperLid().slice(4, -11)),
            AQUEOUS.deep,
            1.8,
          ),
        ),
    },
  ],
};

const LOWER_LID_SECTIONS = {
  normal: { knots: '-62,110 -68,84 -73,62 -80,46', lashHeadingDeg: 190 },
  inverted: {
    knots: '-62,110 -76,88 -90,68 -88,55 -78,52',
    lashHeadingDeg: 262,
  },
  everted: {
    knots: '-62,110 -66,86 -76,68 -92,60 -104,64',
    lashHeadingDeg: 128,
  },
};

function drawLowerLid(lowerLid: keyof typeof LOWER_LID_SECTIONS): Picture {
  const { knots, lashHeadingDeg } = LOWER_LID_SECTIONS[lowerLid];
  const sideView = drawInset(
    [132, -128],
    58,
    transformShapes(
      { offset: [72, -40], scale: 0.95 },
      drawLidBase(knots, 0.45),
      drawGlobeFromSide(),
      drawLidSection(knots, 'lower', lashHeadingDeg),
    ),
  );
  const labels = {
    normal: [createBottomLabel('The lid rests against the eye', [-10, 59])],
    inverted: [
      createTopLabel('Lashes rub the eye', [-30, 38]),
      createBottomLabel('The lid rolls inwards', [10, 62]),
    ],
    everted: [
      createTopLabel('Red, watery eye', [-84, 26]),
      createBottomLabel('The lid sags outwards', [0, 78]),
    ],
  }[lowerLid];
  return composeFrontPicture(
    {
      lowerLid,
      lowerLidDepth: { normal: 55, inverted: 52, everted: 63 }[lowerLid],
      redness: lowerLid === 'normal' ? 0 : 0.5,
    },
    [...labels, createTopLabel('Side view', [116, -170])],
    sideView,
  );
}

export const LID_MALPOSITION: TopicContent = {
  caption:
    'With age the lower eyelid can become slack. In entropion it rolls inwards and the lashes rub the eye. In ectropion it sags outwards, so the eye waters and the lining of the lid gets sore.',
  thumbnailViewIndex: 2,
  views: [
    { name: 'Healthy', draw: () => drawLowerLid('normal') },
    { name: 'Entropion', draw: () => drawLowerLid('inverted') },
    { name: 'Ectropion', draw: () => drawLowerLid('everted') },
  ],
};

/** Meibomian glands, as if seen through the skin, from `margin` to `farEdge`. */
function drawOilGlands(margin: Polyline, farEdge: Polyline): Shapes {
  const glands = sampleRange(0.12, 0.6, 20, ratio => [
    getPointAtRatio(margin, ratio),
    getPointAtRatio(farEdge, ratio),
  ]);
  const acini = glands
    .map(gland =>
      repeatPath(0, 1, 12, (ratio, index) => {
        const [x, y] = getPointAtRatio(gland, ratio);
        return formatEllipse([x + (index % 2 ? 1 : -1), y], 2);
      }),
    )
    .join('');
  return [
    strokePath(acini, FAT.deep, 1, 0.4),
    fillPath(acini, FAT.light, 0.75),
  ];
}

function drawChalazion(isPresent: boolean): Picture {
  const glands = [
    drawOilGlands(sampleUpperLid(48), sampleUpperLid(88)),
    drawOilGlands(sampleLowerLid(62), sampleLowerLid(86)),
  ];
  const lump = [
    drawGlow([-34, -72], [62, 46], MUCOSA.shade, 0.75),
    drawSoftLine(sampleArc(27, -20, 170, [-34, -74]), 13, MUCOSA.deep, 0.55),
    drawGlow([-35, -75], [35, 30], MUCOSA.base, 0.9, { coreRatio: 0.45 }),
    drawGlow([-38, -79], [21, 19], SKIN.light, 0.9),
    drawGlow([-42, -85], [8, 5], WHITE, 0.5, { rotationDeg: -30 }),
  ];
  return isPresent
    ? composeFrontPicture(
        { upperLidHeight: 38, creaseHeight: 104, lidDetail: lump },
        [createTopLabel('Lump from a blocked oil gland', [-22, -72])],
      )
    : composeFrontPicture({ creaseHeight: 100, lidDetail: glands }, [
        createTopLabel('Oil glands inside the lid', [-20, -74]),
        createBottomLabel('They open along the edge', [20, 57]),
      ]);
}

export const CHALAZION: TopicContent = {
  caption:
    'Rows of tiny glands in the eyelids make the oil for your tears. When one gets blocked, the oil builds up into a firm lump called a chalazion. It is not catching, and it often shrinks over weeks or months.',
  thumbnailViewIndex: 1,
  views: [
    { name: 'Healthy', draw: () => drawChalazion(false) },
    { name: 'Chalazion', draw: () => drawChalazion(true) },
  ],
};

function drawOrbit(isSwollen: boolean): Picture {
  const proptosis = isSwollen ? 26 : 0;
  const upperLid = isSwollen
    ? '-62,-170 -74,-122 -74,-92 -80,-70 -90,-57'
    : '-62,-170 -74,-122 -66,-86 -74,-54 -89,-33';
  const lowerLid = isSwollen
    ? '-44,170 -60,118 -72,92 -78,72 -86,61'
    : '-44,170 -58,116 -62,86 -69,62 -78,46';
  return composePicture(
    { offset: [152, 160] },
    [
      drawLidBase(upperLid, 1),
      drawLidBase(lowerLid, 1),
      drawSocket(),
      drawOpticNerveCord([60 - proptosis, 4]),
      transformShapes({ offset: [-proptosis, 0] }, drawGlobeFromSide()),
      drawVerticalRecti(isSwollen ? 52 : 17, proptosis),
      drawLidSection(upperLid, 'upper', 170),
      drawLidSection(lowerLid, 'lower', 190),
      isSwollen && drawArrows([parseSpline('6,0 -44,0')], BLOOD.base, 4),
    ],
    isSwollen
      ? [
          createTopLabel('Lid pulled back', [-88, -62]),
          createTopLabel('Swollen muscles', [100, -66]),
          createBottomLabel('Eye pushed forward', [-30, 24]),
          createBottomLabel('Crowded nerve', [176, 4]),
        ]
      : [
          createTopLabel('Eyelid', [-72, -62]),
          createTopLabel('Muscle', [80, -72]),
          createTopLabel('Bony socket', [196, -90]),
          createBottomLabel('Fat', [104, 38]),
          createBottomLabel('Optic nerve', [176, 4]),
        ],
  );
}

export const THYROID_EYE_DISEASE: TopicContent = {
  caption:
    'In thyroid eye disease the immune system inflames the muscles and fat behind the eye. They swell inside the bony socket and push the eye forward. The eye may stare, feel gritty or see double.',
  thumbnailViewIndex: 3,
  views: [
    {
      name: 'Healthy',
      draw: () =>
        composeFrontPicture({}, [
          createTopLabel('The lid covers the top of the iris', [0, -44]),
        ]),
    },
    {
      name: 'Affected',
      draw: () =>
        composeFrontPicture(
          {
            upperLidHeight: 80,
            lowerLidDepth: 74,
            creaseHeight: 104,
            redness: 0.5,
          },
          [
            createTopLabel('White shows above the iris', [-24, -63]),
            createBottomLabel('Redness', [-96, 20]),
            createBottomLabel('Puffy lids', [40, 98]),
          ],
          drawSoftLine(
            parseSpline('-130,64 -70,108 10,118 80,98 130,56'),
            18,
            SKIN.deep,
            0.3,
          ),
        ),
    },
    { name: 'Socket', draw: () => drawOrbit(false) },
    { name: 'Swollen', draw: () => drawOrbit(true) },
  ],
};
