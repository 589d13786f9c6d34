// Colors by role, type styles and shadows for the light and dark color schemes.

export const FONTS = {
  regular: 'Alexandria_400Regular',
  semiBold: 'Alexandria_600SemiBold',
  bold: 'Alexandria_700Bold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 23, lineHeight: 30 },
  headline: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 26 },
  title: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  value: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
  chip: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 17 },
  tile: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 15 },
  section: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};

/** Upper bounds of the system font scale: for toolbars, and for content that scrolls or wraps. */
export const MAX_FONT_SCALE = { compact: 1.25, regular: 1.8 };

export const GUTTER = 16;
export const HEADER_HEIGHT = 56;
export const MIN_TOUCH_SIZE = 44;
/** Centers controls and limits their width on a tablet. */
export const CONTENT_COLUMN = { alignSelf: 'center', width: '100%', maxWidth: 560 };
export const CHECKER_CELL_SIZE = 10;
export const PRESSED_OPACITY = 0.85;
export const DISABLED_OPACITY = 0.4;
export const TRANSITION_DURATION_MS = 220;

/** Colors that are drawn on or as part of a photo, and so do not depend on the color scheme. */
export const PHOTO_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  outline: 'rgba(0, 0, 0, 0.45)',
  overlay: 'rgba(20, 20, 22, 0.78)',
  alert: '#B3262A',
};

export const LIGHT_THEME = {
  isDark: false,
  colors: {
    page: '#FFFFFF',
    panel: '#F4F4F4',
    raised: '#FFFFFF',
    canvas: '#F4F4F4',
    text: '#1E1E1E',
    secondaryText: '#565656',
    line: '#E0E0E0',
    strongLine: '#D0D0D0',
    accent: '#F2C31B',
    onAccent: '#1E1E1E',
    accentWash: '#FFF4C2',
    accentLettering: '#7A5B00',
    danger: '#C62F32',
    onDanger: '#FFFFFF',
    scrim: 'rgba(20, 20, 22, 0.55)',
  },
  checkerColors: ['#FFFFFF', '#DEDEDE'],
  shadows: {
    card: '0 6px 18px rgba(20, 20, 32, 0.06)',
    floating: '0 8px 30px rgba(20, 20, 32, 0.16)',
    dock: '0 -6px 20px rgba(20, 20, 32, 0.07)',
    glow: '0 6px 16px rgba(242, 195, 27, 0.35)',
  },
};

export const DARK_THEME = {
  isDark: true,
  colors: {
    page: '#0A0A0A',
    panel: '#202020',
    raised: '#2B2B2B',
    canvas: '#0A0A0A',
    text: '#FFFFFF',
    secondaryText: '#C8C8C8',
    line: '#3C3C3C',
    strongLine: '#4E4E4E',
    accent: '#F2C31B',
    onAccent: '#0A0A0A',
    accentWash: '#3A2E0A',
    accentLettering: '#F2C31B',
    danger: '#FF6B6D',
    onDanger: '#0A0A0A',
    scrim: 'rgba(0, 0, 0, 0.66)',
  },
  checkerColors: ['#4E4E4E', '#3C3C3C'],
  shadows: {
    card: '0 6px 18px rgba(0, 0, 0, 0.4)',
    floating: '0 8px 30px rgba(0, 0, 0, 0.55)',
    dock: '0 -6px 20px rgba(0, 0, 0, 0.3)',
    glow: '0 6px 16px rgba(242, 195, 27, 0.16)',
  },
};
