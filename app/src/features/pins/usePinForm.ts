import { msg } from '@lingui/core/macro';
import { useState } from 'react';
import { addDays } from '@garage/core/measures/days';
import type { Position } from '@garage/core/measures/geo';
import type { Instant } from '@garage/core/measures/time';
import { createPin, PINS_A_DAY, type pinErrors, type PinKind } from '@garage/core/pins/contracts';
import { scheduleFault } from '@garage/core/pins/lifetime';
import { api } from '../../platform/api';
import { newId } from '../../platform/ids';
import { today } from '../../platform/today';
import { textOfCode, type ErrorTexts } from '../../ui/errorText';
import { useForm, type Form } from '../../ui/form/useForm';
import { lastAddedPin } from './lastAdded';

const texts: ErrorTexts<typeof pinErrors> & ErrorTexts = {
  times_missing: msg`Choose when it starts and ends.`,
  ends_before_start: msg`The end must come after the start.`,
  already_over: msg`Choose an end that has not passed.`,
  lasts_too_long: msg`It can last 30 days at most.`,
  starts_too_late: msg`It must start within a year.`,
  rate_limited: msg`You can add ${PINS_A_DAY} pins a day. Try again tomorrow.`,
  no_place: msg`Tap the map to choose the place.`,
};

interface Values extends Record<'title' | 'note' | 'startDay' | 'startTime' | 'endDay' | 'endTime', string> {
  kind: PinKind;
  /** Null until the map is tapped. */
  place: Position | null;
}

// A date that is not real has no JSON.
const instantOf = (day: string, time: string): Instant | null => new Date(`${day}T${time}:00`).toJSON();

export function usePinForm(kind: PinKind, suggestedPlace: Position | null): Form<Values> {
  const [id] = useState(newId);
  const tomorrow = addDays(today(), 1);
  const initial: Values = {
    kind,
    title: '',
    note: '',
    place: null,
    startDay: tomorrow,
    startTime: '18:00',
    endDay: tomorrow,
    endTime: '21:00',
  };

  return useForm({
    initial,
    schema: createPin.body,
    texts,
    read({ place: tapped, startDay, startTime, endDay, endTime, ...words }, fields) {
      const place = tapped ?? suggestedPlace;
      if (!place) fields.fail('place', textOfCode('no_place', texts));
      const pin = { id, ...words, lat: place?.lat ?? 0, lng: place?.lng ?? 0 };
      if (words.kind === 'community') return pin;
      fields.require('startDay', 'startTime', 'endDay', 'endTime');
      return { ...pin, startsAt: instantOf(startDay, startTime), endsAt: instantOf(endDay, endTime) };
    },
    check(pin, fields) {
      const fault = scheduleFault(pin, new Date());
      if (fault) fields.fail(fault === 'starts_too_late' ? 'startDay' : 'endDay', textOfCode(fault, texts));
    },
    onSubmit: async (body) => lastAddedPin.setState(await api.call(createPin, { body }), true),
  });
}
