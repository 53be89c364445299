import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { hasCode } from '@garage/core/api/errors';
import { checksLeft, type Allowance } from '@garage/core/assistant/allowance';
import { Button } from '../../ui/Button';
import { format } from '../../ui/format';
import { Card, Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Stat } from '../../ui/Stat';
import { ErrorNotice } from '../../ui/states';
import { Text } from '../../ui/Text';

export function AllowanceMeter({
  allowance: { data, error },
}: {
  allowance: { data?: Allowance; error: unknown };
}): ReactNode {
  const { t } = useLingui();
  // The screen's banner already says that there is no connection.
  if (!data && error) return hasCode(error, 'offline') ? null : <ErrorNotice error={error} />;

  const label = t`Checks left this month`;
  const limit = data?.limit ?? 0;
  const left = data ? checksLeft(data) : 0;
  const resetDay = data ? format.day(data.resetsOn) : '…';
  return (
    <Card gap="sm">
      <Row>
        <Stack grow>
          <Stat label={label} value={data ? format.number(left) : '…'} unit={data && t`of ${limit}`} />
        </Stack>
        {data && <Button compact variant="secondary" label={data.plan === 'plus' ? 'Plus' : t`Upgrade`} href="/plus" />}
      </Row>
      <ProgressBar label={label} share={left / limit} />
      <Text variant="caption" color="muted">{t`Resets on ${resetDay}`}</Text>
    </Card>
  );
}
