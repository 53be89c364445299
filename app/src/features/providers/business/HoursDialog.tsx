import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import {
  ALL_DAY,
  isAllDay,
  MAX_PERIODS_A_DAY,
  weeklyHours,
  type Period,
  type WeeklyHours,
} from '@garage/core/providers/hours';
import { Button, IconButton } from '../../../ui/Button';
import { ChipChecks, ChipChoice } from '../../../ui/Chip';
import { Dialog } from '../../../ui/Dialog';
import { DateField } from '../../../ui/form/DateField';
import { FieldFrame } from '../../../ui/form/FieldFrame';
import { Row, Stack } from '../../../ui/layout';
import { weekdayName } from '../localFormat';

const PRESETS = { open: [{ opens: '09:00', closes: '18:00' }], allDay: [ALL_DAY], closed: [] };
type Mode = keyof typeof PRESETS;

const modeOf = (periods: Period[]): Mode =>
  periods.length === 0 ? 'closed' : periods.some(isAllDay) ? 'allDay' : 'open';

interface Props {
  hours: WeeklyHours;
  weekday: number;
  onChange: (hours: WeeklyHours) => void;
  onClose: () => void;
}

export function HoursDialog({ hours, weekday, onChange, onClose }: Props): ReactNode {
  const { t } = useLingui();
  const [periods, setPeriods] = useState(hours[weekday] ?? []);
  const [days, setDays] = useState([weekday]);
  const changed = weeklyHours.safeParse(hours.map((before, day) => (days.includes(day) ? periods : before))).data;
  const replace = (index: number, ...others: Period[]): void =>
    setPeriods(periods.flatMap((period, at) => (at === index ? others : period)));

  return (
    <Dialog title={t`Opening hours`} onClose={onClose}>
      <ChipChoice<Mode>
        label={t`Opening hours`}
        options={[
          { value: 'open', label: t`Set times` },
          { value: 'allDay', label: t`Open 24 hours` },
          { value: 'closed', label: t`Closed` },
        ]}
        value={modeOf(periods)}
        onChange={(mode) => mode !== modeOf(periods) && setPeriods(PRESETS[mode])}
      />
      {modeOf(periods) === 'open' && (
        <Stack gap="sm">
          {periods.map((period, index) => (
            <Row key={index} gap="sm" align="flex-end">
              <Stack grow>
                <DateField
                  mode="time"
                  label={t`Opens`}
                  value={period.opens}
                  onChange={(opens) => replace(index, { ...period, opens })}
                />
              </Stack>
              <Stack grow>
                <DateField
                  mode="time"
                  label={t`Closes`}
                  value={period.closes}
                  onChange={(closes) => replace(index, { ...period, closes })}
                />
              </Stack>
              {periods.length > 1 && (
                <IconButton icon={X} label={t`Remove these times`} onPress={() => replace(index)} />
              )}
            </Row>
          ))}
          {periods.length < MAX_PERIODS_A_DAY && (
            <Button
              compact
              variant="plain"
              icon={Plus}
              label={t`Reopen after a break`}
              onPress={() => setPeriods([...periods, { opens: '', closes: '' }])}
            />
          )}
        </Stack>
      )}
      <FieldFrame label={t`On these days`}>
        <ChipChecks
          label={t`On these days`}
          options={hours.map((_, day) => ({ value: day, label: weekdayName(day, 'EEE') }))}
          value={days}
          onChange={setDays}
        />
      </FieldFrame>
      <Button
        label={t`Done`}
        disabled={!changed}
        onPress={() => {
          if (changed) onChange(changed);
          onClose();
        }}
      />
    </Dialog>
  );
}
