export const CALIBRATION_STEPS = [
  {
    id: 'red',
    title: 'Look through the green lens',
    instruction:
      'Cover the red lens. Raise the hue until the cross fades into its background. If it still shows, lower the brightness.',
  },
  {
    id: 'green',
    title: 'Look through the red lens',
    instruction:
      'Cover the green lens. Raise the hue until the ring fades into its background. If it still shows, lower the brightness.',
  },
  {
    id: 'check',
    title: 'Check each lens in turn',
    instruction:
      'The red lens should show only the cross, and the green lens only the ring.',
  },
  {
    id: 'details',
    title: 'Name this pair',
    instruction:
      'Every result follows the eye behind the red lens, so check how the glasses sit on the face.',
  },
] as const;
