import type { ReactNode } from 'react';
import { MapScreen } from '../features/map/MapScreen';
import { useCarMarker } from '../features/parking/useCarMarker';

export const MapTab = (): ReactNode => <MapScreen car={useCarMarker()} />;
