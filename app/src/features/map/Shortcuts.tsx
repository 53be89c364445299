import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Fuel from 'lucide-react-native/icons/fuel';
import Siren from 'lucide-react-native/icons/siren';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, space, themed, TOUCH_TARGET, useIsDesktop } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const SHORTCUTS = [
  { href: '/providers?kind=workshop', label: msg`Providers`, icon: Store, color: 'accent' },
  { href: '/fuel-prices', label: msg`Fuel prices`, icon: Fuel, color: 'accent' },
  { href: '/appointments', label: msg`Appointments`, icon: CalendarCheck, color: 'accent' },
  { href: '/sos', label: msg`SOS`, icon: Siren, color: 'danger' },
] as const;

export function Shortcuts(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View style={[styles.row, useIsDesktop() && styles.inPanel]}>
      {SHORTCUTS.map(({ href, label, icon, color }) => (
        <Touchable key={href} href={href} style={[styles.shortcut, styles[color]]}>
          <Icon icon={icon} color={color} size={18} />
          <Text variant="caption" color={color} numberOfLines={1} style={styles.label}>
            {t(label)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', gap: 6, padding: space.sm },
  inPanel: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  shortcut: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  accent: { backgroundColor: colors.accentSoft },
  danger: { backgroundColor: colors.dangerSoft },
  label: { maxWidth: '100%', fontSize: 11, fontWeight: '600' },
}));
