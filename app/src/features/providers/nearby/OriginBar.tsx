import { useLingui } from '@lingui/react/macro';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { currentLanguage } from '../../../platform/language';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { TownDialog } from './TownDialog';
import type { Origin } from './useOrigin';

export function OriginBar({ origin }: { origin: Origin }): ReactNode {
  const { t } = useLingui();
  const [isChoosing, setIsChoosing] = useState(false);
  const town = origin.town?.names[currentLanguage()];
  return (
    <Row gap="sm">
      <Icon icon={town ? MapPin : LocateFixed} color="accent" size={18} />
      <Stack gap="none" grow>
        <Text variant="label">{town ? t`Near ${town}` : t`Near you`}</Text>
        {!origin.canLocate && <Text variant="caption" color="muted">{t`Your location is not available.`}</Text>}
      </Stack>
      <Button compact variant="plain" label={t`Choose a town`} onPress={() => setIsChoosing(true)} />
      {isChoosing && <TownDialog origin={origin} onClose={() => setIsChoosing(false)} />}
    </Row>
  );
}
