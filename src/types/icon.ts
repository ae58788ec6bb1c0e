import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';

/** SVG path data on a 24 × 24 grid, drawn in the icon's colour. */
export interface IconDrawing {
  strokePath?: string;
  /** Filled with the even-odd rule. */
  fillPath?: string;
}

export type IconSource = IoniconsIconName | IconDrawing;
