import { createContext, use, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconType } from './Icon';
import { Text, type TextColor } from './Text';
import { radius, space, themed, TOUCH_TARGET, useColors } from './theme';
import { Touchable, type Action } from './Touchable';

const Ink = createContext<TextColor>('onAccent');

/** A primary button's shape around a `MainPart` and a `SidePart`, each with its own action. */
export function SplitButton({ inactive, children }: { inactive?: boolean; children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.button, inactive && styles.inactive]}>
      <Ink value={inactive ? 'text' : 'onAccent'}>{children}</Ink>
    </View>
  );
}

interface MainProps extends Action {
  label: string;
  detail?: string;
  disabled?: boolean;
}

export function MainPart({ label, detail, ...action }: MainProps): ReactNode {
  const ink = use(Ink);
  return (
    <Touchable {...action} style={useStyles().main}>
      <Text variant="label" color={ink} align="center">
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" color={ink} align="center" numberOfLines={1}>
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

interface SideProps extends Action {
  icon: IconType;
  label: string;
  busy?: boolean;
}

export function SidePart({ icon, label, busy, ...action }: SideProps): ReactNode {
  const ink = use(Ink);
  const colors = useColors();
  return (
    <Touchable {...action} aria-label={label} aria-busy={busy} disabled={busy} style={useStyles().side}>
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : <Icon icon={icon} color={ink} />}
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  button: { minHeight: 50, flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.accent },
  inactive: { backgroundColor: colors.line },
  main: { flex: 1, justifyContent: 'center', padding: space.xs },
  side: {
    width: TOUCH_TARGET + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 2,
    borderLeftColor: colors.background,
  },
}));
