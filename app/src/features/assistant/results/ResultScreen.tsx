import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { deleteCheck, getCheck } from '@garage/core/assistant/contracts';
import { api } from '../../../platform/api';
import { useApiQuery } from '../../../platform/queries';
import { IconButton } from '../../../ui/Button';
import { confirm } from '../../../ui/confirm';
import { format, joined } from '../../../ui/format';
import { goBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/Screen';
import { Loaded } from '../../../ui/states';
import { useIsDesktop } from '../../../ui/theme';
import { toastError } from '../../../ui/toast';
import { BookWorkshop } from './BookWorkshop';
import { Result } from './Result';

export function ResultScreen(): ReactNode {
  const { t } = useLingui();
  const isDesktop = useIsDesktop();
  const { checkId } = useLocalSearchParams<{ checkId: string }>();
  const query = useApiQuery(getCheck, { params: { checkId } });
  const check = query.data;

  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Delete this result?`,
      text: t`Its photos go with it. Whatever you applied to the garage stays.`,
      confirmLabel: t`Delete`,
      destructive: true,
    });
    if (isConfirmed) await api.call(deleteCheck, { params: { checkId } }).then(() => goBack('/assistant'), toastError);
  }

  const book = check && <BookWorkshop check={check} />;
  return (
    <Screen
      title={!check ? t`Result` : check.mode === 'damage' ? t`Damage check` : t`Symptom check`}
      subtitle={check && joined(check.vehicleName, format.dayAt(check.createdAt))}
      back="/assistant"
      width="wide"
      actions={
        <>
          {isDesktop && book}
          {check && <IconButton icon={Trash} label={t`Delete result`} onPress={remove} />}
        </>
      }
      footer={!isDesktop && book}
    >
      <Loaded query={query}>{(loaded) => <Result check={loaded} />}</Loaded>
    </Screen>
  );
}
