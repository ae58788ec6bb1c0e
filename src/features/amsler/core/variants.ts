export const VARIANT_IDS = ['standard', 'inverted', 'diagonal', 'red'] as const;

export type VariantId = (typeof VARIANT_IDS)[number];

export interface GridVariant {
  label: string;
  description: string;
  lineColor: string;
  backgroundColor: string;
  isDark: boolean;
  hasDiagonals: boolean;
}

const ON_WHITE = {
  backgroundColor: '#FFFFFF',
  lineColor: '#000000',
  isDark: false,
  hasDiagonals: false,
};
const ON_BLACK = {
  backgroundColor: '#000000',
  lineColor: '#FFFFFF',
  isDark: true,
  hasDiagonals: false,
};

export const GRID_VARIANTS: Record<VariantId, GridVariant> = {
  standard: { ...ON_WHITE, label: 'Standard', description: 'Black on white' },
  inverted: { ...ON_BLACK, label: 'Inverted', description: 'White on black' },
  diagonal: {
    ...ON_BLACK,
    label: 'Diagonal',
    description: 'Guides fixation',
    hasDiagonals: true,
  },
  red: {
    ...ON_BLACK,
    label: 'Red',
    description: 'Red on black',
    lineColor: '#FF0000',
  },
};
