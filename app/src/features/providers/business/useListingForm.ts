import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { proposeListing, updateListing } from '@garage/core/providers/contracts';
import { everyDay } from '@garage/core/providers/hours';
import { listingFields, type ListingFields, type ProviderPage } from '@garage/core/providers/listing';
import { coordinatesText, readCoordinates } from '@garage/core/providers/typedCoordinates';
import { api } from '../../../platform/api';
import { newId } from '../../../platform/ids';
import { useForm, type Form } from '../../../ui/form/useForm';
import { PROVIDER_TEXTS } from '../texts';

type Values = Omit<ListingFields, 'lat' | 'lng' | 'bays'> & Record<'place' | 'bays' | 'evidence', string>;

const MONDAY_TO_SATURDAY = [...everyDay([{ opens: '09:00', closes: '18:00' }]).slice(1), []];

const valuesOf = (listing?: ProviderPage): Values => ({
  kind: listing?.kind ?? 'workshop',
  name: listing?.name ?? '',
  nameKa: listing?.nameKa ?? '',
  phone: listing?.phone ?? '',
  address: listing?.address ?? '',
  place: listing ? coordinatesText(listing) : '',
  hours: listing?.hours ?? MONDAY_TO_SATURDAY,
  bays: String(listing?.bays ?? 1),
  slotStepMin: listing?.slotStepMin ?? 30,
  evidence: '',
});

/** Edits a listing, or proposes a new one. */
export function useListingForm(listing?: ProviderPage): Form<Values> {
  const { t } = useLingui();
  const [id] = useState(newId);
  return useForm<Values, ListingFields>({
    initial: valuesOf(listing),
    schema: listing ? listingFields : proposeListing.body,
    texts: PROVIDER_TEXTS,
    read(values, fields) {
      const position = readCoordinates(values.place);
      if (!position) fields.fail('place', t`Choose the place on the map, or type it as 41.7151, 44.8271.`);
      return { ...values, id, lat: 0, lng: 0, ...position, bays: fields.number('bays') };
    },
    onSubmit: (body, _, { evidence }) =>
      listing
        ? api.call(updateListing, { params: { providerId: listing.id }, body })
        : api.call(proposeListing, { body: { ...body, id, evidence } }),
  });
}
