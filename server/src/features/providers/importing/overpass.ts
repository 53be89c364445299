import { z } from 'zod';
import { phoneNumber, type ProviderKind } from '@garage/core/providers/listing';
import { readOsmHours } from '@garage/core/providers/osmHours';
import type { providerEntry } from './entry.ts';

const point = z.object({ lat: z.number(), lon: z.number() }).partial();

export const overpassElement = point.extend({
  type: z.enum(['node', 'way', 'relation']),
  id: z.int(),
  center: point.optional(),
  tags: z.record(z.string(), z.string()).default({}),
});
type Element = z.output<typeof overpassElement>;
type Tags = Element['tags'];

const GEORGIAN = /\p{Script=Georgian}/u;
const SEARCHED_TAGS = ['name', 'name:ru', 'alt_name', 'brand', 'brand:en', 'brand:ka', 'brand:ru'];

function kindOf(tags: Tags): ProviderKind | undefined {
  if (tags.amenity === 'fuel') return 'fuel';
  if (tags.shop === 'car_repair') return 'workshop';
  if (tags.shop === 'towing' || tags['service:vehicle:towing'] === 'yes') return 'towing';
}

/** What an element is, for saying why it is left out. */
export const mainTagOf = ({ tags }: Element): string =>
  ['amenity', 'shop'].flatMap((key) => (key in tags ? JSON.stringify(`${key}=${tags[key]}`) : []))[0] ?? 'no main tag';

/** An element as an entry of our own format. A phone number or hours that cannot be read are left unknown. */
export function entryOf(element: Element): Partial<z.input<typeof providerEntry>> & { id: string } {
  const { tags } = element;
  const { lat, lon } = element.center ?? element;
  const present = (...keys: string[]): string[] => keys.flatMap((key) => tags[key] ?? []);
  const inLatin = (names: string[]): string | undefined => names.find((name) => !GEORGIAN.test(name));
  const brands = present('brand:en', 'brand', 'name:en', 'name');
  return {
    id: `${element.type}/${element.id}`,
    kind: kindOf(tags),
    lat,
    lng: lon,
    name: inLatin(present('name:en', 'name', 'brand:en', 'brand', 'name:ru')),
    nameKa: present('name:ka', 'name', 'brand:ka', 'brand').find((name) => GEORGIAN.test(name)),
    otherNames: present(...SEARCHED_TAGS),
    // Many of a chain's stations carry its name, and no brand tag.
    brand: inLatin(brands) ?? brands[0],
    address: [present('addr:street', 'addr:housenumber').join(' '), tags['addr:city']].filter(Boolean).join(', '),
    phone: present('phone', 'contact:phone', 'contact:mobile')
      .flatMap((numbers) => numbers.split(/[;,]/))
      .find((number) => phoneNumber.safeParse(number).success),
    hours: present('opening_hours').find(readOsmHours),
  };
}
