import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Notice } from '../../../ui/Notice';
import { useGarageContents } from '../GarageProvider';

export function AttentionBanner(): ReactNode {
  const { t } = useLingui();
  const count = useGarageContents(({ attention }) => attention.length);
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t`Needs attention`}
      text={plural(count, { one: '# record could not be synced.', other: '# records could not be synced.' })}
      action={{ label: t`Review`, href: '/attention' }}
    />
  );
}
