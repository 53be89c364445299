import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { highestUrgency } from '@garage/core/assistant/analysis';
import type { Check } from '@garage/core/assistant/contracts';
import { Card, Columns, Row, Section, Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { StopDrivingCard } from '../StopDrivingCard';
import { SuggestionList } from '../suggestions/SuggestionList';
import { Complaints } from './Complaints';
import { DamagePhoto } from './DamagePhoto';
import { CauseList, DamageList } from './findings';

export function Result({ check }: { check: Check }): ReactNode {
  const { t } = useLingui();
  const { description, photoIds, causes, damage, suggestions, complaints, isCanned } = check;
  const mayBeUnsafe = highestUrgency(causes) === 'high' || damage?.some(({ severity }) => severity === 'severe');
  return (
    <Columns stackOnPhone>
      <Stack gap="lg">
        <Card gap="xs">
          <Text variant="caption" color="muted">{t`You asked about`}</Text>
          {description ? <Text selectable>{description}</Text> : null}
          {photoIds.length > 0 && (
            <Row gap="sm">
              {photoIds.map((id, index) => (
                <DamagePhoto key={index} id={id} number={index + 1} />
              ))}
            </Row>
          )}
        </Card>
        <Notice
          tone="neutral"
          title={isCanned ? t`Canned answer: no AI looked at this` : undefined}
          text={t`This is not a substitute for a mechanic's inspection.`}
        />
        {damage && (
          <Section title={t`Visible damage`}>
            <DamageList damage={damage} />
          </Section>
        )}
        {causes.length > 0 && (
          <Section title={damage ? t`Possible hidden damage` : t`Possible causes`}>
            <CauseList causes={causes} />
          </Section>
        )}
        {mayBeUnsafe && <StopDrivingCard />}
      </Stack>
      <Stack gap="lg">
        {suggestions.length > 0 && (
          <Section title={t`Suggestions`}>
            <SuggestionList check={check} />
          </Section>
        )}
        {complaints && <Complaints complaints={complaints} />}
      </Stack>
    </Columns>
  );
}
