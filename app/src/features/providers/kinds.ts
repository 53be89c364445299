import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import Fuel from 'lucide-react-native/icons/fuel';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import { nameIn, type ProviderKind, type ProviderNames } from '@garage/core/providers/listing';
import type { IconType } from '../../ui/Icon';

export const KIND_LABELS: Record<ProviderKind, MessageDescriptor> = {
  workshop: msg`Workshop`,
  towing: msg`Towing`,
  roadside: msg`Roadside assistance`,
  fuel: msg`Fuel station`,
};

export const KIND_ICONS: Record<ProviderKind, IconType> = {
  workshop: Wrench,
  towing: Truck,
  roadside: LifeBuoy,
  fuel: Fuel,
};

/** Its name in the reader's letters. Most small workshops have none, and go by their kind. */
export const providerName = (provider: ProviderNames & { kind: ProviderKind }): string =>
  nameIn(i18n.locale, provider) || i18n._(KIND_LABELS[provider.kind]);
