import type { ReactNode } from 'react';
import { GarageScreen } from '../features/garage/GarageScreen';
import { ImportInvitation } from '../features/imports/ImportInvitation';
import { ParkShortcut } from '../features/parking/ParkShortcut';
import { SharedGarages } from '../features/sharing/SharedGarages';
import { SosShortcut } from '../features/sos/SosShortcut';
import { PendingTransfers } from '../features/transfer/PendingTransfers';
import { Columns } from '../ui/layout';

export const GarageTab = (): ReactNode => (
  <GarageScreen
    above={
      <>
        <Columns>
          <ParkShortcut />
          <SosShortcut />
        </Columns>
        <PendingTransfers />
      </>
    }
    below={
      <>
        <ImportInvitation />
        <SharedGarages />
      </>
    }
  />
);
