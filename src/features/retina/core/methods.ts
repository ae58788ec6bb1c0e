import type { DataTable, MethodSource } from '../../../types/result';
import { AMD_LEVELS } from './amd';
import { RETINOPATHY_LEVELS } from './diabeticRetinopathy';

function createLevelTable(
  title: string,
  levels: Record<string, { name: string; findings: string }>,
): DataTable {
  return {
    title,
    columns: ['Level', 'Findings'],
    rows: Object.values(levels).map(({ name, findings }) => [name, findings]),
  };
}

export const RETINOPATHY_TABLE: DataTable = {
  ...createLevelTable('International scale', RETINOPATHY_LEVELS),
  footnote: 'IRMA: intraretinal microvascular abnormalities.',
};

export const DIABETIC_RETINOPATHY_METHOD: MethodSource = {
  name: 'International Clinical Diabetic Retinopathy scale',
  verification: 'crossChecked',
  paragraphs: [
    'Each eye takes the most severe level that applies. Macular oedema is graded separately.',
  ],
  tables: [RETINOPATHY_TABLE],
  citations: ['Wilkinson CP et al. Ophthalmology 2003;110:1677-1682.'],
};

export const AMD_TABLE = createLevelTable('Beckman classification', AMD_LEVELS);

export const AMD_SCOPE =
  'For people over 55, and lesions within 2 disc diameters of the fovea.';

export const AMD_METHOD: MethodSource = {
  name: 'Beckman classification',
  verification: 'unchecked',
  paragraphs: [
    `${AMD_SCOPE} The most severe level applies.`,
    'Atrophy that spares the centre is late disease here, and intermediate in AREDS.',
    'The definition of intermediate AMD has not been compared in full with the source.',
  ],
  tables: [AMD_TABLE],
  appRules: [
    'Drusen are chosen by class, because sources differ on the class of exactly 63 and 125 µm.',
    'A pigmentary abnormality without medium or large drusen is reported as not classified.',
  ],
  citations: ['Ferris FL et al. Ophthalmology 2013;120:844-851.'],
};
