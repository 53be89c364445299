import type { Provenance, VehicleRecords } from '../garage/tables.ts';
import { compareDays } from '../measures/days.ts';
import { localDayOf } from '../measures/localTime.ts';
import type { Instant } from '../measures/time.ts';
import { provenanceOf } from './provenance.ts';
import type { Disclosure, DossierEntry } from './schemas.ts';

type PricedRecord = Provenance & { id: string; costMinor: number | null; currency: string; notes: string };
type Particulars = Pick<DossierEntry, 'kind' | 'date'> & Partial<DossierEntry>;

const BARE = { title: '', detail: '', category: null, odometerKm: null, cost: null, notes: '', editedOn: null };

/** Service, fitted parts, modifications, costs and changes of owner, newest first. Fill-ups would drown them. */
export function timelineOf(
  { vehicle, serviceRecords, parts, modifications, costs }: VehicleRecords,
  ownerChanges: Instant[],
  { showsNotes, showsCosts }: Disclosure,
): DossierEntry[] {
  const events: { order: string; entry: Omit<DossierEntry, 'position'> }[] = [];

  function addRecord(record: PricedRecord, particulars: Particulars): void {
    const { id, costMinor: minor, currency, notes, receivedAt } = record;
    const entry = {
      ...BARE,
      ...particulars,
      ...provenanceOf(record, ownerChanges.at(-1)),
      cost: showsCosts && minor !== null ? { minor, currency } : null,
      notes: showsNotes ? notes : '',
    };
    events.push({ order: `${entry.date} ${receivedAt ?? 'unsent'} ${id}`, entry });
  }

  function addOwnership(kind: 'added' | 'transfer', at: Instant): void {
    const date = localDayOf(at);
    events.push({ order: `${date} ${at}`, entry: { ...BARE, kind, date, source: 'server', receivedOn: null } });
  }

  for (const service of serviceRecords) {
    const { date, title, workshop, odometerKm } = service;
    addRecord(service, { kind: 'service', date, title, detail: workshop, odometerKm });
  }
  for (const part of parts) {
    const { installedOn: date, name, partNumber } = part;
    if (date) addRecord(part, { kind: 'part', date, title: name, detail: partNumber });
  }
  for (const mod of modifications) addRecord(mod, { kind: 'modification', date: mod.date, title: mod.title });
  // Even without its amount, a cost such as a fine or a loan is the owner's own business.
  for (const cost of showsCosts ? costs : []) {
    addRecord(cost, { kind: 'cost', date: cost.date, title: cost.title, category: cost.category });
  }
  if (vehicle.receivedAt) addOwnership('added', vehicle.receivedAt);
  for (const at of ownerChanges) addOwnership('transfer', at);

  return events.sort((a, b) => compareDays(b.order, a.order)).map(({ entry }, position) => ({ ...entry, position }));
}
