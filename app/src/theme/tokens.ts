/** Colours that reach a contrast of 4.5 as text, on a card and on their own tint. */
export type Tone = 'action' | 'good' | 'bad' | 'amber' | 'info' | 'muted';

const light = {
  background: '#FFFFFF',
  card: '#FFFFFF',
  outline: '#E0E0E0',
  text: '#1A1A1A',
  muted: '#5F6368',
  action: '#B8480A',
  onAction: '#FFFFFF',
  /** For charts and progress. Its contrast is too low for text. */
  brand: '#F07A28',
  good: '#0A7550',
  bad: '#C22B2B',
  amber: '#8F5A00',
  info: '#1D5FD1',
  backdrop: '#00000073',
  shadow: '#00000012',
  /** From the newest ageing bucket to the oldest. */
  ageing: ['#FDC477', '#F5953F', '#DD5F18', '#B3262C'],
};

export type Palette = typeof light;

const dark: Palette = {
  background: '#1E1F22',
  card: '#2B2D31',
  outline: '#3F4147',
  text: '#F2F3F5',
  muted: '#B5BAC1',
  action: '#FF9A52',
  onAction: '#1E1F22',
  brand: '#F07A28',
  good: '#4CD08D',
  bad: '#FF8F8F',
  amber: '#F5BE4F',
  info: '#8FB4FF',
  backdrop: '#000000A6',
  shadow: '#00000040',
  ageing: ['#FDC477', '#F5953F', '#E2641C', '#D63A41'],
};

export const PALETTES = { light, dark };

/** Returns a #RRGGBB `color` at 10% opacity. */
export function getTint(color: string): string {
  return `${color}1A`;
}

export const FONTS = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  extraBold: 'Inter_800ExtraBold',
};

/** Line heights are left to the platform: a fixed one clips Devanagari and Arabic. */
export const TYPOGRAPHY = {
  hero: { fontFamily: FONTS.extraBold, fontSize: 32, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.extraBold, fontSize: 24, letterSpacing: -0.5 },
  total: { fontFamily: FONTS.extraBold, fontSize: 20, letterSpacing: -0.4 },
  header: { fontFamily: FONTS.extraBold, fontSize: 17, letterSpacing: -0.2 },
  amount: { fontFamily: FONTS.extraBold, fontSize: 15, letterSpacing: -0.2 },
  row: { fontFamily: FONTS.semiBold, fontSize: 15, letterSpacing: -0.1 },
  body: { fontFamily: FONTS.regular, fontSize: 15, letterSpacing: 0 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, letterSpacing: 0 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, letterSpacing: 0 },
  detail: { fontFamily: FONTS.regular, fontSize: 12, letterSpacing: 0 },
};

export const RADII = {
  chip: 10,
  avatar: 12,
  control: 14,
  card: 16,
  dialog: 20,
  hero: 22,
  sheet: 24,
  pill: 999,
};
export const SPACING = { screen: 16, gap: 12, card: 14 };
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 680;
export const MAX_FONT_SCALE = 2;
export const WATERMARK_OPACITY = 0.1;
