import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { joined } from '../../ui/format';
import { MainPart, SidePart, SplitButton } from '../../ui/SplitButton';
import { useParkHere } from './saving/useParkHere';
import { useParking } from './useParking';

/** Saves parking in one tap, and from then on leads back to the car. */
export function ParkShortcut(): ReactNode {
  const { t } = useLingui();
  const { status, pin } = useParking();
  const parkHere = useParkHere();

  // Blank for a moment, so that a tap meant to find the car cannot replace its pin.
  if (status === 'opening') return <SplitButton />;
  if (pin) {
    return (
      <SplitButton>
        <MainPart label={t`Find my car`} detail={joined(pin.floor, pin.spot)} href="/parking" />
        {!parkHere.disabled && <SidePart icon={MapPinPlus} label={t`Park here`} {...parkHere} />}
      </SplitButton>
    );
  }
  if (parkHere.disabled) {
    return (
      <SplitButton inactive>
        <MainPart label={t`Save parking`} detail={t`Needs location`} disabled />
        <SidePart icon={Info} label={t`Why parking cannot be saved`} href="/parking" />
      </SplitButton>
    );
  }
  return <Button icon={SquareParking} label={t`Save parking`} {...parkHere} />;
}
