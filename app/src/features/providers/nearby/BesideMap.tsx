import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ProviderSummary } from '@garage/core/providers/listing';
import { useCanDrawMap } from '../../../platform/map/availability';
import { MapView } from '../../../platform/map/MapView';
import { radius, space, useIsDesktop } from '../../../ui/theme';
import { hrefWith, useBookingWish } from '../bookingWish';
import { providerMarker } from '../providerMarker';
import { OsmCredit } from '../sources';
import type { Origin } from './useOrigin';

const FITTED = 6;

interface Props {
  origin: Origin;
  providers: ProviderSummary[] | undefined;
  children: ReactNode;
}

/** A scrolling list of providers. A desktop has room to show where they are, too. */
export function BesideMap({ origin: { position, town }, providers = [], children }: Props): ReactNode {
  const { t } = useLingui();
  const wish = useBookingWish();
  const [isDesktop, canDrawMap] = [useIsDesktop(), useCanDrawMap()];
  return (
    <View style={styles.sides}>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.list} contentContainerStyle={styles.content}>
        {children}
        <OsmCredit providers={providers} />
      </ScrollView>
      {isDesktop && canDrawMap && (
        <View style={styles.map}>
          {position && (
            <MapView
              label={t`Map of the listed places`}
              camera={{ fit: [position, ...providers.slice(0, FITTED)] }}
              here={town ? null : position}
              markers={providers.map((provider) => ({
                ...providerMarker(provider),
                onPress: () => router.navigate(hrefWith(`/providers/${provider.id}`, wish)),
              }))}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
  content: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
  map: { flex: 1, margin: space.lg, marginLeft: 0, borderRadius: radius.card, overflow: 'hidden' },
});
