export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F5F1E8',
  surface: '#FFFFFF',
  surfaceMuted: '#F0ECE2',
  /** Opaque fill of a control over the map, where glass is unavailable. */
  floating: '#FFFFFF',
  text: '#12233F',
  textSecondary: '#51657F',
  accent: '#0C6F9F',
  accentMuted: '#E2F1F9',
  onPrimary: '#FFFFFF',
  divider: '#12233F14',
  track: '#CFD5DE',
  danger: '#C62B2B',
  dangerMuted: '#FDEFEE',
  caution: '#8A5A00',
  cautionMuted: '#FBF0D5',
  success: '#1B7F45',
  successMuted: '#EDF8F1',
};

export type Colors = typeof LIGHT_COLORS;

const DARK_COLORS: Colors = {
  background: '#08142B',
  surface: '#10233F',
  surfaceMuted: '#1B3354',
  floating: '#0E1C34',
  text: '#F2F6FB',
  textSecondary: '#A3B4CA',
  accent: '#55B9EC',
  accentMuted: '#15385A',
  onPrimary: '#FFFFFF',
  divider: '#FFFFFF1C',
  track: '#34496A',
  danger: '#FF6B6B',
  dangerMuted: '#3A1D30',
  caution: '#FFCF5C',
  cautionMuted: '#37321F',
  success: '#4ADE80',
  successMuted: '#143A36',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const PRIMARY_GRADIENT = ['#1487BD', '#0B6190'] as const;

export const SPACING = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 20, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 16, card: 24, sheet: 30, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const SHADOW = {
  card: '0 6px 16px #12233F14',
  floating: '0 6px 20px #00000038',
  /** The edge of a map on a page, which can have the same colour. */
  inlineMap: '0 0 0 1px #8296B440',
} as const;

/** Width of a panel or sheet that is docked to the side. */
export const DOCK_WIDTH = 380;

export const SPRING = { dampingRatio: 1, duration: 250 } as const;

export const FONT_FAMILY = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 42, lineHeight: 48, letterSpacing: -1 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 23, lineHeight: 28, letterSpacing: -0.3 },
  value: { fontFamily: FONT_FAMILY.bold, fontSize: 19, lineHeight: 24 },
  bodyStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12.5, lineHeight: 17 },
  captionStrong: { fontFamily: FONT_FAMILY.bold, fontSize: 12.5, lineHeight: 17 },
  section: {
    fontFamily: FONT_FAMILY.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const;
