import type { Disclosure } from '@garage/core/dossier/schemas';

export interface StoredLink extends Disclosure {
  vehicleId: string;
  token: string;
}

declare module '../../platform/database.ts' {
  interface Tables {
    publicLinks: StoredLink;
  }
}
