import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { VehicleRecords } from '@garage/core/garage/tables';
import { getSharedVehicle } from '@garage/core/sharing/contracts';
import { useApiQuery } from '../../platform/queries';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Screen, ScreenBanners } from '../../ui/Screen';
import { ErrorState, Loading } from '../../ui/states';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { ReadOnly } from '../garage/readOnly';

/** Fetches the vehicle that the route's `vehicleId` names, and shows it read-only for as long as it is shared. */
export function SharedVehicle({ children }: { children: (records: VehicleRecords) => ReactNode }): ReactNode {
  const { t } = useLingui();
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const { data, error, refetch } = useApiQuery(
    getSharedVehicle,
    { params: { vehicleId } },
    { refetchInterval: 60_000 },
  );
  const banners = use(ScreenBanners);

  // Any failure hides it: without the server's word, the share may have been revoked.
  if (error || !data) {
    return (
      <Screen title={t`Shared vehicle`} back="/">
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />}
      </Screen>
    );
  }
  const { username } = data.owner;
  const withOwner = (
    <>
      {banners}
      <Row gap="sm" style={styles.owner}>
        <Icon icon={Eye} color="accent" size={16} />
        <Text variant="caption" color="accent" grow>{t`Shared by @${username}, read-only`}</Text>
      </Row>
    </>
  );
  return (
    <ReadOnly value>
      <ScreenBanners value={withOwner}>{children(data.records)}</ScreenBanners>
    </ReadOnly>
  );
}

const styles = StyleSheet.create({ owner: { paddingHorizontal: space.lg, paddingVertical: space.xs } });
