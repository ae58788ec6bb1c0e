import { makeOptional } from '../../../components/calculator/field';
import { createChoiceField } from '../../../components/calculator/fields';
import { EYE_LABELS, EYE_OPTIONS } from '../../../core/eye';
import type { Eye } from '../../../types/records';

/** A pressure converts the same for either eye, so the eye only labels the result. */
export const OPTIONAL_EYE_FIELD = makeOptional(
  createChoiceField({ label: 'Eye', hint: 'Optional', options: EYE_OPTIONS }),
);

export function appendEye(title: string, eye: Eye | undefined): string {
  return eye ? `${title} · ${EYE_LABELS[eye]}` : title;
}
