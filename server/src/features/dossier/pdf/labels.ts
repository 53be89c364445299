import type { I18n } from '@lingui/core';
import type { DossierEntry } from '@garage/core/dossier/schemas';
import type { FuelType } from '@garage/core/garage/fuels';
import type { CostCategory } from '@garage/core/garage/records';
import type { Fields } from '@garage/core/garage/tables';

type Labels<Value extends string> = Record<Value, (i18n: I18n) => string>;

export const FUEL_TYPE_LABELS: Labels<FuelType> = {
  petrol: (i18n) => i18n._('Petrol'),
  diesel: (i18n) => i18n._('Diesel'),
  hybrid: (i18n) => i18n._('Hybrid'),
  petrol_lpg: (i18n) => i18n._('Petrol and LPG'),
  petrol_cng: (i18n) => i18n._('Petrol and CNG'),
  plug_in_hybrid: (i18n) => i18n._('Plug-in hybrid'),
  electric: (i18n) => i18n._('Electric'),
  lpg: (i18n) => i18n._('LPG'),
  cng: (i18n) => i18n._('CNG'),
};

export const CONDITION_LABELS: Labels<Fields<'resaleEntries'>['condition']> = {
  excellent: (i18n) => i18n._('Excellent'),
  good: (i18n) => i18n._('Good'),
  fair: (i18n) => i18n._('Fair'),
  poor: (i18n) => i18n._('Poor'),
};

/** A cost goes by its category, and any other entry by its kind. */
export const ENTRY_LABELS: Labels<DossierEntry['kind'] | CostCategory> = {
  service: (i18n) => i18n._('Service'),
  part: (i18n) => i18n._('Part'),
  modification: (i18n) => i18n._('Modification'),
  cost: (i18n) => i18n._('Cost'),
  added: (i18n) => i18n._('Added to Garage Roadside'),
  transfer: (i18n) => i18n._('Handed to a new owner'),
  fuel: (i18n) => i18n._('Fuel'),
  parts: (i18n) => i18n._('Parts'),
  insurance: (i18n) => i18n._('Insurance'),
  tax: (i18n) => i18n._('Tax'),
  other: (i18n) => i18n._('Cost'),
};

export const SOURCE_LABELS: Labels<DossierEntry['source']> = {
  owner: (i18n) => i18n._('Entered by the owner'),
  previous_owner: (i18n) => i18n._('Entered by a previous owner'),
  import: (i18n) => i18n._('Imported from a file'),
  workshop: (i18n) => i18n._('Confirmed by workshop'),
  workshop_edited: (i18n) => i18n._('From a workshop, then changed by an owner'),
  server: (i18n) => i18n._('Recorded by Garage Roadside'),
  // Whatever is printed has reached the server.
  unsent: () => '',
};
