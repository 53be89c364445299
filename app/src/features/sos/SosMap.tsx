import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Position } from '@garage/core/measures/geo';
import type { ProviderSummary } from '@garage/core/providers/listing';
import { lastAreaOrCountry, ZOOMS } from '../../platform/map/areas';
import { MapView } from '../../platform/map/MapView';
import type { Camera } from '../../platform/map/types';
import { radius, themed, useColors, useIsDesktop } from '../../ui/theme';
import { providerMarker } from '../providers/providerMarker';
import { searchArea } from './kept';
import { RescuerRow } from './RescuerList';

const NEAREST_IN_VIEW = 3;

interface Props {
  rescuers: ProviderSummary[];
  here: Position | null;
}

function cameraFor({ rescuers, here }: Props): Camera {
  // The rough position, so that the map does not jump back at every step.
  const around = here && searchArea(here);
  const nearest = rescuers.slice(0, NEAREST_IN_VIEW).map(({ lat, lng }) => ({ lat, lng }));
  if (nearest.length > 0) return { fit: around ? [around, ...nearest] : nearest };
  return around ? { center: around, zoom: ZOOMS.region } : lastAreaOrCountry();
}

export function SosMap({ rescuers, here }: Props): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { danger } = useColors();
  const isDesktop = useIsDesktop();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = rescuers.find(({ id }) => id === selectedId);

  return (
    <View style={[styles.card, isDesktop && styles.fill]}>
      <View style={isDesktop ? styles.fill : styles.strip}>
        <MapView
          label={t`Towing and roadside help on the map`}
          tone="danger"
          camera={cameraFor({ rescuers, here })}
          here={here}
          onPress={() => setSelectedId(null)}
          markers={rescuers.map((rescuer) => ({
            ...providerMarker(rescuer),
            color: danger,
            selected: rescuer === selected,
            onPress: () => setSelectedId(rescuer.id),
          }))}
        />
      </View>
      {selected && <RescuerRow rescuer={selected} here={here} />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.danger,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  strip: { height: 210 },
}));
