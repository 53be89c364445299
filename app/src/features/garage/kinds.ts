import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import Bell from 'lucide-react-native/icons/bell';
import Cog from 'lucide-react-native/icons/cog';
import FileText from 'lucide-react-native/icons/file-text';
import Fuel from 'lucide-react-native/icons/fuel';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import { CHILD_TABLES, type ChildTable } from '@garage/core/garage/tables';
import type { IconType } from '../../ui/Icon';

type Words = Record<'tab' | 'one' | 'add' | 'edit' | 'emptyTitle' | 'emptyText', MessageDescriptor>;

/** How each kind of record is named, in addresses and on screen. */
export const KINDS: Record<ChildTable, Words & { slug: string; icon: IconType }> = {
  fuelLogs: {
    slug: 'fuel',
    icon: Fuel,
    tab: msg`Fuel`,
    one: msg`Fill-up`,
    add: msg`Add fill-up`,
    edit: msg`Edit fill-up`,
    emptyTitle: msg`No fill-ups yet`,
    emptyText: msg`Log two full tanks and you will see what this car really uses.`,
  },
  serviceRecords: {
    slug: 'service',
    icon: Wrench,
    tab: msg`Service`,
    one: msg`Service`,
    add: msg`Add service`,
    edit: msg`Edit service`,
    emptyTitle: msg`No service yet`,
    emptyText: msg`Oil changes and repairs make the history that a buyer will ask for.`,
  },
  parts: {
    slug: 'parts',
    icon: Cog,
    tab: msg`Parts`,
    one: msg`Part`,
    add: msg`Add part`,
    edit: msg`Edit part`,
    emptyTitle: msg`No parts yet`,
    emptyText: msg`Keep part numbers at hand, for what is fitted and what is still to buy.`,
  },
  costs: {
    slug: 'costs',
    icon: Wallet,
    tab: msg`Costs`,
    one: msg({ message: 'Cost', context: 'a kind of record' }),
    add: msg`Add cost`,
    edit: msg`Edit cost`,
    emptyTitle: msg`No costs yet`,
    emptyText: msg`Fuel, service and parts are counted by themselves. Add insurance, tax and the rest here.`,
  },
  reminders: {
    slug: 'reminders',
    icon: Bell,
    tab: msg`Reminders`,
    one: msg`Reminder`,
    add: msg`Add reminder`,
    edit: msg`Edit reminder`,
    emptyTitle: msg`No reminders yet`,
    emptyText: msg`Be told when oil, tyres or the inspection are due, by date or by distance.`,
  },
  documents: {
    slug: 'documents',
    icon: FileText,
    tab: msg`Documents`,
    one: msg`Document`,
    add: msg`Add document`,
    edit: msg`Edit document`,
    emptyTitle: msg`No documents yet`,
    emptyText: msg`Keep the registration and insurance with you, even with no signal.`,
  },
  modifications: {
    slug: 'mods',
    icon: Paintbrush,
    tab: msg`Mods`,
    one: msg`Modification`,
    add: msg`Add modification`,
    edit: msg`Edit modification`,
    emptyTitle: msg`No modifications yet`,
    emptyText: msg`A gas conversion, a tow bar, new speakers: note what makes this car yours.`,
  },
  resaleEntries: {
    slug: 'resale',
    icon: Tag,
    tab: msg`Resale`,
    one: msg`Resale details`,
    add: msg`Add resale details`,
    edit: msg`Edit resale details`,
    emptyTitle: msg`No resale details yet`,
    emptyText: msg`Set a price and describe the car's condition for its for-sale sheet.`,
  },
};

export const tableOfSlug = (slug: string | undefined): ChildTable | undefined =>
  CHILD_TABLES.find((table) => KINDS[table].slug === slug);

export const tabHref = (vehicleId: string, table: ChildTable): string =>
  `/vehicles/${vehicleId}?tab=${KINDS[table].slug}`;

export const formHref = (vehicleId: string, table: ChildTable, recordId = 'new'): string =>
  `/vehicles/${vehicleId}/${KINDS[table].slug}/${recordId}`;
