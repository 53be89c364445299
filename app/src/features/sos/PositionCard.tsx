import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import type { Position } from '@garage/core/measures/geo';
import { staleFixRemark, staleFixText } from '../../platform/location/LocationProblem';
import type { Whereabouts } from '../../platform/location/useLocation';
import { Button, IconButton } from '../../ui/Button';
import { ChipChoice } from '../../ui/Chip';
import { format } from '../../ui/format';
import { Card, Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { PermissionNotice } from '../../ui/PermissionNotice';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { useKeptCars } from './kept';

function messageFor(position: Position | null, age: string | null, car: string): string {
  const coordinates = position ? format.coordinates(position) : '';
  const lines = [
    t`I need help on the road.`,
    car && t`My car: ${car}`,
    position && t`My position: ${coordinates}`,
    position && `https://maps.google.com/?q=${format.coordinates(position, ',')}`,
    age && i18n._(staleFixRemark(age)),
  ];
  return lines.filter(Boolean).join('\n');
}

/** The coordinates to read out, and a ready message that carries them. */
export function PositionCard({ location: { fix, age, status } }: { location: Whereabouts }): ReactNode {
  const { cars } = useKeptCars();
  const [carId, setCarId] = useState<string>();
  const car = cars.find(({ id }) => id === carId) ?? cars[0];
  const message = messageFor(fix, age, [car?.name, car?.plate].filter(Boolean).join(', '));
  const accuracy = fix?.accuracyM ? format.metres(fix.accuracyM) : null;

  const send = (): Promise<unknown> =>
    Linking.openURL(
      `sms:${Platform.select({ ios: '&', android: '?', default: '?&' })}body=${encodeURIComponent(message)}`,
    ).catch(() => toast(t`This device cannot send an SMS. Copy the message instead.`));
  const copy = async (): Promise<void> =>
    toast((await setStringAsync(message)) ? t`The message is copied.` : t`The message could not be copied.`);

  return (
    <Card gap="sm">
      {status === 'denied' ? (
        <PermissionNotice text={t`Allow location to see your coordinates and the nearest help.`} />
      ) : (
        <Stack gap="none">
          <Text variant="caption" color="muted">
            {accuracy ? t`Your position, to within ${accuracy}` : t`Your position`}
          </Text>
          {fix ? (
            <Text variant="title" tabular selectable>
              {format.coordinates(fix)}
            </Text>
          ) : (
            <Text variant="heading">
              {status === 'locating' ? t`Finding your position…` : t`No GPS signal. Try under open sky.`}
            </Text>
          )}
        </Stack>
      )}
      {age && <Notice tone="warning" text={i18n._(staleFixText(age))} />}
      {car && cars.length > 1 && (
        <ChipChoice
          label={t`Vehicle`}
          options={cars.map(({ id, name, plate }) => ({ value: id, label: plate || name }))}
          value={car.id}
          onChange={setCarId}
        />
      )}
      <Row gap="xs">
        <Stack grow>
          <Button compact variant="secondary" icon={MessageSquareText} label={t`Send by SMS`} onPress={send} />
        </Stack>
        <IconButton icon={Copy} color="accent" label={t`Copy the message`} onPress={copy} />
      </Row>
    </Card>
  );
}
