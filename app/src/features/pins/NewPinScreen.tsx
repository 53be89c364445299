import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { positionQuery } from '@garage/core/measures/geo';
import { PIN_KINDS, pinKind } from '@garage/core/pins/contracts';
import { useLocation } from '../../platform/location/useLocation';
import { useCanDrawMap } from '../../platform/map/availability';
import { PlacePicker } from '../../platform/map/PlacePicker';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { DateField } from '../../ui/form/DateField';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { Columns } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { optionsOf } from '../../ui/options';
import { PIN_HINTS, PIN_ICONS, PIN_LABELS } from './kinds';
import { usePinForm } from './usePinForm';

export function NewPinScreen(): ReactNode {
  const { t } = useLingui();
  const params = useLocalSearchParams();
  const canDrawMap = useCanDrawMap();
  const given = params.lat && params.lng ? positionQuery.safeParse(params).data : undefined;
  const { fix } = useLocation({ enabled: !given, stepM: Infinity });
  const suggested = given ?? fix;

  const form = usePinForm(pinKind.safeParse(params.kind).data ?? 'community', suggested);
  const { kind, startDay, endDay } = form.values;
  const place = form.values.place ?? suggested;

  function moveStart(day: string): void {
    form.field('startDay').onChange(day);
    if (endDay === startDay || endDay < day) form.field('endDay').onChange(day);
  }

  return (
    <FormScreen form={form} title={t`Add to the map`} subtitle={t`Everyone sees it, with your username.`} back="/map">
      <ChoiceField
        label={t`Kind`}
        hint={t(PIN_HINTS[kind])}
        options={optionsOf(PIN_LABELS, PIN_KINDS)}
        {...form.field('kind')}
      />
      <TextField label={t`Title`} {...form.field('title')} />
      {kind !== 'community' && (
        <>
          <Columns>
            <DateField label={t`Start date`} {...form.field('startDay')} onChange={moveStart} />
            <DateField label={t`Start time`} mode="time" {...form.field('startTime')} />
          </Columns>
          <Columns>
            <DateField label={t`End date`} {...form.field('endDay')} />
            <DateField label={t`End time`} mode="time" {...form.field('endTime')} />
          </Columns>
        </>
      )}
      <FieldFrame
        label={t`Place`}
        hint={canDrawMap ? t`Tap the map to choose the place.` : undefined}
        error={form.field('place').error}
      >
        <PlacePicker
          value={place}
          onChange={form.field('place').onChange}
          center={suggested}
          marker={{ label: t(PIN_LABELS[kind]), icon: PIN_ICONS[kind] }}
          fallback={
            <Notice
              text={t`This device cannot draw a map, so the pin goes where you are, or to the town that you searched for.`}
            />
          }
        />
      </FieldFrame>
      <TextField label={t`Note`} multiline {...form.field('note')} />
    </FormScreen>
  );
}
