import { createContext, useContext } from 'react';

import { toneColors, type Tone, type ToneColors } from '../../theme';

/** Tells text, icons and buttons which kind of surface they are on. */
export const ToneContext = createContext<Tone>('light');

export function useToneColors(): ToneColors {
  return toneColors[useContext(ToneContext)];
}
