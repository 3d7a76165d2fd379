export type Tone = 'accent' | 'danger' | 'warning' | 'success' | 'info' | 'neutral';

const sharedColors = {
  primary: '#F5A524',
  onPrimary: '#261C12',
  onHero: '#FFFFFF',
  onHeroSecondary: '#E6D5BC',
  heroControl: 'rgba(255, 255, 255, 0.14)',
  counter: '#D12E24',
  onCounter: '#FFFFFF',
  urgent: '#B3261E',
  onUrgent: '#FFFFFF',
  media: '#000000',
  onMedia: '#FFFFFF',
  mediaControl: 'rgba(0, 0, 0, 0.6)',
  position: '#1F6FEB',
  dusk: '#6B3F16',
  sun: '#B9791F',
  silhouette: '#1B140C',
};

const lightColors = {
  ...sharedColors,
  background: '#F7F2EA',
  surface: '#FFFFFF',
  input: '#F2EBE0',
  divider: '#E8DDCD',
  inputBorder: '#8C7A62',
  heroStart: '#2E2014',
  heroEnd: '#4A321C',
  text: '#261C12',
  secondary: '#66553F',
  accent: '#9A4F12',
  danger: '#B3261E',
  warning: '#7A5A00',
  success: '#24693A',
  info: '#1F5F7A',
  neutral: '#66553F',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** The background on which the colour of the same tone reaches a contrast of 4.5:1. */
  tints: Record<Tone, string>;
  cardShadow: string;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tints: {
    accent: '#FAEADA',
    danger: '#FCE9E7',
    warning: '#FDF3CF',
    success: '#E4F3E6',
    info: '#E2F0F5',
    neutral: '#F2EBE0',
  },
  cardShadow: '0 1px 3px rgba(74, 50, 28, 0.14)',
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...sharedColors,
    background: '#12100D',
    surface: '#1E1B17',
    input: '#29251F',
    divider: '#353028',
    inputBorder: '#7D7262',
    heroStart: '#1B140C',
    heroEnd: '#33230F',
    text: '#F5F0E8',
    secondary: '#B5A995',
    accent: '#F5B54A',
    danger: '#FF8F85',
    warning: '#EBCB5C',
    success: '#86D197',
    info: '#86C8E3',
    neutral: '#B5A995',
  },
  tints: {
    accent: '#382A12',
    danger: '#3D1B18',
    warning: '#352C0E',
    success: '#17301D',
    info: '#142B35',
    neutral: '#29251F',
  },
  cardShadow: '0 1px 3px rgba(0, 0, 0, 0.4)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { badge: 8, input: 12, button: 14, card: 16, hero: 28, pill: 999 };

export const sizes = { touchTarget: 48, primaryButton: 56, iconTile: 40, thumbnail: 80, map: 190 };

/** A map pin that needs attention is also larger, so that colour is not its only sign. */
export function getPinRadius(color: ColorName): number {
  return color === 'danger' || color === 'warning' ? 12 : 8;
}
