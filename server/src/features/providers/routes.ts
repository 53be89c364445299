import * as contracts from '@garage/core/providers/contracts';
import type { Api } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';
import { fileClaim, unapprovedClaimsOf } from './claims.ts';
import { pricesAround, pricesAt } from './fuelPrices.ts';
import { editListing, listingsRunBy, pageOf, putInCatalog, takeFromCatalog } from './listings.ts';
import { nearestProviders, searchProviders } from './queries.ts';

export function registerProviders(api: Api, context: Context): void {
  const { db } = context;

  api.handle(contracts.listProviders, ({ query: { kind, search, limit, ...from } }) =>
    search ? searchProviders(db, from, search, limit, [kind]) : nearestProviders(db, from, [kind], limit),
  );
  api.handle(contracts.getProvider, ({ userId, params }) => pageOf(db, userId, params.providerId));
  api.handle(contracts.getFuelPrices, ({ query: { grade, ...from } }) => pricesAround(db, from, grade));
  api.handle(contracts.getStationPrices, ({ params }) => pricesAt(db, params.providerId));

  api.handle(contracts.getMyBusiness, async ({ userId }) => ({
    listings: await listingsRunBy(db, userId),
    claims: await unapprovedClaimsOf(db, userId),
  }));
  api.handle(contracts.claimListing, ({ userId, params, body }) =>
    fileClaim(context, userId, { ...body, ...params, newListing: null }),
  );
  api.handle(contracts.proposeListing, ({ userId, body: { id, evidence, ...newListing } }) =>
    fileClaim(context, userId, { id, evidence, newListing, providerId: null }),
  );
  api.handle(contracts.withdrawClaim, ({ userId, params }) =>
    db.deleteFrom('listingClaims').where('id', '=', params.claimId).where('userId', '=', userId).execute(),
  );

  api.handle(contracts.updateListing, ({ userId, params, body }) => editListing(db, userId, params.providerId, body));
  api.handle(contracts.saveService, ({ userId, params, body }) =>
    putInCatalog(db, userId, params.providerId, { ...body, id: params.serviceId }),
  );
  api.handle(contracts.removeService, ({ userId, params }) =>
    takeFromCatalog(db, userId, params.providerId, params.serviceId),
  );
}
