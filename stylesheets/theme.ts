const lightColors = {
  bar: '#3fb9f2',
  onBar: '#06283a',
  page: '#ffffff',
  panel: '#eaf3f7',
  text: '#101b21',
  quiet: '#52626b',
  accent: '#0a72a8',
  onAccent: '#ffffff',
  hairline: '#c9d4da',
  outline: '#74858f',
  warning: '#8a5200',
  warningPanel: '#fff3dc',
  danger: '#b3261e',
  dangerPanel: '#fdecea',
  success: '#1b6e3c',
  pressed: 'rgba(6, 40, 58, 0.1)',
  backdrop: 'rgba(6, 20, 28, 0.55)',
};
export type Colors = typeof lightColors;

const darkColors: Colors = {
  bar: '#0b3a52',
  onBar: '#d9f1fd',
  page: '#090909',
  panel: '#17242b',
  text: '#f2f6f8',
  quiet: '#a3b3bc',
  accent: '#5cc6f7',
  onAccent: '#06283a',
  hairline: '#2b3940',
  outline: '#6f818b',
  warning: '#ffc766',
  warningPanel: '#33260a',
  danger: '#ff9d94',
  dangerPanel: '#3a1512',
  success: '#7ddba0',
  pressed: 'rgba(217, 241, 253, 0.14)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export interface Theme {
  dark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = {dark: false, colors: lightColors};
export const darkTheme: Theme = {dark: true, colors: darkColors};

/** Each weight is a family of its own, so no style sets `fontWeight`. */
export const fonts = {
  regular: 'Barlow-Regular',
  semibold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
};

export const typeScale = {
  title: {fontFamily: fonts.bold, fontSize: 26, lineHeight: 32},
  heading: {fontFamily: fonts.bold, fontSize: 20, lineHeight: 26},
  figure: {fontFamily: fonts.bold, fontSize: 22, lineHeight: 28},
  rowTitle: {fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22},
  strong: {fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  label: {fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20},
  detail: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16},
};

export const space = {xs: 4, sm: 8, md: 12, edge: 16, lg: 24, xl: 32};

export const sizes = {touch: 48, radius: 6, column: 720, header: 56};

/** Centres content on tablets. */
export const column = {
  width: '100%',
  maxWidth: sizes.column,
  alignSelf: 'center',
} as const;
