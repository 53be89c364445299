import { useLingui } from '@lingui/react/macro';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { putBack } from '../../../store/garage/attention';
import { Button } from '../../../ui/Button';
import { List } from '../../../ui/List';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { toastError } from '../../../ui/toast';
import { useGarage, useGarageContents } from '../GarageProvider';
import { AttentionRow } from './AttentionRow';

export function AttentionScreen(): ReactNode {
  const { t } = useLingui();
  const garage = useGarage();
  const items = useGarageContents(({ attention }) => attention);
  const restoredIds = items.filter(({ reason }) => reason === 'restored').map(({ id }) => id);

  return (
    <Screen
      title={t`Needs attention`}
      back="/"
      scroll={false}
      footer={
        restoredIds.length > 0 && (
          <Button label={t`Put everything back`} onPress={() => putBack(garage, restoredIds).catch(toastError)} />
        )
      }
    >
      <List
        items={items}
        keyOf={({ id }) => id}
        header={
          items.length > 0 && (
            <Text color="muted">{t`These exist only on this device. They stay here until you keep or discard them.`}</Text>
          )
        }
        renderItem={(item) => <AttentionRow item={item} />}
        empty={
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title={t`Nothing needs attention`}
            text={t`Whatever the server cannot take will wait here.`}
            action={{ label: t`Back to the garage`, href: '/' }}
          />
        }
      />
    </Screen>
  );
}
