import { drawChildFace } from '../anatomy/childFace';
import { drawCornealReflex, drawIris } from '../anatomy/iris';
import {
  drawGlobeFromSide,
  drawMuscle,
  drawOpticNerveCord,
  drawSclera,
  drawSocket,
  drawTendon,
  drawVerticalRecti,
} from '../anatomy/orbit';
import { ORIGIN, parseSpline, type Vector } from '../drawing/geometry';
import { BLUE_IRIS, BONE, FAT, INK, SCLERA } from '../drawing/palette';
import { formatEllipse, formatRing } from '../drawing/paths';
import {
  createRadialGradient,
  fillPath,
  outlinePath,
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
  type TopicView,
} from '../picture';
import { composeEyesPicture } from './pediatrics';

function drawTrochlea(center: Vector): Shapes {
  return outlinePath(formatRing(center, 8, 4), SCLERA.base, SCLERA.deep);
}

function drawMusclesFromSide(): Picture {
  return composePicture(
    { offset: [130, 164], scale: 1.08 },
    [
      drawSocket(),
      drawMuscle(parseSpline('-30,-100 30,-104 110,-82 180,-44 234,-16'), {
        widths: [4, 15, 8],
        tendonRatio: 0.25,
      }),
      drawMuscle(parseSpline('40,-26 110,-26 180,-16 234,-6'), {
        widths: [26, 24, 10],
        tendonRatio: 0.02,
      }),
      drawOpticNerveCord([60, 4]),
      drawGlobeFromSide(),
      drawTendon(parseSpline('40,-56 20,-72 -6,-88 -30,-100'), 22),
      drawTrochlea([-30, -100]),
      drawVerticalRecti(20),
      drawMuscle(parseSpline('46,24 34,54 10,84 -26,107'), {
        widths: [24, 21, 12],
        tendonRatio: 0.06,
      }),
      drawMuscle(parseSpline('-26,8 30,14 100,20 170,16 234,6'), {
        widths: [36, 33, 11],
      }),
      outlinePath(formatEllipse([234, 0], 7, 22), SCLERA.base, SCLERA.deep),
    ],
    [
      createTopLabel('Superior oblique', [14, -104]),
      createTopLabel('Superior rectus', [70, -75]),
      createTopLabel('Medial rectus', [128, -24]),
      createBottomLabel('Inferior oblique', [12, 80]),
      createBottomLabel('Inferior rectus', [90, 68]),
      createBottomLabel('Lateral rectus', [150, 18]),
    ],
  );
}

/** A right eye, so the nose and the trochlea are on the right. */
function drawMusclesFromFront(): Picture {
  const rectus = drawMuscle(parseSpline('60,0 84,0 108,0 134,0'), {
    widths: [36, 37, 24],
    tendonRatio: 0.2,
  });
  return composePicture(
    { offset: [200, 160], scale: 1.18 },
    [
      fillPath(
        formatEllipse(ORIGIN, 122),
        createRadialGradient(
          ORIGIN,
          122,
          [0.6, FAT.deep],
          [0.8, FAT.base],
          [1, FAT.shade],
        ),
      ),
      drawMuscle(parseSpline('76,-78 77,-62 70,-44 56,-30'), {
        widths: [5, 14, 14],
        tendonRatio: 0.2,
      }),
      drawSclera(),
      drawTendon(parseSpline('-44,-58 -10,-72 40,-80 76,-78'), 20),
      drawTrochlea([76, -78]),
      transformShapes({ rotationDeg: 90 }, rectus),
      drawMuscle(parseSpline('-70,6 -62,52 -20,87 34,96 84,92'), {
        widths: [16, 19, 12],
        tendonRatio: 0.02,
      }),
      [0, 180, 270].map(rotationDeg =>
        transformShapes({ rotationDeg }, rectus),
      ),
      fillPath(
        formatEllipse(ORIGIN, 122),
        createRadialGradient(ORIGIN, 122, [0.8, INK, 0], [1, INK, 0.4]),
      ),
      fillPath(
        formatRing(ORIGIN, 240, 119),
        createRadialGradient(
          ORIGIN,
          240,
          [0.49, BONE.shade],
          [0.56, BONE.light],
          [0.7, BONE.base],
          [1, BONE.shade],
        ),
      ),
      strokePath(formatEllipse(ORIGIN, 119), BONE.deep, 1),
      transformShapes(
        { scale: 0.68 },
        drawIris(BLUE_IRIS),
        drawCornealReflex([-8, -8]),
      ),
    ],
    [
      createTopLabel('Turns the eye outwards', [-96, -4]),
      createTopLabel('Turns it up', [0, -94]),
      createTopLabel('Twists it in and down', [50, -80]),
      createBottomLabel('Twists it out and up', [-54, 64]),
      createBottomLabel('Turns it down', [0, 72]),
      createBottomLabel('Turns it to the nose', [96, 4]),
    ],
  );
}

export const EYE_MUSCLES: TopicContent = {
  caption:
    'Six small muscles move each eye. Four straight ones turn it up, down, in and out, and two slanting ones also twist it. The brain works the muscles of both eyes together, so that they point the same way.',
  thumbnailViewIndex: 0,
  views: [
    { name: 'From the side', draw: drawMusclesFromSide },
    { name: 'From the front', draw: drawMusclesFromFront },
  ],
};

/** The child's left eye deviates by `gaze`, where positive x is nasal. */
function createSquintView(name: string, text: string, gaze: Vector): TopicView {
  return {
    name,
    draw: () =>
      composeEyesPicture(
        drawChildFace(
          {},
          { gaze, upperLidHeight: 54 - Math.min(0, gaze[1]) / 4 },
        ),
        [
          createBottomLabel('Looking at you', [-56, 17]),
          createBottomLabel(text, [56 - gaze[0] / 4, 17]),
        ],
      ),
  };
}

export const SQUINT_TYPES: TopicContent = {
  caption:
    'In a squint the eyes point in different directions. One looks at you while the other turns in, out, up or down. It may be there all the time or come and go.',
  thumbnailViewIndex: 2,
  views: [
    createSquintView('None', 'Also looking at you', ORIGIN),
    createSquintView('In', 'Turns in (esotropia)', [48, 0]),
    createSquintView('Out', 'Turns out (exotropia)', [-48, 0]),
    createSquintView('Up', 'Turns up (hypertropia)', [0, -30]),
    createSquintView('Down', 'Turns down (hypotropia)', [0, 30]),
  ],
};
