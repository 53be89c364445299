import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import type { useChecks } from './useChecks';

export function OlderChecksButton({ checks }: { checks: ReturnType<typeof useChecks> }): ReactNode {
  const { t } = useLingui();
  if (!checks.hasNextPage) return null;
  return (
    <Button variant="plain" label={t`Show older`} busy={checks.isFetchingNextPage} onPress={checks.fetchNextPage} />
  );
}
