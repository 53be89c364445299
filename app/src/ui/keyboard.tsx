import type { ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';

// Clears the footer, which rides on the keyboard.
const ROOM_UNDER_FIELD = 110;

/** Shrinks to the room that the keyboard leaves. */
export const AboveKeyboard = ({ children }: { children: ReactNode }): ReactNode => (
  <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
    {children}
  </KeyboardAvoidingView>
);

/** Scrolls the focused field into view. */
export const FieldScrollView = (props: ScrollViewProps): ReactNode => (
  <KeyboardAwareScrollView bottomOffset={ROOM_UNDER_FIELD} keyboardShouldPersistTaps="handled" {...props} />
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
