import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { errorText, type ErrorTexts } from './errorText';
import { Row } from './layout';
import { Text } from './Text';
import { radius, space, themed, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

/** How long a toast's action, such as Undo, is on offer. */
export const ACTION_TOAST_MS = 6000;
const TOAST_MS = 3500;
// Clears the tab bar and a screen's footer.
const LIFT = 84;

interface Toast {
  text: string;
  action?: { label: string; onPress: () => unknown };
}

const useToast = create<Toast | null>(() => null);
const dismiss = (shown: Toast): void => useToast.setState((current) => (current === shown ? null : current), true);

export function toast(text: string, action?: Toast['action']): void {
  const shown = { text, action };
  useToast.setState(shown, true);
  AccessibilityInfo.announceForAccessibility(text);
  setTimeout(() => dismiss(shown), action ? ACTION_TOAST_MS : TOAST_MS);
}

/** For an action that has no place of its own to show why it failed. */
export const toastError = (error: unknown, texts?: ErrorTexts): void => toast(errorText(error, texts));

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const shown = useToast();
  const { bottom } = useSafeAreaInsets();
  return (
    <View aria-live="polite" style={[styles.stage, { bottom: bottom + LIFT }]}>
      {shown && (
        <Row style={styles.toast}>
          <Text variant="label" style={styles.text}>
            {shown.text}
          </Text>
          {shown.action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                dismiss(shown);
                return shown.action?.onPress();
              }}
            >
              <Text variant="label" style={styles.actionLabel}>
                {shown.action.label}
              </Text>
            </Touchable>
          )}
        </Row>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  stage: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: { maxWidth: '100%', paddingHorizontal: space.lg, borderRadius: radius.control, backgroundColor: colors.text },
  text: { flexShrink: 1, paddingVertical: 14, color: colors.background, fontWeight: '500' },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, alignItems: 'flex-end', justifyContent: 'center' },
  actionLabel: { color: colors.accentSoft, textDecorationLine: 'underline' },
}));
