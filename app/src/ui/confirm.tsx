import { useLingui } from '@lingui/react/macro';
import { useEffect, useId, type ReactNode } from 'react';
import { create } from 'zustand';
import { Button } from './Button';
import { Dialog, OverDialogs } from './Dialog';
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

/** The app has one host, and so has each open dialog. The newest asks. */
const useHosts = create<string[]>(() => []);

const HOST = (
  <OverDialogs value={null}>
    <ConfirmHost />
  </OverDialogs>
);

/** Lets everything inside it call `confirm`. */
export const Confirmations = ({ children }: { children: ReactNode }): ReactNode => (
  <>
    <OverDialogs value={HOST}>{children}</OverDialogs>
    {HOST}
  </>
);

function ConfirmHost(): ReactNode {
  const { t } = useLingui();
  const question = useQuestion();
  const id = useId();
  const isNewest = useHosts((hosts) => hosts.at(-1) === id);
  useEffect(() => {
    useHosts.setState((hosts) => [...hosts, id], true);
    return () => useHosts.setState((hosts) => hosts.filter((host) => host !== id), true);
  }, [id]);

  if (!question || !isNewest) return null;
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
