import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Stack } from './layout';
import { Text } from './Text';

interface Question {
  title: string;
  text: string;
  /** Names what will happen, such as "Delete vehicle". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const useQuestion = create<(Question & { answer: (isConfirmed: boolean) => void }) | null>(() => null);

/** Asks before something that cannot be undone. */
export const confirm = (question: Question): Promise<boolean> =>
  new Promise((resolve) => {
    const answer = (isConfirmed: boolean): void => {
      useQuestion.setState(null, true);
      resolve(isConfirmed);
    };
    useQuestion.setState({ ...question, answer }, true);
  });

export function ConfirmHost(): ReactNode {
  const { t } = useLingui();
  const question = useQuestion();
  if (!question) return null;
  const { title, text, confirmLabel, cancelLabel = t`Cancel`, destructive, answer } = question;
  return (
    <Dialog title={title} onClose={() => answer(false)}>
      <Text color="muted">{text}</Text>
      <Stack gap="sm">
        <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} onPress={() => answer(true)} />
        <Button label={cancelLabel} variant="plain" onPress={() => answer(false)} />
      </Stack>
    </Dialog>
  );
}
