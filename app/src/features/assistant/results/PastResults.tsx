import { useLingui } from '@lingui/react/macro';
import Camera from 'lucide-react-native/icons/camera';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { highestUrgency } from '@garage/core/assistant/analysis';
import type { CheckSummary } from '@garage/core/assistant/contracts';
import { format, joined } from '../../../ui/format';
import { RowGroup, Section } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { Loaded } from '../../../ui/states';
import { OlderChecksButton } from '../OlderChecksButton';
import { useChecks } from '../useChecks';
import { UrgencyBadge } from './badges';

export function PastResults(): ReactNode {
  const { t } = useLingui();
  const checks = useChecks();
  return (
    <Section title={t`Past results`}>
      <Loaded query={checks}>
        {(all) =>
          all.length === 0 ? (
            <Notice tone="neutral" text={t`Run your first check, and its result will be kept here.`} />
          ) : (
            <RowGroup>
              {all.map((check) => (
                <ResultRow key={check.id} check={check} />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      <OlderChecksButton checks={checks} />
    </Section>
  );
}

function ResultRow({ check }: { check: CheckSummary }): ReactNode {
  const { t } = useLingui();
  const urgency = highestUrgency(check.causes);
  return (
    <ListRow
      icon={check.mode === 'damage' ? Camera : Stethoscope}
      title={check.description || t`Damage check`}
      subtitle={joined(check.vehicleName, format.fromNow(check.createdAt))}
      href={`/assistant/${check.id}`}
    >
      {check.mode === 'symptom' && urgency && <UrgencyBadge urgency={urgency} />}
    </ListRow>
  );
}
