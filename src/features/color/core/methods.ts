import type { MethodSource } from '../../../types/result';

export const SCREEN_COLOR_NOTE =
  'Night Shift, True Tone, vivid modes and colour filters change the colours and must be off.';

export const COLOR_PLATES_METHOD: MethodSource = {
  name: 'Generated plates on cone axes',
  verification: 'crossChecked',
  paragraphs: [
    'Figure and ground differ in the signal of one cone type only, so the figure vanishes for a dichromat who lacks that cone. Disc size, tint and lightness vary at random and say nothing about the figure.',
    'These plates have no clinical validation and no pass mark. They are checked against a simulation of dichromacy, which says nothing about their sensitivity to anomalous trichromacy.',
    SCREEN_COLOR_NOTE,
  ],
  appRules: [
    'A demonstration plate, defined by lightness, comes before five protan, five deutan and five tritan plates.',
    'The order and the figures are new for each eye, so that they cannot be memorised.',
    'Figure and ground differ by over 20 CIE76 units in normal vision, and by under 1 in the matching simulation.',
    'The screen is at maximum brightness during the test.',
  ],
  citations: [
    'Smith VC, Pokorny J. Vision Res 1975;15:161.',
    'Brettel H, Viénot F, Mollon JD. J Opt Soc Am A 1997;14:2647.',
  ],
};

export const COLOR_ARRANGEMENT_METHOD: MethodSource = {
  name: 'Vingrys and King-Smith',
  verification: 'crossChecked',
  paragraphs: [
    'The patient orders 15 caps, starting from a fixed pilot cap. The colour differences between neighbours give a major and a minor radius, and the angle of the major one.',
    'The confusion index (C) measures severity: it is 1.00 for a perfect order and abnormal above 1.78. The selectivity index (S) is 2 or more when the errors lie along one axis.',
    'The screen colours approximate the D-15 caps, and this screen version has no clinical validation.',
    SCREEN_COLOR_NOTE,
  ],
  formulas: [
    'C = major radius ÷ 9.235',
    'S = major radius ÷ minor radius',
    'Total error = √(major² + minor²)',
  ],
  tables: [
    {
      columns: ['Axis', 'Angle'],
      rows: [
        ['Protan', '+3° to +17°'],
        ['Deutan', '−11° to −4°'],
        ['Tritan', '−90° to −70°'],
      ],
    },
  ],
  appRules: [
    'An axis is named only when C is above 1.78 and S is 2 or more. Other angles are reported as unclassified.',
    'The screen is at maximum brightness during the test.',
  ],
  citations: [
    'Vingrys AJ, King-Smith PE. Invest Ophthalmol Vis Sci 1988;29:50.',
  ],
};
