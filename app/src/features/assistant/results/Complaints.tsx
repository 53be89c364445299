import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Complaint, KnownComplaints } from '@garage/core/assistant/complaints';
import { Badge } from '../../../ui/Badge';
import { format, joined } from '../../../ui/format';
import { Card, Row, RowGroup, Section, Stack } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Stat } from '../../../ui/Stat';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { componentName } from './componentNames';

const SHOWN_WHOLE_UP_TO = 320;

export function Complaints({ complaints }: { complaints: KnownComplaints }): ReactNode {
  const { t } = useLingui();
  const { total, areSamples, matches } = complaints;
  return (
    <Section title={t`Safety complaints`} action={areSamples && <Badge label={t`Sample`} />}>
      {total === 0 ? (
        <Text color="muted">{t`There is no complaint data for this car. That does not mean it has no faults.`}</Text>
      ) : (
        <>
          {matches.length === 0 ? (
            <Text color="muted">{t`No complaint matched your words. Complaints are written in English.`}</Text>
          ) : (
            <RowGroup>
              {matches.map((complaint) => (
                <ComplaintRow key={complaint.odiNumber} complaint={complaint} />
              ))}
            </RowGroup>
          )}
          <MostReported {...complaints} />
          <Text variant="caption" color="muted">
            {areSamples
              ? t`These complaints are invented samples.`
              : t`Owners' unverified reports to the US National Highway Traffic Safety Administration (NHTSA). A count is not a failure rate.`}
          </Text>
        </>
      )}
    </Section>
  );
}

function MostReported({ total, topComponents }: KnownComplaints): ReactNode {
  const { t } = useLingui();
  return (
    <Card>
      <Stat label={t`Complaints about this model and year`} value={format.number(total)} />
      {topComponents.map(({ name, count }) => (
        <Stack key={name} gap="xs">
          <Row>
            <Text variant="label" grow>
              {componentName(name)}
            </Text>
            <Text variant="label" color="muted" tabular>
              {format.number(count)}
            </Text>
          </Row>
          <ProgressBar label={componentName(name)} share={count / total} />
        </Stack>
      ))}
    </Card>
  );
}

function ComplaintRow({ complaint: { odiNumber, components, summary, excerpt } }: { complaint: Complaint }): ReactNode {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const isLong = summary.length > SHOWN_WHOLE_UP_TO;
  const words = (
    <Stack gap="xs" style={styles.complaint}>
      <Text variant="caption" color="muted">
        {joined(...components.map(componentName), `#${odiNumber}`)}
      </Text>
      <Text variant="label" style={styles.summary}>
        {isLong && !isOpen ? `${summary.startsWith(excerpt) ? '' : '…'}${excerpt}…` : summary}
      </Text>
      {isLong && (
        <Text variant="label" color="accent">
          {isOpen ? t`Show less` : t`Read all`}
        </Text>
      )}
    </Stack>
  );
  if (!isLong) return words;
  return (
    <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
      {words}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  complaint: { paddingHorizontal: space.lg, paddingVertical: space.md },
  summary: { fontWeight: '400' },
});
