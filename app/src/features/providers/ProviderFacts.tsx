import { plural, t } from '@lingui/core/macro';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { openingAt, type WeeklyHours } from '@garage/core/providers/hours';
import type { ProviderSummary } from '@garage/core/providers/listing';
import { localDayOf, localTimeOf } from '@garage/core/measures/localTime';
import { DAY_MS } from '@garage/core/measures/time';
import { format } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';
import { dayText } from './localFormat';
import { SampleMark } from './sources';

type Facts = Pick<ProviderSummary, 'rating' | 'ratingCount' | 'hours' | 'source'>;

const SPACED = { columnGap: space.sm };

/** Its rating, whether it is open now, and whether it is a sample. What is not known is left out. */
export function ProviderFacts({ provider: { rating, ratingCount, hours, source } }: { provider: Facts }): ReactNode {
  if (rating === null && !hours && source !== 'sample') return null;
  return (
    <Row gap="none" wrap style={SPACED}>
      {rating !== null && <Rating rating={rating} count={ratingCount} />}
      {hours && <Opening hours={hours} />}
      <SampleMark source={source} />
    </Row>
  );
}

function Rating({ rating, count }: { rating: number; count: number }): ReactNode {
  const { star } = useColors();
  const stars = format.number(rating, 1);
  const label = plural(count, { one: `Rated ${stars} after # visit`, other: `Rated ${stars} after # visits` });
  return (
    <Row gap="xs" accessible role="img" aria-label={label}>
      <Star size={14} color={star} fill={star} />
      <Text variant="label">{stars}</Text>
      <Text variant="caption" color="muted">{`(${format.number(count)})`}</Text>
    </Row>
  );
}

function Opening({ hours }: { hours: WeeklyHours }): ReactNode {
  const now = new Date();
  const opening = openingAt(hours, now);
  return (
    <Text variant="caption" color={opening.isOpen ? 'success' : 'muted'}>
      {openingText(opening, now)}
    </Text>
  );
}

function openingText({ isOpen, until }: ReturnType<typeof openingAt>, now: Date): string {
  if (!until) return isOpen ? t`Open now, 24 hours` : t`Closed`;
  const time = localTimeOf(until);
  const weekday = dayText(localDayOf(until), 'EEE');
  if (isOpen && Date.parse(until) - now.getTime() > DAY_MS) return t`Open now, until ${weekday} ${time}`;
  if (isOpen) return t`Open now, until ${time}`;
  if (localDayOf(until) === localDayOf(now)) return t`Closed, opens at ${time}`;
  return t`Closed, opens ${weekday} ${time}`;
}
