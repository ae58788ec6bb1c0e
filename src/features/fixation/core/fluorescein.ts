export type BlueLight = 'cobalt' | 'pure';

export const BLUE_LIGHT_COLORS: Record<BlueLight, string> = {
  cobalt: '#0047AB',
  pure: '#0000FF',
};
