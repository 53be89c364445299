import { useLingui } from '@lingui/react/macro';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import type { Position } from '@garage/core/measures/geo';
import { dial } from '../../platform/dial';
import { Button, type ButtonProps } from '../../ui/Button';
import { toast } from '../../ui/toast';

interface Props extends Pick<ButtonProps, 'variant' | 'compact'> {
  /** Whom it calls or where it leads, for screen readers. */
  name: string;
}

/** Nothing without a number. */
export function CallButton({ phone, name, ...look }: Props & { phone: string }): ReactNode {
  const { t } = useLingui();
  if (!phone) return null;

  return <Button label={t`Call`} fullLabel={t`Call ${name}`} icon={Phone} onPress={() => dial(phone)} {...look} />;
}

const directionsUrl = ({ lat, lng }: Position): string =>
  Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`,
    // Android offers every navigation app that is installed.
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  });

export function DirectionsButton({ to, name, variant = 'secondary', compact }: Props & { to: Position }): ReactNode {
  const { t } = useLingui();
  return (
    <Button
      label={t`Directions`}
      fullLabel={t`Directions to ${name}`}
      icon={Navigation}
      variant={variant}
      compact={compact}
      onPress={() => Linking.openURL(directionsUrl(to)).catch(() => toast(t`Install a maps app to get directions.`))}
    />
  );
}
