import { useLingui } from '@lingui/react/macro';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { getPlan } from '@garage/core/plans/contracts';
import { useApiQuery } from '../../platform/queries';
import { ListRow } from '../../ui/ListRow';
import { planText } from './texts';

export function PlanRow(): ReactNode {
  const { t } = useLingui();
  const { data } = useApiQuery(getPlan, {});
  return <ListRow icon={Sparkles} title={t`Plan`} subtitle={data && planText(data.plusUntil)} href="/plus" />;
}
