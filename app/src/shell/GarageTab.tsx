import type { ReactNode } from 'react';
import { GarageScreen } from '../features/garage/GarageScreen';
import { ImportInvitation } from '../features/imports/ImportInvitation';
import { ParkShortcut } from '../features/parking/ParkShortcut';
import { SharedGarages } from '../features/sharing/SharedGarages';
import { SosShortcut } from '../features/sos/SosShortcut';
import { PendingTransfers } from '../features/transfer/PendingTransfers';
import { Afterwards } from '../ui/Afterwards';
import { Row, Stack } from '../ui/layout';
import { useIsDesktop } from '../ui/theme';

export const GarageTab = (): ReactNode => (
  <GarageScreen
    above={
      <>
        <RoadShortcuts />
        <Afterwards>
          <PendingTransfers />
        </Afterwards>
      </>
    }
    below={
      <Afterwards>
        <ImportInvitation />
        <SharedGarages />
      </Afterwards>
    }
  />
);

function RoadShortcuts(): ReactNode {
  const isDesktop = useIsDesktop();
  return (
    <Row gap={isDesktop ? 'lg' : 'sm'}>
      <Stack grow>
        <ParkShortcut />
      </Stack>
      <Stack grow={isDesktop} style={SOS}>
        <SosShortcut />
      </Stack>
    </Row>
  );
}

const SOS = { minWidth: '33%' } as const;
