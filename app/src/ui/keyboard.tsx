import type { ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';

// Clears the footer, which rides on the keyboard.
const ROOM_UNDER_FIELD = 110;

/** Shrinks to the room that the keyboard leaves. */
export const AboveKeyboard = ({ children }: { children: ReactNode }): ReactNode => (
  <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
    {children}
  </KeyboardAvoidingView>
);

/** Scrolls the focused field into view. It belongs inside `AboveKeyboard`. */
export function FieldScrollView(props: ScrollViewProps): ReactNode {
  const keyboardHeight = useKeyboardState(({ height }) => height);
  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_UNDER_FIELD}
      // The room is made already. Made twice, it would let the whole form scroll out of sight.
      extraKeyboardSpace={-keyboardHeight}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
