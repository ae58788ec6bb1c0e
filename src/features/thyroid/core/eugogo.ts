import type { DataTable } from '../../../types/result';
import type { SightThreat } from './sightThreat';

export type SoftTissueGrade = 'none' | 'mild' | 'moderate' | 'severe';
type GormanDiplopia = 'none' | 'intermittent' | 'inconstant' | 'constant';
export type EugogoSeverity =
  'mild' | 'borderline' | 'moderateToSevere' | 'sightThreatening';

interface EugogoFindings {
  lidRetractionMm: number;
  softTissue: SoftTissueGrade;
  /** The excess over normal for ethnicity and sex, not the exophthalmometer reading. */
  exophthalmosAboveNormalMm: number;
  diplopia: GormanDiplopia;
}

interface EugogoFeature {
  label: string;
  criterion: string;
  isPresent: (findings: EugogoFindings) => boolean;
}

const EUGOGO_FEATURES: readonly EugogoFeature[] = [
  {
    label: 'Lid retraction',
    criterion: '2 mm or more',
    isPresent: ({ lidRetractionMm }) => lidRetractionMm >= 2,
  },
  {
    label: 'Soft tissue',
    criterion: 'Moderate or severe',
    isPresent: ({ softTissue }) =>
      softTissue === 'moderate' || softTissue === 'severe',
  },
  {
    label: 'Exophthalmos',
    criterion: '3 mm or more above normal',
    isPresent: ({ exophthalmosAboveNormalMm }) =>
      exophthalmosAboveNormalMm >= 3,
  },
  {
    label: 'Diplopia',
    criterion: 'Inconstant or constant',
    isPresent: ({ diplopia }) =>
      diplopia === 'inconstant' || diplopia === 'constant',
  },
];

export function listEugogoFeatures(findings: EugogoFindings): EugogoFeature[] {
  return EUGOGO_FEATURES.filter(feature => feature.isPresent(findings));
}

export function classifyEugogoSeverity(
  sightThreat: SightThreat,
  features: readonly EugogoFeature[],
): EugogoSeverity {
  if (sightThreat !== 'none') {
    return 'sightThreatening';
  }
  if (features.length === 0) {
    return 'mild';
  }
  return features.length === 1 ? 'borderline' : 'moderateToSevere';
}

export function createEugogoTable(
  presentFeatures: readonly EugogoFeature[] = [],
): DataTable {
  return {
    title: 'Moderate-to-severe features',
    columns: ['Feature', 'Counts when'],
    rows: EUGOGO_FEATURES.map(({ label, criterion }) => [label, criterion]),
    highlightedRowIndexes: presentFeatures.map(feature =>
      EUGOGO_FEATURES.indexOf(feature),
    ),
    footnote:
      presentFeatures.length > 0
        ? 'A highlighted feature is present.'
        : undefined,
  };
}
