import type { Field } from '../../../components/calculator/field';
import {
  createCheckboxField,
  createChoiceField,
} from '../../../components/calculator/fields';
import { addUrgentBanner } from '../../../components/calculator/urgentField';
import { listOptions } from '../../../components/ui/option';
import {
  getSightThreatAlert,
  SIGHT_THREAT_LABELS,
  type SightThreat,
} from '../core/sightThreat';

/** Required, so that an untouched checklist gives no score. */
export const SIGHT_THREAT_FIELD: Field<SightThreat> = createChoiceField({
  label: 'Optic neuropathy or corneal breakdown?',
  appearance: 'cards',
  columnCount: 2,
  options: listOptions(SIGHT_THREAT_LABELS),
});

/** For a form that continues after this question. */
export const SIGHT_THREAT_BANNER_FIELD = addUrgentBanner(
  SIGHT_THREAT_FIELD,
  getSightThreatAlert,
);

/** One checkbox for each of `labels`, under one heading. */
export function createSignFields<Name extends string>(
  sectionTitle: string,
  labels: Record<Name, string>,
): Record<Name, Field<boolean>> {
  const entries = listOptions(labels).map(({ value, label }, index) => [
    value,
    createCheckboxField({
      label,
      sectionTitle: index === 0 ? sectionTitle : undefined,
    }),
  ]);
  return Object.fromEntries(entries);
}
