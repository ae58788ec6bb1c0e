import type { TestedEye } from '../types/records';
import { EYE_LABELS } from './eye';

/** "Lens power · Right eye", or `title` alone when no eye is chosen. */
export function formatResultTitle(title: string, eye?: TestedEye): string {
  return eye ? `${title} · ${EYE_LABELS[eye]}` : title;
}
