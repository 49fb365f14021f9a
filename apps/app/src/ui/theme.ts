import { createContext, useContext } from 'react';
import { Appearance, type ImageStyle, Platform, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { BRAND } from './mark';
import { createStore, useStore } from './store';

const light = {
  ground: '#FFFFFF',
  panel: '#EEF1F7',
  pressed: '#DFE4EF',
  ink: BRAND.ink,
  muted: '#505975',
  hairline: '#D5DAE6',
  border: '#737C96',
  sign: BRAND.cobalt,
  onSign: '#FFFFFF',
  link: BRAND.cobalt,
  onLink: '#FFFFFF',
  go: BRAND.yellow,
  goPressed: '#E8BE00',
  onGo: BRAND.ink,
  good: '#0A6B3D',
  goodGround: '#E3F5EB',
  doubt: '#7A4A00',
  doubtGround: '#FFF3D6',
  fault: '#B3161F',
  faultGround: '#FDEAEA',
  scrim: 'rgba(6, 10, 26, 0.6)',
  highlight: 'rgba(255, 212, 0, 0.35)',
};

export type Colors = Readonly<Record<keyof typeof light, string>>;

const dark: Colors = {
  ...light,
  ground: '#0B1020',
  panel: '#171E33',
  pressed: '#232C47',
  ink: '#F2F4FA',
  muted: '#A7B0C8',
  hairline: '#2B3450',
  border: '#7680A0',
  sign: '#1638B8',
  link: '#9DB4FF',
  onLink: '#0B1020',
  good: '#5FD69B',
  goodGround: '#0E2C20',
  doubt: '#FFC966',
  doubtGround: '#33270E',
  fault: '#FF9A9A',
  faultGround: '#3A1518',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** The same roles on cobalt, so that any part can stand on a sign. */
function onSign({ sign }: Colors): Colors {
  return {
    ...dark,
    ground: sign,
    panel: '#08289B',
    pressed: '#061F7C',
    ink: '#FFFFFF',
    muted: '#CFDAFF',
    hairline: '#4F6EDB',
    border: '#CFDAFF',
    sign: '#FFFFFF',
    onSign: sign,
    link: '#FFFFFF',
    onLink: sign,
    good: '#9CF0C6',
    fault: '#FFC7C7',
  };
}

const PALETTES = {
  light: { ground: light, sign: onSign(light) },
  dark: { ground: dark, sign: onSign(dark) },
};

/** What the parts below stand on. */
export const Surface = createContext<'ground' | 'sign'>('ground');

// Not `useColorScheme`: it asks at each render, and a browser that is asked in mid-change sends no event.
const isDark = createStore(Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) => isDark.set(colorScheme === 'dark'));

export function useIsDark(): boolean {
  return useStore(isDark);
}

export function useColors(): Colors {
  return PALETTES[useIsDark() ? 'dark' : 'light'][useContext(Surface)];
}

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const size = { radius: 4, rule: 2, target: 44, control: 48, mainAction: 56, icon: 22, stroke: 2.25 } as const;

function family(name: string): string {
  return Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;
}

export const fonts = {
  regular: family('FamiljenGrotesk_400Regular'),
  semibold: family('FamiljenGrotesk_600SemiBold'),
  bold: family('FamiljenGrotesk_700Bold'),
} as const;

export const typeScale = {
  display: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 48, letterSpacing: -1 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 23 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
} as const;

/** A hook for styles that use colours. Each palette's sheet is made once. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Readonly<Styles> {
  const sheets = new Map<Colors, Readonly<Styles>>();
  return function useStyles() {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? (StyleSheet.create(build(colors) as never) as Styles);
    sheets.set(colors, sheet);
    return sheet;
  };
}
