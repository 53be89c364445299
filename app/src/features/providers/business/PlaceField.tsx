import { useLingui } from '@lingui/react/macro';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import type { ProviderKind } from '@garage/core/providers/listing';
import { coordinatesText, readCoordinates } from '@garage/core/providers/typedCoordinates';
import { useLocation } from '../../../platform/location/useLocation';
import { useCanDrawMap } from '../../../platform/map/availability';
import { PlacePicker } from '../../../platform/map/PlacePicker';
import { IconButton } from '../../../ui/Button';
import { TextField } from '../../../ui/form/TextField';
import type { FieldBinding } from '../../../ui/form/useForm';
import { Stack } from '../../../ui/layout';
import { KIND_ICONS, KIND_LABELS } from '../kinds';

/** Coordinates as text, so that they can be tapped on the map, taken from the device, or pasted. */
export function PlaceField({ kind, ...binding }: FieldBinding<string> & { kind: ProviderKind }): ReactNode {
  const { t } = useLingui();
  const canDrawMap = useCanDrawMap();
  const { fix } = useLocation({ stepM: 30 });
  const place = readCoordinates(binding.value);
  // A tap on the map leaves the view where it is.
  const [typedPlace, setTypedPlace] = useState(place);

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
      <PlacePicker
        value={place}
        onChange={(position) => binding.onChange(coordinatesText(position))}
        center={typedPlace ?? fix}
        here={fix}
        marker={{ label: t(KIND_LABELS[kind]), icon: KIND_ICONS[kind] }}
      />
    </Stack>
  );
}
