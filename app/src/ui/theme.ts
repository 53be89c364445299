import { Appearance, Dimensions, StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { create } from 'zustand';

const light = {
  background: '#F2F5F7',
  surface: '#FFFFFF',
  sunken: '#E7ECEF',
  line: '#DCE3E8',
  outline: '#7F909A',
  text: '#0E1B22',
  muted: '#52626C',
  accent: '#00607A',
  accentSoft: '#DBEEF4',
  onAccent: '#FFFFFF',
  danger: '#BE222B',
  dangerSoft: '#FCE7E7',
  warning: '#835000',
  warningSoft: '#FDF0D5',
  success: '#17693F',
  successSoft: '#DEF2E6',
  scrim: 'rgba(6, 16, 21, 0.5)',
  star: '#C77D0A',
  series: ['#00708F', '#E0952B', '#6C63B5', '#3E9B6E', '#B95F8F', '#8496A1'],
};

export type Colors = typeof light;

const dark: Colors = {
  background: '#0A1216',
  surface: '#152026',
  sunken: '#1F2D35',
  line: '#27373F',
  outline: '#647782',
  text: '#EDF3F6',
  muted: '#9DAEB8',
  accent: '#63C7E2',
  accentSoft: '#12343F',
  onAccent: '#04212A',
  danger: '#FF8A8A',
  dangerSoft: '#3D1B1E',
  warning: '#F2BE66',
  warningSoft: '#382A10',
  success: '#72D39F',
  successSoft: '#123323',
  scrim: 'rgba(0, 0, 0, 0.65)',
  star: '#F2BE66',
  series: ['#4FB9D6', '#EDAE55', '#9C94E0', '#62C293', '#DB8CB6', '#8496A1'],
};

/** For what is drawn outside React. Screens use `useColors`. */
export const SCHEMES = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 12, card: 16, pill: 999 } as const;
export const TOUCH_TARGET = 44;
const DESKTOP_WIDTH = 900;

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

// One subscription each. React Native's own hooks would take one for every text on screen.
const currentScheme = (): keyof typeof SCHEMES => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');
const useScheme = create(currentScheme);
Appearance.addChangeListener(() => useScheme.setState(currentScheme(), true));

const isDesktop = (): boolean => Dimensions.get('window').width >= DESKTOP_WIDTH;
export const useIsDesktop = create(isDesktop);
Dimensions.addEventListener('change', () => useIsDesktop.setState(isDesktop(), true));

export const useColors = (): Colors => SCHEMES[useScheme()];

/** A tone's text colour and the soft ground that goes behind it. */
export function useTone(tone: Tone): { color: string; backgroundColor: string } {
  const colors = useColors();
  return tone === 'neutral'
    ? { color: colors.muted, backgroundColor: colors.sunken }
    : { color: colors[tone], backgroundColor: colors[`${tone}Soft`] };
}

/** Makes a hook for styles that depend on the colours. Each set is built once, when it is first needed. */
export function themed<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<keyof typeof SCHEMES, Styles>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(build(SCHEMES[scheme])));
  };
}

/**
 * Gives one shared style for each value of a property, such as a colour or a gap. In a browser, a style that is written
 * inline is converted anew on every draw.
 */
export function styleFor<Property extends keyof TextStyle>(
  property: Property,
): (value: TextStyle[Property]) => Pick<TextStyle, Property> | undefined {
  const styles = new Map<TextStyle[Property], TextStyle>();
  return (value) => {
    if (value !== undefined && !styles.has(value))
      styles.set(value, StyleSheet.create({ style: { [property]: value } }).style);
    return styles.get(value);
  };
}
