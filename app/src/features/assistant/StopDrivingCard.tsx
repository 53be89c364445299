import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Disc from 'lucide-react-native/icons/disc';
import Droplet from 'lucide-react-native/icons/droplet';
import Fuel from 'lucide-react-native/icons/fuel';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Icon, IconTile } from '../../ui/Icon';
import { Card, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const SIGNS = [
  {
    icon: Disc,
    sign: msg`The brake pedal sinks, or the red brake light stays on`,
    advice: msg`Shift down, slow with the engine and stop. Do not drive on.`,
  },
  {
    icon: Droplet,
    sign: msg`The red oil pressure light is on`,
    advice: msg`Pull over and switch off at once. A minute without oil can ruin an engine.`,
  },
  {
    icon: Thermometer,
    sign: msg`The engine overheats or steams`,
    advice: msg`Pull over and switch off. Never open the coolant cap while it is hot.`,
  },
  {
    icon: Fuel,
    sign: msg`You smell fuel or see smoke`,
    advice: msg`Switch off, get everyone out and stand well away. If there is fire, call 112.`,
  },
];

/** Free, and part of the app, so it is there with no signal. */
export function StopDrivingCard(): ReactNode {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card gap="lg">
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.opener}>
        <Row>
          <IconTile icon={OctagonAlert} tone="danger" />
          <Stack gap="none" grow>
            <Text variant="strong">{t`When to stop driving`}</Text>
            <Text variant="caption" color="muted">{t`Brakes, oil pressure, overheating, smell of fuel`}</Text>
          </Stack>
          <Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} />
        </Row>
      </Touchable>
      {isOpen && (
        <>
          {SIGNS.map(({ icon, sign, advice }) => (
            <Row key={sign.id} align="flex-start">
              <Icon icon={icon} color="danger" />
              <Stack gap="none" grow>
                <Text variant="label">{t(sign)}</Text>
                <Text variant="caption" color="muted">
                  {t(advice)}
                </Text>
              </Stack>
            </Row>
          ))}
          <Button variant="dangerSoft" label={t`Find towing`} href="/sos" />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ opener: { margin: -space.lg, padding: space.lg } });
