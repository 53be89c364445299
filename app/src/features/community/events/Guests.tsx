import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import type { Person } from '@garage/core/account/contracts';
import { RowGroup, Section } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Avatar } from '../../account/Avatar';

export function Guests({ guests, going }: { guests: Person[]; going: number }): ReactNode {
  const { t } = useLingui();
  const unlisted = going - guests.length;
  return (
    <Section title={going > 0 ? plural(going, { one: '# going', other: '# going' }) : t`Who is going`}>
      <RowGroup>
        {going === 0 && (
          <ListRow
            icon={UsersRound}
            tone="neutral"
            title={t`Nobody yet`}
            subtitle={t`Be the first to say that you are going.`}
          />
        )}
        {guests.map((guest) => (
          <ListRow
            key={guest.id}
            leading={<Avatar person={guest} />}
            title={`@${guest.username}`}
            href={`/people/${guest.username}`}
          />
        ))}
        {unlisted > 0 && (
          <ListRow
            icon={UsersRound}
            tone="neutral"
            title={plural(unlisted, { one: '# more person', other: '# more people' })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
