import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import type { Preview } from '@garage/core/imports/preview';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { format, joined } from '../../ui/format';
import { Card, Divider, Section, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { FigureLine } from './FigureLine';

const SHOWN = { first: 5, more: 50 };

/** Accounts for every row of the file. */
export function ProblemList({ preview: { rows, problems } }: { preview: Preview }): ReactNode {
  const { t } = useLingui();
  const [shown, setShown] = useState(SHOWN.first);
  const remaining = format.number(problems.length - shown);
  return (
    <Section title={t`Rows`}>
      <Card>
        <Stack gap="sm">
          <FigureLine label={t`To import`} value={format.number(rows.imported)} />
          <FigureLine label={t`Already in your garage`} value={format.number(rows.known)} />
          <FigureLine label={t`Left out`} value={format.number(rows.skipped)} />
        </Stack>
        {problems.length > 0 && <Divider />}
        {problems.slice(0, shown).map(({ sheet, message, skipped }, index) => (
          <Stack key={index} gap="xs">
            <Badge tone={skipped ? 'warning' : 'neutral'} label={skipped ? t`Left out` : t`Worth checking`} />
            <Text variant="caption">{joined(sheet, message)}</Text>
          </Stack>
        ))}
        {problems.length > shown && (
          <Button
            variant="plain"
            compact
            label={t`Show more (${remaining})`}
            onPress={() => setShown(shown + SHOWN.more)}
          />
        )}
      </Card>
    </Section>
  );
}
