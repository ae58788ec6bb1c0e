import type { MethodSource } from '../../../types/result';

const POLARITY_PARAGRAPH =
  'The background is dark, so the eye behind the red lens sees the red target. Every interpretation follows the red-lens eye of the glasses in use.';

export const WORTH_METHOD: MethodSource = {
  name: 'Worth four-dot test',
  verification: 'crossChecked',
  paragraphs: [
    'One red dot at the top, a green dot at each side and a white dot at the bottom. The red-lens eye sees two dots and the green-lens eye sees three.',
    POLARITY_PARAGRAPH,
    'A small pattern can lie inside the 1° to 4° scotoma of monofixation syndrome, so near and distance findings can differ.',
  ],
  formulas: ['Size = 2 × distance × tan(angle ÷ 2)'],
  tables: [
    {
      columns: ['Patient sees', 'Red over right', 'Red over left'],
      rows: [
        ['4 dots', 'Fusion', 'Fusion'],
        ['2 red', 'Left suppressed', 'Right suppressed'],
        ['3 green', 'Right suppressed', 'Left suppressed'],
        ['5, red right', 'Uncrossed, eso', 'Crossed, exo'],
        ['5, red left', 'Crossed, exo', 'Uncrossed, eso'],
        ['5, red lower', 'Right hyper', 'Left hyper'],
        ['5, red higher', 'Left hyper', 'Right hyper'],
      ],
    },
  ],
  appRules: [
    'The pattern subtends 6° at under 1 m and 1.25° from 1 m. Where that does not fit it is drawn smaller, and labelled with its true angle.',
    'Each dot is a quarter of the pattern’s width.',
  ],
  citations: [
    'American Academy of Ophthalmology. Basic and Clinical Science Course, for the torch’s angle and the monofixation scotoma.',
  ],
};

export const STEREO_METHOD: MethodSource = {
  name: 'Red/green random-dot stereogram',
  verification: 'crossChecked',
  paragraphs: [
    'A disc stands in front of a field of random dots, in one of four positions. Only the disparity between the eyes’ images defines it.',
    'Each disparity is a whole number of screen pixels and is labelled with its true angle. Levels that round to no pixels, or to the same pixels as another level, are hidden.',
    'Arcmin’s stereogram has no clinical validation, and its thresholds are not interchangeable with those of printed tests. One published tablet test repeats only to within a factor of 4.3.',
  ],
  formulas: ['Disparity in arcsec = atan(offset ÷ distance) × 206265'],
  appRules: [
    'The levels are the nearest whole-pixel disparities to 480, 240, 120, 60, 30 and 15 arcsec. The demonstration, at about 1000 arcsec, is not scored.',
    'Three correct answers pass a level and two errors fail it. Guessing passes 5.1% of the time. The threshold is the finest level passed.',
    'Dots average 5 arcmin and half are lit. Their widths are random and the whole field is offset by at least 20 arcmin between the eyes, so that neither one eye nor the colour fringes show the disc.',
  ],
  citations: [
    'Vancleef K, et al. Transl Vis Sci Technol 2019;8(1):25, for repeatability.',
  ],
};

export const SCHOBER_METHOD: MethodSource = {
  name: 'Schober cross test',
  verification: 'crossChecked',
  paragraphs: [
    'One eye sees a red cross and the other sees two green rings. The cross is moved until it looks centred, and its displacement is the deviation.',
    POLARITY_PARAGRAPH,
    'The edge of the screen and a lit room are seen by both eyes. They encourage fusion, which makes a phoria read smaller. The test does not tell a phoria from a tropia.',
  ],
  formulas: ['Prism dioptres = displacement in mm ÷ (10 × distance in m)'],
  tables: [
    {
      columns: ['Cross first seen', 'Red over right', 'Red over left'],
      rows: [
        ['To the right', 'Eso, base out', 'Exo, base in'],
        ['To the left', 'Exo, base in', 'Eso, base out'],
        ['Low', 'Right hyper', 'Left hyper'],
        ['High', 'Left hyper', 'Right hyper'],
      ],
      footnote: 'A hyperphoria is neutralised base down before the higher eye.',
    },
  ],
  appRules: [
    'The rings have radii of 2Δ and 3Δ, and each arm of the cross is 1Δ. Where that does not fit, the figure is drawn smaller and labelled with its true radii.',
    'The cross moves in steps of half an arm.',
  ],
  citations: ['Essilor Academy. Practical Refraction, for the figure.'],
};
