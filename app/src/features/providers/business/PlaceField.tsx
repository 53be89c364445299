import { useLingui } from '@lingui/react/macro';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProviderKind } from '@garage/core/providers/listing';
import { coordinatesText, readCoordinates } from '@garage/core/providers/typedCoordinates';
import { useLocation } from '../../../platform/location/useLocation';
import { lastAreaOrCountry, ZOOMS } from '../../../platform/map/areas';
import { useCanDrawMap } from '../../../platform/map/availability';
import { MapView } from '../../../platform/map/MapView';
import { IconButton } from '../../../ui/Button';
import { TextField } from '../../../ui/form/TextField';
import type { FieldBinding } from '../../../ui/form/useForm';
import { Stack } from '../../../ui/layout';
import { radius } from '../../../ui/theme';
import { KIND_ICONS, KIND_LABELS } from '../kinds';

/** Coordinates as text, so that they can be tapped on the map, taken from the device, or pasted. */
export function PlaceField({ kind, ...binding }: FieldBinding<string> & { kind: ProviderKind }): ReactNode {
  const { t } = useLingui();
  const canDrawMap = useCanDrawMap();
  const { fix } = useLocation({ stepM: 30 });
  const place = readCoordinates(binding.value);
  // A tap on the map leaves the view where it is.
  const [typedPlace, setTypedPlace] = useState(place);
  const center = typedPlace ?? fix;

  function type(text: string): void {
    binding.onChange(text);
    setTypedPlace(readCoordinates(text) ?? typedPlace);
  }

  return (
    <Stack gap="sm">
      <TextField
        label={t`Coordinates`}
        hint={canDrawMap ? t`Tap your entrance on the map, or paste its coordinates.` : undefined}
        suffix={
          fix && (
            <IconButton
              icon={LocateFixed}
              color="accent"
              label={t`Use my location`}
              onPress={() => type(coordinatesText(fix))}
            />
          )
        }
        {...binding}
        onChange={type}
      />
      {canDrawMap && (
        <View style={styles.map}>
          <MapView
            label={t`Place`}
            camera={center ? { center, zoom: ZOOMS.street } : lastAreaOrCountry()}
            here={fix}
            markers={
              place && [
                { id: 'listing', ...place, label: t(KIND_LABELS[kind]), icon: KIND_ICONS[kind], selected: true },
              ]
            }
            onPress={(position) => binding.onChange(coordinatesText(position))}
          />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ map: { height: 220, borderRadius: radius.card, overflow: 'hidden' } });
