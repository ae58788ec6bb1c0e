import type { TextStyle, ViewStyle } from 'react-native';

export const colors = {
  page: '#FFFFFF',
  surface: '#FAF8F6',
  well: '#F6EEE8',
  tabBar: '#FCF6F2',
  border: '#EFE5DF',
  inputBorder: '#D4C5BC',
  text: '#1A1208',
  heading: '#4A3D38',
  secondary: '#6E6058',
  accent: '#7A6360',
  /** 3.6:1 on white: large text and decoration only. */
  accentSoft: '#9C8178',
  espressoLight: '#5A4232',
  espresso: '#3A2A20',
  night: '#17100C',
  gold: '#E3B778',
  goldDeep: '#A9761F',
  sheen: 'rgba(255, 226, 182, 0.10)',
  scrim: 'rgba(30, 18, 12, 0.52)',
  success: '#17714A',
  successSurface: '#E2F6ED',
  warning: '#8A5300',
  warningSurface: '#FEF2E4',
  error: '#B42318',
  errorDeep: '#7A1810',
  errorSurface: '#FEE4E2',
} as const;

/** `dark` is an espresso card or a camera view; `dim` is chrome beside a dark stimulus. */
export type Tone = 'light' | 'dark' | 'dim';

export interface ToneColors {
  text: string;
  heading: string;
  secondary: string;
  accent: string;
  onAccent: string;
  surface: string;
  well: string;
  border: string;
}

export const toneColors: Record<Tone, ToneColors> = {
  light: {
    text: colors.text,
    heading: colors.heading,
    secondary: colors.secondary,
    accent: colors.accent,
    onAccent: colors.page,
    surface: colors.page,
    well: colors.well,
    border: colors.border,
  },
  dark: {
    text: '#FFFFFF',
    heading: '#F6EEE8',
    secondary: '#E2D7CF',
    accent: colors.gold,
    onAccent: colors.text,
    surface: 'rgba(255, 255, 255, 0.07)',
    well: 'rgba(255, 255, 255, 0.12)',
    border: 'rgba(255, 255, 255, 0.14)',
  },
  dim: {
    text: '#A8A19B',
    heading: '#A8A19B',
    secondary: '#968F89',
    accent: '#A8957A',
    onAccent: '#000000',
    surface: '#121110',
    well: '#201E1C',
    border: '#2B2826',
  },
};

export const spacing = {
  xs: 4,
  sm: 8,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;

export const radii = { sm: 10, md: 16, lg: 22, xl: 30, round: 999 } as const;

export const fonts = {
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  semiBold: 'DMSans-SemiBold',
  bold: 'DMSans-Bold',
} as const;

export const textStyles = {
  headline: { fontFamily: fonts.bold, fontSize: 48, lineHeight: 56 },
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
  subtitle: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export const shadows = {
  small: { boxShadow: '0 2px 8px rgba(122, 80, 64, 0.16)' },
  card: { boxShadow: '0 8px 16px rgba(42, 22, 10, 0.16)' },
} as const satisfies Record<string, ViewStyle>;

export const TABLET_MIN_WIDTH = 600;
export const MIN_TOUCH_SIZE = 44;
/** Text in fixed-height bars grows to this multiple of its size; other text grows to 2. */
export const BAR_FONT_SCALE_LIMIT = 1.3;

export const maxWidths = {
  dialog: 480,
  form: 560,
  text: 720,
  grid: 1024,
} as const;
