import { useLingui } from '@lingui/react/macro';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactNode } from 'react';
import type { Dossier } from '@garage/core/dossier/schemas';
import { Columns, Section, Stack } from '../../../ui/layout';
import { List } from '../../../ui/List';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { EntryRow } from './EntryRow';
import { Findings } from './Findings';
import { Summary } from './Summary';

interface Props {
  dossier: Dossier;
  photo: ReactNode;
  /** Notices, above the summary. */
  children?: ReactNode;
}

export function DossierView({ dossier, photo, children }: Props): ReactNode {
  const { t } = useLingui();
  return (
    <List
      items={dossier.entries}
      keyOf={({ position }) => String(position)}
      renderItem={(entry) => <EntryRow entry={entry} unit={dossier.vehicle.distanceUnit} />}
      header={
        <Stack gap="lg">
          {children}
          <Columns stackOnPhone>
            <Summary dossier={dossier} photo={photo} />
            <Findings dossier={dossier} />
          </Columns>
          <Section title={t`Timeline`}>
            <Text variant="caption" color="muted">
              {t`Owners write these records. Garage Roadside adds the day on which it received each one, where it came from and whether it was edited, and no owner can change that. It has not inspected the vehicle.`}
            </Text>
          </Section>
        </Stack>
      }
      empty={
        <EmptyState
          icon={FileClock}
          title={t`No history yet`}
          text={t`Service, parts, modifications and costs will appear here.`}
        />
      }
    />
  );
}
