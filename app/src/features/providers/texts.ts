import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { toMajor } from '@garage/core/measures/money';
import type { providerErrors } from '@garage/core/providers/contracts';
import type { FuelGrade, PricedStation } from '@garage/core/providers/fuelPrices';
import { isAllDay, type Period } from '@garage/core/providers/hours';
import type { ServiceFields } from '@garage/core/providers/listing';
import type { ErrorTexts } from '../../ui/errorText';
import { format } from '../../ui/format';

export const PROVIDER_TEXTS: ErrorTexts<typeof providerErrors & { bad_phone: never }> = {
  already_claimed: msg`You already run this listing, or have asked to. See My business in your profile.`,
  catalog_full: msg`The catalog is full. Remove a service first.`,
  bad_phone: msg`Enter one phone number, in digits.`,
};

export const GRADE_LABELS: Record<FuelGrade, MessageDescriptor> = {
  regular: msg`Regular`,
  premium: msg`Premium`,
  super: msg`Super`,
  diesel: msg`Diesel`,
  euro_diesel: msg`Euro diesel`,
  lpg: msg`LPG`,
  cng: msg`CNG`,
};

export function priceAgeText({ updatedAt, isChainPrice }: Pick<PricedStation, 'updatedAt' | 'isChainPrice'>): string {
  const age = format.fromNow(updatedAt);
  return isChainPrice ? t`Chain price, ${age}` : t`Updated ${age}`;
}

export function durationText(durationMin: number): string {
  const [hours, minutes] = [Math.floor(durationMin / 60), durationMin % 60];
  if (hours === 0) return t`${minutes} min`;
  return minutes === 0 ? t`${hours} h` : t`${hours} h ${minutes} min`;
}

export function priceFromText({
  priceFromMinor,
  currency,
}: Pick<ServiceFields, 'priceFromMinor' | 'currency'>): string {
  const price = format.money(
    priceFromMinor,
    currency,
    Number.isInteger(toMajor(priceFromMinor, currency)) ? 0 : undefined,
  );
  return t`from ${price}`;
}

export function periodsText(periods: Period[]): string {
  if (periods.some(isAllDay)) return t`Open 24 hours`;
  return periods.map(({ opens, closes }) => `${opens}–${closes}`).join(', ') || t`Closed`;
}
