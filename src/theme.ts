// The design tokens. Every text colour has a contrast of at least 4.5:1 on each of the three surfaces.

const DARK_PALETTE = {
  background: '#0d0d0d',
  surface: '#171717',
  surfaceRaised: '#212121',
  border: '#262626',
  textPrimary: '#e5e5e5',
  textSecondary: '#a3a3a3',
  textTertiary: '#8c8c8c',
  accentFill: '#f59e0b',
  accentText: '#f59e0b',
  textOnAccent: '#171717',
  success: '#4ade80',
  error: '#f87171',
  warning: '#fbbf24',
  info: '#60a5fa',
  selection: '#f59e0b4d',
  scrim: '#00000099',

  keyword: '#c084fc',
  function: '#60a5fa',
  string: '#86efac',
  number: '#fcd34d',
  comment: '#8e8e98',
  type: '#34d399',
  operator: '#a1a1aa',
  variable: '#fb923c',
};

export type ColorToken = keyof typeof DARK_PALETTE;

const LIGHT_PALETTE: Record<ColorToken, string> = {
  background: '#ffffff',
  surface: '#f5f5f5',
  surfaceRaised: '#ebebeb',
  border: '#e5e5e5',
  textPrimary: '#171717',
  textSecondary: '#525252',
  textTertiary: '#666666',
  accentFill: '#d97706',
  accentText: '#a84b08',
  textOnAccent: '#171717',
  success: '#137337',
  error: '#b91c1c',
  warning: '#854d0e',
  info: '#1d4ed8',
  selection: '#d9770640',
  scrim: '#00000066',

  keyword: '#7c3aed',
  function: '#1d4ed8',
  string: '#137337',
  number: '#92400e',
  comment: '#5f6673',
  type: '#0f766e',
  operator: '#374151',
  variable: '#a84b08',
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorToken, string>;
}

export const THEMES: Record<'dark' | 'light', Theme> = {
  dark: { isDark: true, colors: DARK_PALETTE },
  light: { isDark: false, colors: LIGHT_PALETTE },
};

/** Returns a translucent `token`, for the background behind text or an icon of that colour. */
export function getTint({ colors, isDark }: Theme, token: ColorToken): string {
  return colors[token] + (isDark ? '1f' : '14');
}

/** On Android each weight is a font family of its own. */
export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  mono: 'JetBrainsMono_400Regular',
} as const;

/** The advance width of JetBrains Mono, as a fraction of the font size. */
export const MONO_CHARACTER_WIDTH = 0.6;
export const CODE_LINE_HEIGHT = 1.6;

/** How far the system's text size enlarges text. A bar cannot scroll or wrap, and takes its room from the content. */
export const MAX_FONT_SCALES = { content: 2, header: 1.5, bar: 1.3 } as const;

export const RADIUS = 6;
export const SCREEN_PADDING = 16;
export const MIN_TOUCH_SIZE = 44;
/** A single column of rows or prose stops growing at this width, which fills the detail pane of an 11-inch tablet. */
export const MAX_CONTENT_WIDTH = 840;

export const BREAKPOINTS = { numberedTabs: 375, tablet: 768, permanentFileTree: 1024 } as const;
