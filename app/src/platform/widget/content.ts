import { SCHEMES, type Colors } from '../../ui/theme';

/** Both are also in app.config.ts: the widget's name, and the link's scheme. */
export const WIDGET_NAME = 'Parking';
export const WIDGET_LINK = 'garageroadside://parking';

/** Finished lines in the user's language. A missing one is empty: iOS keeps them in UserDefaults, which has no null. */
export interface WidgetContent {
  caption: string;
  headline: string;
  note: string;
  footer: string;
  /** The headline is a floor or a spot, and not a sentence. */
  isFigure: boolean;
}

type WidgetColors = Record<'surface' | 'text' | 'muted' | 'accent', `#${string}`>;

const widgetColorsOf = ({ surface, text, muted, accent }: Colors): WidgetColors =>
  ({ surface, text, muted, accent }) as WidgetColors;

export const WIDGET_COLORS = { light: widgetColorsOf(SCHEMES.light), dark: widgetColorsOf(SCHEMES.dark) };
