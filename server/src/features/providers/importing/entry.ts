import { z } from 'zod';
import { requiredText, text, TEXT_LIMITS } from '@garage/core/api/fields';
import { derivedId } from '@garage/core/api/ids';
import { position } from '@garage/core/measures/geo';
import { DEFAULT_CURRENCY, toMinor } from '@garage/core/measures/money';
import { MAX_CATALOG_ITEMS, phoneNumber, providerKind, serviceFields } from '@garage/core/providers/listing';
import { readOsmHours } from '@garage/core/providers/osmHours';

const orEmpty = (schema: z.ZodString): z.ZodType<string, string | null | undefined> =>
  schema.nullish().transform((value) => value ?? '');
const optionalTitle = orEmpty(text(TEXT_LIMITS.title));

const service = serviceFields
  .pick({ name: true, durationMin: true })
  .extend({ priceFrom: z.number().min(0).max(1_000_000) })
  .transform(({ priceFrom, ...rest }) => ({
    ...rest,
    priceFromMinor: toMinor(priceFrom, DEFAULT_CURRENCY),
    currency: DEFAULT_CURRENCY,
  }));

/** One provider in our JSON format. See docs/provider-data.md. */
export const providerEntry = z.object({
  id: z.union([requiredText(TEXT_LIMITS.title), z.int().transform(String)], 'expected text or a whole number'),
  kind: z.string().trim().toLowerCase().pipe(providerKind),
  ...position.shape,
  name: optionalTitle,
  nameKa: optionalTitle,
  otherNames: z.array(text(TEXT_LIMITS.title)).max(20).default([]),
  brand: optionalTitle,
  address: optionalTitle,
  phone: orEmpty(phoneNumber),
  hours: orEmpty(z.string().trim())
    .refine((written) => written === '' || readOsmHours(written), 'expected hours such as "Mo-Sa 09:00-19:00"')
    .transform(readOsmHours),
  catalog: z.array(service).max(MAX_CATALOG_ITEMS).default([]),
});
export type ProviderEntry = z.output<typeof providerEntry>;

/** A listing's id follows from its id in the file, which is what makes an import repeatable. */
export const importedId = (idInFile: string): string => derivedId('providers', idInFile.toLowerCase());
