import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { goTo } from './navigation';
import { pressKeysOf } from './pressKeys';

/** What a control does: run something, or open a screen. */
export interface Action {
  onPress?: () => unknown;
  href?: string;
}

interface Props extends Action, Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be pressed. With `href` it is a real link on the web. */
export function Touchable({ onPress, href, style, disabled, ...props }: Props): ReactNode {
  return (
    <Pressable
      role={href ? 'link' : 'button'}
      disabled={disabled}
      {...(href && !disabled ? { href } : {})}
      {...pressKeysOf(props.role)}
      onPress={(event) => {
        void onPress?.();
        if (!href) return;
        event.preventDefault();
        goTo(href);
      }}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
