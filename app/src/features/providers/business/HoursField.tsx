import { useLingui } from '@lingui/react/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import type { WeeklyHours } from '@garage/core/providers/hours';
import { FieldFrame } from '../../../ui/form/FieldFrame';
import type { FieldBinding } from '../../../ui/form/useForm';
import { Icon } from '../../../ui/Icon';
import { RowGroup } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { weekdayName } from '../localFormat';
import { periodsText } from '../texts';
import { HoursDialog } from './HoursDialog';

export function HoursField({ value, onChange, error }: FieldBinding<WeeklyHours>): ReactNode {
  const { t } = useLingui();
  const [edited, setEdited] = useState<number | null>(null);
  return (
    <FieldFrame label={t`Opening hours`} error={error}>
      <RowGroup>
        {value.map((periods, weekday) => (
          <ListRow
            key={weekday}
            title={weekdayName(weekday)}
            subtitle={periodsText(periods)}
            value={<Icon icon={Pencil} size={18} />}
            onPress={() => setEdited(weekday)}
          />
        ))}
      </RowGroup>
      {edited !== null && (
        <HoursDialog hours={value} weekday={edited} onChange={onChange} onClose={() => setEdited(null)} />
      )}
    </FieldFrame>
  );
}
