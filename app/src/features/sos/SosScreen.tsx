import { useLingui } from '@lingui/react/macro';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useLocation } from '../../platform/location/useLocation';
import { useCanDrawMap } from '../../platform/map/availability';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { space, useIsDesktop } from '../../ui/theme';
import { EmergencyCallButton } from '../help/EmergencyCallButton';
import { PositionCard } from './PositionCard';
import { RescuerList } from './RescuerList';
import { SosMap } from './SosMap';
import { useRescuers } from './useRescuers';

export function SosScreen(): ReactNode {
  const { t } = useLingui();
  const canDrawMap = useCanDrawMap();
  const isSideBySide = useIsDesktop() && canDrawMap;
  const location = useLocation({ stepM: 5 });
  const found = useRescuers(location);

  const calls = (
    <>
      <EmergencyCallButton variant="danger" />
      <Button
        compact
        variant="dangerSoft"
        icon={HandHelping}
        label={t`Request help from drivers`}
        href="/help/request"
      />
    </>
  );
  const map = canDrawMap && <SosMap rescuers={found.rescuers} here={location.fix} />;
  const details = (
    <>
      <PositionCard location={location} />
      <RescuerList {...found} here={location.fix} />
    </>
  );

  return isSideBySide ? (
    <Screen title={t`SOS`} back="/" width="full" scroll={false}>
      <Row grow align="stretch" gap="lg" style={styles.page}>
        <Stack gap="sm" style={styles.panel}>
          {calls}
          <ScrollView contentContainerStyle={styles.details}>{details}</ScrollView>
        </Stack>
        {map}
      </Row>
    </Screen>
  ) : (
    <Screen title={t`SOS`} back="/" footer={calls}>
      {map}
      {details}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.lg, paddingTop: space.sm },
  panel: { width: 400 },
  details: { gap: space.lg, paddingTop: space.sm },
});
