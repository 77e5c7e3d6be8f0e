/** Colours of surfaces that look the same in light and dark mode: headers, banners and video. */
const fixedColors = {
  primary: '#D71113',
  gold: '#F5B83D',
  onGold: '#16161A',
  passBanner: '#15803D',
  videoBackdrop: '#1B1B20',
  onDark: '#FFFFFF',
  onDarkSecondary: 'rgba(255, 255, 255, 0.88)',
  onDarkOutline: 'rgba(255, 255, 255, 0.6)',
  onDarkTrack: 'rgba(255, 255, 255, 0.22)',
  onDarkFill: 'rgba(255, 255, 255, 0.14)',
  onDarkHalo: 'rgba(255, 255, 255, 0.07)',
  passOnDark: '#34D399',
  failOnDark: '#FF6B6D',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export const lightColors = {
  ...fixedColors,
  primaryText: '#D71113',
  header: '#A21D22',
  canvas: '#FAFAFC',
  card: '#FFFFFF',
  fill: '#F0F0F3',
  onFill: '#4A4A50',
  text: '#16161A',
  textSecondary: '#6F6F6F',
  divider: '#ECECEF',
  border: '#CACCCD',
  floatingBorder: '#ECECEF',
  pass: '#15803D',
  passFill: '#EAF8EE',
  fail: '#B80E10',
  failFill: '#FCEBEB',
  failBanner: '#16161A',
  goldText: '#7A4B00',
  goldFill: '#FEF3D7',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  primaryText: '#FF6B6D',
  header: '#7D161A',
  canvas: '#0E0E11',
  card: '#212225',
  fill: '#2E3135',
  onFill: '#D5D7DB',
  text: '#FFFFFF',
  textSecondary: '#B0B4BA',
  divider: '#2E3135',
  border: '#4A4A50',
  // A shadow does not show on dark cards, so the border lifts the tab bar off them.
  floatingBorder: '#5A5B62',
  pass: '#34D399',
  passFill: '#12372A',
  fail: '#FF6B6D',
  failFill: '#3B1719',
  failBanner: '#2A2B30',
  goldText: '#F5B83D',
  goldFill: '#3A2E12',
};
