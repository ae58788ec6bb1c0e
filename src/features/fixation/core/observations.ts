import { EYE_LABELS } from '../../../core/eye';
import { formatCount } from '../../../core/formatNumber';
import type { TestedEye } from '../../../types/records';
import type { ResultSummary } from '../../../types/result';

export interface ObservationItem {
  label: string;
  choices: readonly string[];
}

interface RecordedItem {
  label: string;
  choice: string;
}

/** What the clinician records about a patient's response to a moving stimulus. */
export interface ObservationForm {
  title: string;
  items: readonly ObservationItem[];
  notes: readonly string[];
  /** `recorded` has at least one entry. */
  formatHeadline: (recorded: readonly RecordedItem[]) => string;
}

/** Item label to choice. An item that was not tested is absent. */
export type Observations = Readonly<Record<string, string | undefined>>;

export const OKN_FORM: ObservationForm = {
  title: 'Optokinetic response',
  items: [
    'Stripes to patient’s left',
    'Stripes to patient’s right',
    'Stripes up',
    'Stripes down',
  ].map(label => ({ label, choices: ['Present', 'Reduced', 'Absent'] })),
  notes: [
    'A screen fills little of the visual field, so an absent response does not show that vision is absent.',
  ],
  formatHeadline(recorded) {
    const [choice, otherChoice] = new Set(recorded.map(item => item.choice));
    return otherChoice
      ? 'Varies with direction'
      : `${choice} in ${formatCount(recorded.length, 'direction')}`;
  },
};

export const FIXATION_FORM: ObservationForm = {
  title: 'Fixing and following',
  items: [
    { label: 'Fixation', choices: ['Steady', 'Unsteady', 'Absent'] },
    { label: 'Following', choices: ['Smooth', 'Jerky', 'Absent'] },
  ],
  notes: [],
  formatHeadline: recorded =>
    recorded
      .map(({ label, choice }) => `${choice} ${label.toLowerCase()}`)
      .join(' · '),
};

/** Returns null until an item is recorded. */
export function summarizeObservations(
  { title, items, notes, formatHeadline }: ObservationForm,
  observations: Observations,
  eye: TestedEye,
): ResultSummary | null {
  const recorded = items.flatMap(({ label }) => {
    const choice = observations[label];
    return choice ? [{ label, choice }] : [];
  });
  if (recorded.length === 0) {
    return null;
  }
  return {
    title: `${title} · ${EYE_LABELS[eye]}`,
    value: formatHeadline(recorded),
    readings: items.map(({ label }) => ({
      label,
      value: observations[label] ?? 'Not tested',
    })),
    notes,
  };
}
