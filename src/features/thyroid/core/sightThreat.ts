export const SIGHT_THREAT_LABELS = {
  none: 'Neither',
  opticNeuropathy: 'Optic neuropathy',
  cornealBreakdown: 'Corneal breakdown',
  both: 'Both',
} as const;

export type SightThreat = keyof typeof SIGHT_THREAT_LABELS;

export function hasOpticNeuropathy(sightThreat: SightThreat): boolean {
  return sightThreat === 'opticNeuropathy' || sightThreat === 'both';
}

export function getSightThreatAlert(
  sightThreat: SightThreat,
): string | undefined {
  if (sightThreat === 'none') {
    return undefined;
  }
  const finding =
    sightThreat === 'both'
      ? 'optic neuropathy with corneal breakdown'
      : SIGHT_THREAT_LABELS[sightThreat].toLowerCase();
  return `Sight-threatening: ${finding} needs immediate referral, whatever the score.`;
}
