import { palette } from './palette';

/** A fill and the colour of the text on it. */
export interface ColorPair {
  fill: string;
  text: string;
}

export interface Theme {
  background: string;
  card: string;
  control: string;
  text: string;
  secondaryText: string;
  /** Passage text outside the focus. It is the faintest that is still readable on the background. */
  dimmedText: string;
  accentText: string;
  dangerText: string;
  /** The boundary of an unselected control. */
  outline: string;
  primary: ColorPair;
  neutral: ColorPair;
  inverse: ColorPair;
  spoken: ColorPair;
  correct: ColorPair;
  missed: ColorPair;
  tabBar: ColorPair;
  /** The fills for 0, 1, 2 and 3 or more sessions. */
  heatmap: readonly [string, string, string, string];
}

/** What a component is drawn on: the page, a panel or sheet, or the brand colour. */
export type SurfaceKind = 'page' | 'panel' | 'brand';

const DARK: Theme = {
  background: palette.gray900,
  card: palette.gray800,
  control: palette.gray700,
  text: palette.white,
  secondaryText: palette.gray300,
  dimmedText: palette.gray400,
  accentText: palette.blue200,
  dangerText: palette.red300,
  outline: palette.gray500,
  primary: { fill: palette.blue300, text: palette.blue900 },
  neutral: { fill: palette.gray700, text: palette.white },
  inverse: { fill: palette.white, text: palette.gray900 },
  spoken: { fill: palette.amber400, text: palette.amber900 },
  correct: { fill: palette.green900, text: palette.green300 },
  missed: { fill: palette.red900, text: palette.red300 },
  tabBar: { fill: palette.gray750, text: palette.gray300 },
  heatmap: [palette.gray700, palette.blue700, palette.blue500, palette.blue300],
};

const LIGHT: Theme = {
  ...DARK,
  background: palette.white,
  card: palette.gray50,
  control: palette.gray100,
  text: palette.gray900,
  secondaryText: palette.gray600,
  dimmedText: palette.gray550,
  accentText: palette.blue600,
  dangerText: palette.red700,
  neutral: { fill: palette.gray100, text: palette.gray900 },
  inverse: { fill: palette.gray900, text: palette.white },
  correct: { fill: palette.green50, text: palette.green700 },
  missed: { fill: palette.red50, text: palette.red700 },
  tabBar: { fill: palette.gray850, text: palette.gray300 },
  heatmap: [palette.gray100, palette.blue100, palette.blue300, palette.blue600],
};

const BRAND: Theme = {
  ...LIGHT,
  background: palette.blue300,
  card: palette.blue200,
  control: palette.blue400,
  text: palette.blue900,
  secondaryText: palette.blue800,
  dimmedText: palette.blue800,
  accentText: palette.blue900,
  dangerText: palette.blue900,
  primary: { fill: palette.blue900, text: palette.white },
  neutral: { fill: palette.blue400, text: palette.blue900 },
};

export const THEMES: Record<'dark' | 'light', Record<SurfaceKind, Theme>> = {
  dark: {
    page: DARK,
    panel: { ...DARK, background: palette.gray800, card: palette.gray750 },
    brand: BRAND,
  },
  light: { page: LIGHT, panel: LIGHT, brand: BRAND },
};

/** The fills of icon tiles and covers, which are the same in both schemes. */
export const CATEGORY_COLORS = {
  yellow: palette.amber100,
  green: palette.green100,
  blue: palette.blue100,
  red: palette.red100,
  violet: palette.violet100,
} as const;
export type CategoryColor = keyof typeof CATEGORY_COLORS;

/** Roles that do not depend on the scheme, including the marks on a photographed page. */
export const FIXED_COLORS = {
  categoryIcon: palette.blue900,
  coverHighlight: palette.translucentWhite,
  backdrop: palette.translucentBlack,
  shadow: palette.translucentShadow,
  switchThumb: palette.white,
  streak: palette.orange400,
  photoIcon: palette.white,
  photoOutline: palette.translucentBlue,
  photoSelection: palette.blue600,
  photoCorrect: palette.translucentGreen,
  photoSpoken: palette.translucentAmber,
} as const;
