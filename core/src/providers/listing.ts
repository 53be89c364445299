import { z } from 'zod';
import { id, requiredText, text, TEXT_LIMITS } from '../api/fields.ts';
import { position } from '../measures/geo.ts';
import { currency, minorUnits } from '../measures/money.ts';
import { weeklyHours } from './hours.ts';

export const PROVIDER_KINDS = ['workshop', 'towing', 'roadside', 'fuel'] as const;
export const providerKind = z.enum(PROVIDER_KINDS);
export type ProviderKind = z.infer<typeof providerKind>;

/** `osm` needs OpenStreetMap's credit on screen, and `sample` its badge. */
const providerSource = z.enum(['osm', 'file', 'user', 'sample']);
export type ProviderSource = z.infer<typeof providerSource>;

/** Empty, or digits with the usual punctuation. */
export const phoneNumber = text(TEXT_LIMITS.short).regex(/^((\(?\+)?([ ().-]*\d){3,15})?$/, 'bad_phone');

/** What a list, a pin's sheet or SOS shows of a provider. Text that is not known is empty. */
export const providerSummary = z.object({
  id,
  source: providerSource,
  kind: providerKind,
  /** In Latin letters where known. */
  name: z.string(),
  nameKa: z.string(),
  address: z.string(),
  phone: z.string(),
  ...position.shape,
  hours: weeklyHours.nullable(),
  rating: z.number().nullable(),
  ratingCount: z.int(),
  /** It has members, hours and a catalog. */
  isBookable: z.boolean(),
});
export type ProviderSummary = z.infer<typeof providerSummary>;

export const nearbyProvider = providerSummary.extend({ distanceM: z.number() });
export type NearbyProvider = z.infer<typeof nearbyProvider>;

export type ProviderNames = Pick<ProviderSummary, 'name' | 'nameKa'>;

/** The name that a reader of this language reads best. Empty for an unnamed place. */
export const nameIn = (language: string, { name, nameKa }: ProviderNames): string =>
  language === 'ka' ? nameKa || name : name || nameKa;

export const SLOT_STEPS_MIN = [15, 30, 60] as const;

/** What a listing's members edit. */
export const listingFields = z.object({
  kind: providerKind,
  name: requiredText(TEXT_LIMITS.title),
  nameKa: text(TEXT_LIMITS.title),
  address: text(TEXT_LIMITS.title),
  phone: phoneNumber.min(1),
  ...position.shape,
  hours: weeklyHours,
  /** How many vehicles it can serve at once. */
  bays: z.int().min(1).max(50),
  slotStepMin: z.literal(SLOT_STEPS_MIN),
});
export type ListingFields = z.infer<typeof listingFields>;

export const MAX_CATALOG_ITEMS = 100;

export const serviceFields = z.object({
  name: requiredText(TEXT_LIMITS.title),
  priceFromMinor: minorUnits,
  currency,
  durationMin: z.int().min(5).max(720),
});
export type ServiceFields = z.infer<typeof serviceFields>;

const catalogItem = serviceFields.extend({ id });
export type CatalogItem = z.infer<typeof catalogItem>;

export const providerPage = providerSummary.extend({
  ...listingFields.pick({ bays: true, slotStepMin: true }).shape,
  catalog: z.array(catalogItem),
  isClaimed: z.boolean(),
  /** The caller is one of its members. */
  isMine: z.boolean(),
});
export type ProviderPage = z.infer<typeof providerPage>;
