const warmLight = {
  isDark: false,
  isPremium: false,
  pageTop: '#FBF5EA',
  pageBottom: '#F4E9D6',
  surface: '#FFFDF8',
  ink: '#2B2620',
  muted: '#665B4D',
  line: '#D9CDB8',
  frame: '#4A4238',
  accent: '#3F5A85',
  entry: '#0B52A8',
  note: '#44597E',
  selected: '#BFDDF0',
  peer: '#EFE5D0',
  sameDigit: '#FBDF9A',
  guide: '#D9ECD1',
  wrong: '#A82019',
  streak: '#A84B06',
  done: '#2B6B44',
  violet: '#7A4A8C',
  onFill: '#FFFFFF',
  shadow: '#2B26201A',
  scrim: '#2B262080',
};

const calmDark = {
  isDark: true,
  isPremium: false,
  pageTop: '#14181F',
  pageBottom: '#14181F',
  surface: '#1F252E',
  ink: '#ECEFF4',
  muted: '#A5AEBB',
  line: '#3A4350',
  frame: '#8A95A5',
  accent: '#9DBBEA',
  entry: '#8FC7FF',
  note: '#B9C9E6',
  selected: '#2C4A73',
  peer: '#2C3542',
  sameDigit: '#4D4322',
  guide: '#24402F',
  wrong: '#FFB4AB',
  streak: '#FFB067',
  done: '#7FCB9B',
  violet: '#CDA8E0',
  onFill: '#14181F',
  shadow: '#00000040',
  scrim: '#000000A6',
};

const paper = {
  ...warmLight,
  pageTop: '#FFFFFF',
  pageBottom: '#F1F1EE',
  surface: '#FFFFFF',
  ink: '#000000',
  muted: '#363636',
  line: '#767676',
  frame: '#000000',
  accent: '#111111',
  entry: '#0033A0',
  note: '#1F1F1F',
  selected: '#B5D8FF',
  peer: '#E6E6E3',
  sameDigit: '#FFE066',
  guide: '#CBEDCB',
  wrong: '#9B0000',
  streak: '#8A3A00',
  done: '#0B5528',
  violet: '#5B2573',
  scrim: '#00000099',
};

const meadow = {
  ...warmLight,
  isPremium: true,
  pageTop: '#F0F6EC',
  pageBottom: '#E1EDDC',
  surface: '#FBFEF9',
  ink: '#1C2A20',
  muted: '#4B5D4F',
  line: '#BCCFB8',
  frame: '#33473A',
  accent: '#1E6259',
  entry: '#095A5F',
  note: '#35594F',
  selected: '#B5E3DA',
  peer: '#E2EDDB',
  sameDigit: '#F6E59B',
  guide: '#E9DFF4',
  streak: '#9E4505',
  shadow: '#1C2A201A',
  scrim: '#1C2A2080',
};

const twilight = {
  ...calmDark,
  isPremium: true,
  pageTop: '#1E1530',
  pageBottom: '#150F22',
  surface: '#291F3D',
  ink: '#F3EEFA',
  muted: '#B9ADCE',
  line: '#473A62',
  frame: '#9D8FBA',
  accent: '#D3B5FF',
  entry: '#DCC4FF',
  note: '#D0C5E6',
  selected: '#523B85',
  peer: '#372B50',
  sameDigit: '#563F27',
  guide: '#1F4140',
  violet: '#F0A8CF',
  onFill: '#1E1530',
};

export const PALETTES = { warmLight, calmDark, paper, meadow, twilight };

/**
 * Follows the device while `chosen` is null. A theme that is unknown, or needs Premium that has
 * lapsed, gives way to warm light.
 */
export const themeInForce = (chosen, isPremium, isDeviceDark) => {
  if (chosen === null) return isDeviceDark ? 'calmDark' : 'warmLight';
  const isAllowed = Object.hasOwn(PALETTES, chosen) && (isPremium || !PALETTES[chosen].isPremium);
  return isAllowed ? chosen : 'warmLight';
};
