import { createContext, use } from 'react';
import { AccessibilityInfo, Appearance, StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';
import { create } from 'zustand';
import { palettes, type Palette } from './colors';

export type { ColorRole, Palette } from './colors';
export * from './measures';

type Scheme = keyof typeof palettes;

export interface Theme {
  scheme: Scheme;
  colors: Palette;
}

const THEMES: Record<Scheme, Theme> = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
};

const systemTheme = () => THEMES[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'];

export const useSystemLook = create(() => ({ theme: systemTheme(), calm: false }));
const setCalm = (calm: boolean) => useSystemLook.setState({ calm });
Appearance.addChangeListener(() => useSystemLook.setState({ theme: systemTheme() }));
AccessibilityInfo.addEventListener('reduceMotionChanged', setCalm);
void AccessibilityInfo.isReduceMotionEnabled().then(setCalm);

/** Hands `useSystemLook` down: nearly every component reads it, and a context costs far less than a subscription. */
export const Look = createContext(useSystemLook.getState());

export const useTheme = (): Theme => use(Look).theme;

/** Whether the system asks for reduced motion. */
export const useCalmMotion = (): boolean => use(Look).calm;

/** Whether the system's text is so large that a row has no room for decoration. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale > 1.2;

/** Makes a function that gives one style for the same values each time. An inline style is worked out for each element. */
export function styleFor<Values extends (string | number)[], Style extends TextStyle>(
  build: (...values: Values) => Style,
) {
  const made = new Map<string, Style>();
  return (...values: Values) => {
    const key = values.join();
    const style = made.get(key) ?? StyleSheet.create({ style: build(...values) }).style;
    made.set(key, style);
    return style;
  };
}

/** Makes a hook that returns the styles for the current scheme, built once for each. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Palette) => Styles) {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = ({ scheme, colors }: Theme) => (sheets[scheme] ??= StyleSheet.create(build(colors)));
  return function useStyles(): Styles {
    return sheetFor(useTheme());
  };
}
