import type { MethodSource } from '../../../types/result';

const BAILEY_LOVIE_CITATION =
  'Bailey IL, Lovie JE. Am J Optom Physiol Opt 1976;53:740.';

interface ChartMethodDetails {
  name: string;
  description: string;
  citations: readonly string[];
}

function createChartMethod({
  name,
  description,
  citations,
}: ChartMethodDetails): MethodSource {
  return {
    name,
    verification: 'crossChecked',
    paragraphs: [
      description,
      'Lines differ by 0.1 logMAR, and the gap between optotypes is one optotype wide. Swipe to change the line, and tap for new optotypes.',
    ],
    formulas: [
      'Height = distance × tan(5′) × 10^logMAR',
      'Stroke = height ÷ 5',
    ],
    appRules: [
      'A line that does not fit shows fewer optotypes, never smaller ones.',
      'A line under 5 screen pixels high is not drawn.',
      'Crowding bars are one stroke thick and half an optotype from the edge.',
    ],
    citations: [...citations, BAILEY_LOVIE_CITATION],
  };
}

export const SLOAN_METHOD = createChartMethod({
  name: 'Sloan letters, logMAR spacing',
  description:
    'The ten Sloan letters, C D H K N O R S V Z, each drawn on a 5 × 5 grid.',
  citations: ['Sloan LL. Am J Ophthalmol 1959;48:807.'],
});

export const TUMBLING_E_METHOD = createChartMethod({
  name: 'Tumbling E, logMAR spacing',
  description:
    'An E with three equal limbs on a 5 × 5 grid, in four orientations. The patient shows which way the limbs point.',
  citations: [],
});

export const LANDOLT_C_METHOD = createChartMethod({
  name: 'Landolt ring, logMAR spacing',
  description:
    'A ring five strokes across with a one-stroke gap, in eight orientations. The geometry is that of ISO 8596; Arcmin claims no conformity with the standard.',
  citations: ['ISO 8596, for the geometry of the ring.'],
});
