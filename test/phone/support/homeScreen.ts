/** What each system holds for the widget. It outlives the app. */
export const homeScreen = {
  /** The layout's source and its props, as the iOS extension reads them from the app group. */
  ios: { name: null, layout: null, placeholder: null, props: null },
  /** The trees that Android's launcher was last given. */
  android: { name: null, light: null, dark: null },
};
