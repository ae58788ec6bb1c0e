/** For pictures of the glasses and of what a patient reports. Stimuli use the calibrated colours. */
export const ILLUSTRATION_COLORS = {
  red: '#E8503F',
  green: '#35B37A',
  white: '#FFF6EC',
  screen: '#17100C',
  frame: '#3A2A20',
  glint: 'rgba(255, 255, 255, 0.55)',
} as const;
