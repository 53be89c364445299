import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { defineErrors } from '../api/errors.ts';
import { id, requiredText, text } from '../api/fields.ts';
import { positionQuery } from '../measures/geo.ts';
import { fuelGrade, pricedStation } from './fuelPrices.ts';
import {
  listingFields,
  MAX_CATALOG_ITEMS,
  nearbyProvider,
  providerKind,
  providerPage,
  providerSummary,
  serviceFields,
} from './listing.ts';

export const providerErrors = defineErrors({
  already_claimed: [409, 'You already run this listing, or have asked to.'],
  catalog_full: [409, `A catalog holds at most ${MAX_CATALOG_ITEMS} services.`],
});

export const MAX_LISTED = 200;
export const MAX_SEARCH_LENGTH = 100;

export const ofProvider = z.object({ providerId: id });

export const listProviders = endpoint({
  method: 'GET',
  path: '/providers',
  summary: 'List the providers of a kind, nearest first',
  query: positionQuery.extend({
    kind: providerKind,
    search: text(MAX_SEARCH_LENGTH).optional(),
    limit: z.coerce.number<number>().int().min(1).max(MAX_LISTED).default(20),
  }),
  response: z.array(nearbyProvider),
});

export const getProvider = endpoint({
  method: 'GET',
  path: '/providers/:providerId',
  summary: "Read a provider's page, with its hours and catalog",
  params: ofProvider,
  response: providerPage,
});

export const getFuelPrices = endpoint({
  method: 'GET',
  path: '/fuel-prices',
  summary: 'List the nearest stations that have a price for a grade, cheapest first',
  query: positionQuery.extend({ grade: fuelGrade }),
  response: z.object({ isInGeorgia: z.boolean(), stations: z.array(pricedStation) }),
});

export const getStationPrices = endpoint({
  method: 'GET',
  path: '/providers/:providerId/fuel-prices',
  summary: "List one station's prices",
  params: ofProvider,
  response: z.array(pricedStation.pick({ grade: true, priceMinor: true, updatedAt: true, isChainPrice: true })),
});

const claim = providerSummary
  .pick({ kind: true, name: true, nameKa: true })
  .extend({ id, status: z.enum(['pending', 'approved', 'rejected']), reason: z.string() });
export type Claim = z.infer<typeof claim>;

export const getMyBusiness = endpoint({
  method: 'GET',
  path: '/business',
  summary: 'List the listings that you run, and your claims that wait or were rejected',
  response: z.object({ listings: z.array(providerSummary), claims: z.array(claim) }),
});

/** `evidence` tells the operator how to check that the business is the sender's. */
const claimFields = z.object({ id, evidence: requiredText(1000) });
export type ClaimFields = z.infer<typeof claimFields>;

export const claimListing = endpoint({
  method: 'POST',
  path: '/providers/:providerId/claims',
  summary: 'Ask to become a member of a listing',
  params: ofProvider,
  body: claimFields,
});

export const proposeListing = endpoint({
  method: 'POST',
  path: '/business/claims',
  summary: 'Ask for a new listing, with you as its member',
  body: listingFields.extend(claimFields.shape),
});

export const withdrawClaim = endpoint({
  method: 'DELETE',
  path: '/business/claims/:claimId',
  summary: 'Withdraw a claim, or dismiss a rejected one',
  params: z.object({ claimId: id }),
});

export const updateListing = endpoint({
  method: 'PUT',
  path: '/business/:providerId',
  summary: 'Edit a listing that you run',
  params: ofProvider,
  body: listingFields,
});

const ofService = ofProvider.extend({ serviceId: id });

export const saveService = endpoint({
  method: 'PUT',
  path: '/business/:providerId/catalog/:serviceId',
  summary: 'Add a service to your catalog, or change it',
  params: ofService,
  body: serviceFields,
});

export const removeService = endpoint({
  method: 'DELETE',
  path: '/business/:providerId/catalog/:serviceId',
  summary: 'Remove a service from your catalog. Its appointments stand',
  params: ofService,
});
