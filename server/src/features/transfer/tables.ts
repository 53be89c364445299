import type { Instant } from '@garage/core/measures/time';
import type { TransferStatus } from '@garage/core/transfer/contracts';

export interface StoredTransfer {
  id: string;
  vehicleId: string;
  vehicleName: string;
  plate: string;
  senderId: string;
  recipientId: string;
  /** May still say `pending` past `expiresAt`: read it through `statusAt`. */
  status: TransferStatus;
  expiresAt: Instant;
}

declare module '../../platform/database.ts' {
  interface Tables {
    transfers: StoredTransfer;
    ownerChanges: { vehicleId: string; changedAt: Instant };
  }
}
