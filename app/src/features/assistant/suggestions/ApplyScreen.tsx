import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useId, useState, type ReactNode } from 'react';
import { highestUrgency, type Urgency } from '@garage/core/assistant/analysis';
import { getCheck, SUGGESTION_TABLES, type Suggestion } from '@garage/core/assistant/contracts';
import type { VehicleRecords } from '@garage/core/garage/tables';
import { addDays } from '@garage/core/measures/days';
import { api } from '../../../platform/api';
import { today } from '../../../platform/today';
import { undoDelete } from '../../../store/garage/edits';
import { Screen } from '../../../ui/Screen';
import { Loaded } from '../../../ui/states';
import { useGarage } from '../../garage/GarageProvider';
import { formHref } from '../../garage/kinds';
import { PartForm } from '../../garage/parts/PartForm';
import { ReminderForm } from '../../garage/reminders/ReminderForm';
import { OwnVehicle } from '../../garage/vehicles/OwnVehicle';
import { appliedRecordId } from './appliedRecord';

const DAYS_UNTIL_DUE: Record<Urgency, number> = { high: 1, medium: 7, low: 30 };

/** Opens the garage's own form on a draft. Nothing is stored until the owner saves it. */
export function ApplyScreen(): ReactNode {
  const { t } = useLingui();
  const { sync } = useGarage();
  const { checkId, suggestion: place } = useLocalSearchParams<{ checkId: string; suggestion: string }>();
  // Asked once for each visit, and after a sync, so that the server knows what was applied or deleted here.
  const check = useQuery({
    queryKey: ['suggestion draft', useId()],
    queryFn: () => sync.syncNow().then(() => api.call(getCheck, { params: { checkId } })),
    staleTime: 'static',
  });

  const suggestion = check.data?.suggestions[Number(place)];
  if (!suggestion) {
    return (
      <Screen title={t`Apply to garage`} back={`/assistant/${checkId}`}>
        <Loaded query={check}>{() => <Redirect href={`/assistant/${checkId}`} />}</Loaded>
      </Screen>
    );
  }
  const urgency = highestUrgency(check.data?.causes ?? []) ?? 'medium';
  return (
    <OwnVehicle outlivesRemoval>
      {(records) => <Draft suggestion={suggestion} urgency={urgency} records={records} />}
    </OwnVehicle>
  );
}

function Draft({
  suggestion,
  urgency,
  records,
}: {
  suggestion: Suggestion;
  urgency: Urgency;
  records: VehicleRecords;
}): ReactNode {
  const garage = useGarage();
  const { kind, name, nextRecordId: id } = suggestion;
  const [appliedId] = useState(() => appliedRecordId(records, suggestion));
  if (appliedId) return <Redirect href={formHref(records.vehicle.id, SUGGESTION_TABLES[kind], appliedId)} />;

  // A record that was deleted before it was ever sent still holds this id, and its delete would take the new one too.
  const form = { id, records, isNew: true, onSaved: () => undoDelete(garage, id) };
  return kind === 'part' ? (
    <PartForm {...form} table="parts" draft={{ name, source: 'ai' }} />
  ) : (
    <ReminderForm
      {...form}
      table="reminders"
      draft={{ title: name, dueDate: addDays(today(), DAYS_UNTIL_DUE[urgency]) }}
    />
  );
}
