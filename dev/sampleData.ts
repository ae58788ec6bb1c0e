import type { Services } from '../src/services/Services';
import type {
  GlassesProfile,
  NewSavedResult,
  Subspecialty,
} from '../src/types/records';

const SETUP_TIMESTAMP = '2027-01-04T09:00:00.000Z';

export const SAMPLE_GLASSES: GlassesProfile = {
  id: 'sample-glasses',
  name: 'Clinic glasses',
  redHex: '#FF0000',
  greenHex: '#00C878',
  backgroundHex: '#000000',
  redLensEye: 'right',
  isDefault: true,
};

export interface SetupOptions {
  subspecialty?: Subspecialty;
  /** The card calibration; null is a skipped one. Defaults to the reported density. */
  pxPerMm?: number | null;
  hasGlasses?: boolean;
}

/** Completes first run through the app's own interfaces. */
export async function seedSetup(
  { repository, preferences, display }: Services,
  { subspecialty = 'general', pxPerMm, hasGlasses = true }: SetupOptions = {},
): Promise<void> {
  const { reportedPxPerMm, ...screen } = display.getScreenInfo();
  await repository.open();
  await preferences.write(
    'disclaimerAcceptedAt',
    JSON.stringify(SETUP_TIMESTAMP),
  );
  await repository.saveProfile({
    id: 'sample-profile',
    displayName: null,
    profession: 'ophthalmologist',
    subspecialty,
    disclaimerAcceptedAt: SETUP_TIMESTAMP,
  });
  await repository.saveCalibration({
    ...screen,
    id: 'sample-calibration',
    pxPerMm: pxPerMm ?? reportedPxPerMm ?? 18,
    method: pxPerMm === null ? 'system' : 'card',
    updatedAt: SETUP_TIMESTAMP,
  });
  if (hasGlasses) {
    await repository.saveGlassesProfile(SAMPLE_GLASSES);
  }
}

/** A saved SRK result; a higher `index` is older. */
export function createSampleResult(
  index: number,
  overrides: Partial<NewSavedResult> = {},
): NewSavedResult {
  return {
    id: `sample-result-${index}`,
    toolId: 'srk',
    label: `Morning list, case ${index + 1}`,
    createdAt: new Date(
      Date.parse(SETUP_TIMESTAMP) - index * 3_600_000,
    ).toISOString(),
    imageUris: [],
    content: {
      inputs: [
        { label: 'Eye', value: 'Right eye' },
        { label: 'Axial length', value: '23.5 mm' },
        { label: 'Mean K', value: '44 D' },
        { label: 'A-constant', value: '118.4' },
      ],
      outputs: {
        title: 'Lens power · Right eye',
        value: '20.05',
        unit: 'D',
        readings: [{ label: 'Target', value: 'Emmetropia' }],
      },
      method: {
        name: 'Sanders, Retzlaff and Kraff',
        verification: 'crossChecked',
        paragraphs: [],
        formulas: ['P = A − 2.5 L − 0.9 K'],
        citations: [],
      },
    },
    ...overrides,
  };
}
