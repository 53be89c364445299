import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { HelpRequest, HelpStatus } from '@garage/core/help/contracts';
import { isUnderWay } from '@garage/core/help/rules';
import { Badge } from '../../ui/Badge';
import { Row, RowGroup, Section } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import type { Tone } from '../../ui/theme';
import { PROBLEMS } from './problems';
import { WhenAndWhere } from './WhenAndWhere';

const STATUSES: Record<HelpStatus, { label: MessageDescriptor; tone: Tone }> = {
  open: { label: msg`Waiting`, tone: 'warning' },
  accepted: { label: msg`Accepted`, tone: 'accent' },
  resolved: { label: msg`Resolved`, tone: 'success' },
  cancelled: { label: msg`Cancelled`, tone: 'neutral' },
  expired: { label: msg`Expired`, tone: 'neutral' },
};

/** A titled group of requests, or nothing if there are none. */
export function RequestList({ title, requests }: { title: string; requests: HelpRequest[] }): ReactNode {
  if (requests.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {requests.map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
      </RowGroup>
    </Section>
  );
}

function RequestRow({ request }: { request: HelpRequest }): ReactNode {
  const { t } = useLingui();
  const { id, type, note, role, status, partner } = request;
  const username = partner?.username ?? '';
  const who = role === 'helper' ? t`For @${username}` : t`With help from @${username}`;
  return (
    <ListRow
      icon={PROBLEMS[type].icon}
      tone={isUnderWay(request) ? 'accent' : 'neutral'}
      title={t(PROBLEMS[type].label)}
      subtitle={partner ? who : note}
      href={`/help/${id}`}
    >
      <Row gap="sm" wrap>
        {role !== 'neighbour' && <Badge tone={STATUSES[status].tone} label={t(STATUSES[status].label)} />}
        <WhenAndWhere request={request} />
      </Row>
    </ListRow>
  );
}
