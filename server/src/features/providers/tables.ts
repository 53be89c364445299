import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';
import type { Instant } from '@garage/core/measures/time';
import type { FuelGrade } from '@garage/core/providers/fuelPrices';
import type { WeeklyHours } from '@garage/core/providers/hours';
import type { CatalogItem, ListingFields, ProviderKind, ProviderSource } from '@garage/core/providers/listing';

declare module '../../platform/database.ts' {
  interface Tables {
    providers: {
      id: string;
      source: ProviderSource;
      kind: ProviderKind;
      name: string;
      nameKa: string;
      address: string;
      phone: string;
      lat: number;
      lng: number;
      hours: JSONColumnType<WeeklyHours | null, string | null, string | null>;
      /** Its names and address, as `searchText` writes them. */
      search: string;
      brandKey: Generated<string>;
      /** False once an operator has removed it. */
      isListed: Generated<boolean>;
      bays: Generated<number>;
      slotStepMin: Generated<ListingFields['slotStepMin']>;
      ratingSum: Generated<number>;
      ratingCount: Generated<number>;
      rating: GeneratedAlways<number | null>;
    };
    providerMembers: { providerId: string; userId: string };
    listingClaims: {
      id: string;
      userId: string;
      providerId: string | null;
      newListing: JSONColumnType<ListingFields | null, string | null>;
      evidence: string;
      status: 'pending' | 'approved' | 'rejected';
      reason: Generated<string>;
      createdAt: Instant;
    };
    catalogItems: CatalogItem & { providerId: string };
    fuelPrices: {
      stationId: string | null;
      brandKey: string | null;
      grade: FuelGrade;
      priceMinor: number;
      updatedAt: Instant;
    };
  }
}
