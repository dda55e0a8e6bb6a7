const INK = '#1A1A1A';

/** Colors that are the same in both schemes. */
const fixedColors = {
  ink: INK,
  paper: '#FFFFFF',
  primary: '#5C94FC',
  onPrimary: INK,
  controlEdge: '#3A6BC8',
  successFill: '#2FB863',
  warningFill: '#FFC53D',
  dangerFill: '#E85D4C',
  accentGreen: '#8AFFA8',
  accentYellow: '#FFD25E',
  accentPink: '#FFC9C2',
  accentBlue: '#CFE0FF',
  record: '#FF7A6B',
  transparent: 'transparent',
};

const lightColors = {
  ...fixedColors,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  panel: '#F0F6FF',
  selected: '#CFE0FF',
  text: INK,
  textSecondary: '#5A6270',
  outline: INK,
  primaryEdge: INK,
  divider: '#E3EAF6',
  gridLine: '#B5CCFA',
  link: '#23509F',
  info: '#23509F',
  infoBackground: '#E6F0FF',
  success: '#17693A',
  successBackground: '#DEFBE7',
  warning: '#7A5200',
  warningBackground: '#FFF3D1',
  danger: '#B5301F',
  dangerBackground: '#FDEBE9',
  inverseSurface: INK,
  inverseText: '#FFFFFF',
  scrim: 'rgba(11, 20, 48, 0.42)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  ...fixedColors,
  background: '#0B1430',
  surface: '#16213F',
  panel: '#1C2A50',
  selected: '#2B4380',
  text: '#F2F6FF',
  textSecondary: '#A9B6D3',
  outline: '#7F93C4',
  primaryEdge: '#3A6BC8',
  divider: '#26345C',
  gridLine: '#3D5696',
  link: '#9DBFFF',
  info: '#9DBFFF',
  infoBackground: '#223568',
  success: '#8AFFA8',
  successBackground: '#123524',
  warning: '#FFD25E',
  warningBackground: '#3A2E0C',
  danger: '#FF9C8F',
  dangerBackground: '#43191A',
  inverseSurface: '#F2F6FF',
  inverseText: INK,
  scrim: 'rgba(0, 0, 0, 0.62)',
};

export const palettes: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** For content on a primary-colored surface, where only ink has enough contrast. */
export const onPrimaryPalette: Colors = { ...lightColors, textSecondary: INK, link: INK };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { badge: 8, control: 14, sheet: 26, pill: 999 } as const;
export const edgeHeights = { row: 4, button: 5 } as const;
export const durations = { fast: 140, normal: 240, slow: 420 } as const;

export const OUTLINE_WIDTH = 2;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 620;
/** Text follows the system's size up to this factor. */
export const MAX_FONT_SCALE = 2;
export const DISABLED_OPACITY = 0.45;

/** PostScript names, by which iOS finds the files of embedded-fonts.json. */
export const fonts = {
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
  black: 'NotoSans-Black',
  chinese: 'NotoSansSC-Medium',
} as const;

/** A glyph that falls back from a bundled font loses its weight, so these replace the font. */
export const systemFonts = {
  [fonts.medium]: { fontFamily: 'System', fontWeight: '500' },
  [fonts.bold]: { fontFamily: 'System', fontWeight: '700' },
  [fonts.black]: { fontFamily: 'System', fontWeight: '800' },
} as const;

export const typography = {
  display: { fontFamily: fonts.black, fontSize: 42, lineHeight: 54 },
  title: { fontFamily: fonts.black, fontSize: 28, lineHeight: 38 },
  heading: { fontFamily: fonts.black, fontSize: 21, lineHeight: 29 },
  prompt: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 29 },
  button: { fontFamily: fonts.black, fontSize: 17, lineHeight: 23 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.black, fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: fonts.black,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const toneColorNames = {
  neutral: { text: 'textSecondary', background: 'panel', fill: 'textSecondary' },
  info: { text: 'info', background: 'infoBackground', fill: 'primary' },
  success: { text: 'success', background: 'successBackground', fill: 'successFill' },
  warning: { text: 'warning', background: 'warningBackground', fill: 'warningFill' },
  danger: { text: 'danger', background: 'dangerBackground', fill: 'dangerFill' },
} as const satisfies Record<Tone, Record<string, ColorName>>;

export function getToneColors(colors: Colors, tone: Tone) {
  const { text, background, fill } = toneColorNames[tone];
  return { text: colors[text], background: colors[background], fill: colors[fill] };
}

/** Maps a score from 0 to 100 to the tone that presents it. */
export function getScoreTone(score: number): 'success' | 'warning' | 'danger' {
  if (score >= 80) return 'success';
  return score >= 60 ? 'warning' : 'danger';
}
