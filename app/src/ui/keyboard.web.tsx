import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

// The browser makes room for its keyboard: see `interactive-widget` in public/index.html.
export const AboveKeyboard = ({ children }: { children: ReactNode }): ReactNode => children;

export const FieldScrollView = (props: ScrollViewProps): ReactNode => (
  <ScrollView keyboardShouldPersistTaps="handled" {...props} />
);
