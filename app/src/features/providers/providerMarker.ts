import type { ProviderSummary } from '@garage/core/providers/listing';
import type { MapMarker } from '../../platform/map/types';
import { KIND_ICONS, providerName } from './kinds';

export const providerMarker = (provider: ProviderSummary): MapMarker => ({
  id: provider.id,
  lat: provider.lat,
  lng: provider.lng,
  label: providerName(provider),
  icon: KIND_ICONS[provider.kind],
});
