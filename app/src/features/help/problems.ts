import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Fuel from 'lucide-react-native/icons/fuel';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import type { HelpType } from '@garage/core/help/contracts';
import type { IconType } from '../../ui/Icon';

export const PROBLEMS: Record<HelpType, { label: MessageDescriptor; icon: IconType }> = {
  battery: { label: msg`Flat battery`, icon: BatteryWarning },
  tyre: { label: msg`Flat tyre`, icon: LifeBuoy },
  fuel: { label: msg`Out of fuel`, icon: Fuel },
  tow: { label: msg`Tow needed`, icon: Truck },
  other: { label: msg`Other problem`, icon: Wrench },
};
