import { useLingui } from '@lingui/react/macro';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { positionOf, type ParkingPin } from '@garage/core/parking/pin';
import { useLocation } from '../../../platform/location/useLocation';
import { Button, IconButton } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { format } from '../../../ui/format';
import { Columns, Stack } from '../../../ui/layout';
import { PermissionNotice } from '../../../ui/PermissionNotice';
import { Screen } from '../../../ui/Screen';
import { toastError } from '../../../ui/toast';
import { clearParking } from '../saving/actions';
import { useParkHere } from '../saving/useParkHere';
import { CompassCard } from './CompassCard';
import { NoPositionNotice } from './NoPositionNotice';
import { SpotCard } from './SpotCard';
import { WalkingLine } from './WalkingLine';

export function NavigateScreen({ pin }: { pin: ParkingPin }): ReactNode {
  const { t } = useLingui();
  const car = positionOf(pin);
  const walker = useLocation({ stepM: 0, enabled: car !== null });
  const parkHere = useParkHere();
  const isDenied = walker.status === 'denied';
  const canGuide = car !== null && !isDenied;
  const time = format.dayAndTime(pin.savedAt);

  return (
    <Screen
      title={t`Find my car`}
      subtitle={t`Parked on ${time}`}
      back="/"
      width={canGuide ? 'wide' : 'narrow'}
      actions={<IconButton icon={Pencil} label={t`Edit floor, spot and note`} href="/parking/edit" />}
      footer={
        <ButtonRow>
          <Button compact variant="secondary" icon={MapPinPlus} label={t`Park here`} {...parkHere} />
          <Button
            compact
            variant="secondary"
            icon={X}
            label={t`Clear`}
            onPress={() => clearParking().catch(toastError)}
          />
        </ButtonRow>
      }
    >
      {isDenied && <PermissionNotice text={t`The arrow to your car and saving a new spot both need your location.`} />}
      {!car && <NoPositionNotice pinId={pin.id} />}
      <Columns stackOnPhone>
        {canGuide && <CompassCard car={car} walker={walker} />}
        <Stack gap="lg">
          <SpotCard details={pin} />
          {car && <WalkingLine key={pin.id} car={car} walker={walker.fix} />}
        </Stack>
      </Columns>
    </Screen>
  );
}
