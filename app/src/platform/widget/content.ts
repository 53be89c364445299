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

export const WIDGET_COLORS = {
  light: { surface: '#FFFFFF', text: '#0E1B22', muted: '#52626C', accent: '#00607A' },
  dark: { surface: '#152026', text: '#EDF3F6', muted: '#9DAEB8', accent: '#63C7E2' },
} as const;
