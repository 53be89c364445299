import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Fuel, FuelType } from '@garage/core/garage/fuels';
import type { CostCategory } from '@garage/core/garage/records';
import type { Fields } from '@garage/core/garage/tables';

type Labels<Value extends string> = Record<Value, MessageDescriptor>;

export const FUEL_LABELS: Labels<Fuel> = {
  petrol: msg`Petrol`,
  diesel: msg`Diesel`,
  lpg: msg`LPG`,
  cng: msg`CNG`,
  electricity: msg`Electricity`,
};

export const FUEL_TYPE_LABELS: Labels<FuelType> = {
  petrol: msg`Petrol`,
  diesel: msg`Diesel`,
  hybrid: msg`Hybrid`,
  petrol_lpg: msg`Petrol and LPG`,
  petrol_cng: msg`Petrol and CNG`,
  plug_in_hybrid: msg`Plug-in hybrid`,
  electric: msg`Electric`,
  lpg: msg`LPG`,
  cng: msg`CNG`,
};

export const CATEGORY_LABELS: Labels<CostCategory> = {
  fuel: msg`Fuel`,
  service: msg`Service`,
  parts: msg`Parts`,
  insurance: msg`Insurance`,
  tax: msg`Tax`,
  other: msg`Other`,
};

export const DOCUMENT_LABELS: Labels<Fields<'documents'>['type']> = {
  registration: msg`Registration`,
  insurance: msg`Insurance`,
  inspection: msg`Inspection`,
  licence: msg`Driving licence`,
  receipt: msg`Receipt`,
  other: msg`Other`,
};

export const CONDITION_LABELS: Labels<Fields<'resaleEntries'>['condition']> = {
  excellent: msg`Excellent`,
  good: msg`Good`,
  fair: msg`Fair`,
  poor: msg`Poor`,
};
