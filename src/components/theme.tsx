import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, screen: 20 };
export const radii = { tile: 12, control: 16, card: 20, hero: 24, pill: 999 };
export const MIN_TARGET_SIZE = 44;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  displayLarge: { fontFamily: fonts.bold, fontSize: 88, lineHeight: 104, letterSpacing: -3 },
  display: { fontFamily: fonts.bold, fontSize: 56, lineHeight: 64, letterSpacing: -2 },
  figure: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  title: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.8 },
  amount: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20, letterSpacing: 0 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  footnote: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
};

const lightColors = {
  background: '#F4F5F1',
  surface: '#FFFFFF',
  surfaceMuted: '#E9ECE7',
  surfaceRaised: '#FFFFFF',
  border: '#E1E5E0',
  text: '#10201E',
  textSecondary: '#586663',
  accent: '#0B6158',
  onAccent: '#FFFFFF',
  accentMuted: '#DDEFEA',
  selected: '#0B6158',
  hero: '#0B3B37',
  onHero: '#FFFFFF',
  onHeroSecondary: '#B2CFC9',
  highlight: '#D3F26A',
  onHighlight: '#0B3B37',
  warning: '#7A4B00',
  warningMuted: '#FCEFD2',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  toast: '#10201E',
  switchTrack: '#B9C2BE',
  switchThumb: '#FFFFFF',
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  ...lightColors,
  background: '#0B1312',
  surface: '#16211F',
  surfaceMuted: '#212E2C',
  surfaceRaised: '#3A4B48',
  border: '#283634',
  text: '#EEF3F0',
  textSecondary: '#9BABA7',
  accent: '#6FD8C4',
  onAccent: '#06221E',
  accentMuted: '#153530',
  selected: '#6FD8C4',
  hero: '#10433E',
  warning: '#F5CE84',
  warningMuted: '#382A0E',
  danger: '#FF9C92',
  onDanger: '#3B0906',
  toast: '#2C3B38',
  switchTrack: '#4A5B58',
};

const lightAvatarColors = [
  { background: '#DDEFEA', text: '#0B6158' },
  { background: '#FCE7CE', text: '#7A4100' },
  { background: '#E4E3FB', text: '#3F3A96' },
  { background: '#FADEE5', text: '#8F2444' },
  { background: '#DBEBFA', text: '#17517F' },
];

const darkAvatarColors = [
  { background: '#153530', text: '#6FD8C4' },
  { background: '#3B2A12', text: '#F7C68A' },
  { background: '#29274D', text: '#C3C0FA' },
  { background: '#41202A', text: '#F8B1C4' },
  { background: '#173047', text: '#A3CFF5' },
];

interface Theme {
  isDark: boolean;
  colors: Colors;
  avatarColors: typeof lightAvatarColors;
}

function createHeroTheme({ colors }: Theme): Theme {
  return {
    isDark: true,
    avatarColors: darkAvatarColors,
    colors: {
      ...darkColors,
      hero: colors.hero,
      background: colors.hero,
      surface: 'rgba(255, 255, 255, 0.07)',
      surfaceMuted: 'rgba(255, 255, 255, 0.09)',
      border: 'rgba(255, 255, 255, 0.14)',
      text: colors.onHero,
      textSecondary: colors.onHeroSecondary,
      accent: colors.highlight,
      onAccent: colors.onHighlight,
      accentMuted: 'rgba(255, 255, 255, 0.1)',
      warningMuted: 'rgba(255, 255, 255, 0.1)',
      selected: colors.onHero,
    },
  };
}

const light: Theme = { isDark: false, colors: lightColors, avatarColors: lightAvatarColors };
const dark: Theme = { isDark: true, colors: darkColors, avatarColors: darkAvatarColors };
const pageThemes = { light, dark };
const heroThemes = { light: createHeroTheme(light), dark: createHeroTheme(dark) };

const IsOnHeroContext = createContext(false);

/** Gives its descendants the colours for a `hero` background: white text, `highlight` as accent. */
export function HeroTheme({ children }: { children: ReactNode }) {
  return <IsOnHeroContext value>{children}</IsOnHeroContext>;
}

export function useTheme(): Theme {
  const themes = use(IsOnHeroContext) ? heroThemes : pageThemes;
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}

/** Returns a hook that yields the style sheet of the current theme, built once per theme. */
export function createThemedStyles<Styles extends Parameters<typeof StyleSheet.create>[0]>(
  buildStyles: (colors: Colors) => Styles,
): () => Readonly<Styles> {
  const stylesByTheme = new Map<Theme, Readonly<Styles>>();

  function getStyles(theme: Theme) {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme.colors));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}

/** True from the system font scale at which side-by-side text has to stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.35;
}

/** True on a phone so short that a screen's main controls stay in view only at smaller sizes. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < 700;
}
