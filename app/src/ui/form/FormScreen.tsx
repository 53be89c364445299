import { useLingui } from '@lingui/react/macro';
import { usePreventRemove } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { confirm } from '../confirm';
import { goBack } from '../navigation';
import { Screen } from '../Screen';
import { SubmitButton } from './SubmitButton';
import type { FormStatus } from './useForm';

interface Props {
  form: FormStatus;
  title: string;
  subtitle?: string;
  back: string;
  submitLabel?: string;
  actions?: ReactNode;
  /** Where to go once saved; by default, back. Navigate here and not in `onSubmit`, when the form still guards its text. */
  onDone?: () => void;
  /** Lets the screen go without a question, as when its record was just deleted. */
  isAbandoned?: boolean;
  /** The field at fault may be out of view, so Save points to it too. */
  isLong?: boolean;
  children: ReactNode;
}

/** A screen that is one form. Save stays in view, and what was typed is never dropped without a question. */
export function FormScreen({
  form,
  submitLabel,
  onDone,
  isAbandoned = false,
  isLong,
  children,
  ...screen
}: Props): ReactNode {
  const { t } = useLingui();
  const [isDiscarded, setIsDiscarded] = useState(false);
  const isFinished = form.isSubmitted || isAbandoned;

  usePreventRemove(form.isDirty && !isFinished && !isDiscarded, ({ repeat }) => {
    void confirm({
      title: t`Discard your changes?`,
      text: t`What you typed has not been saved.`,
      confirmLabel: t({ message: 'Discard', context: 'leave without saving' }),
      cancelLabel: t`Keep editing`,
      destructive: true,
    }).then((isConfirmed) => {
      if (!isConfirmed) return;
      setIsDiscarded(true);
      repeat();
    });
  });

  const leave = useEffectEvent(() => (onDone ? onDone() : goBack(screen.back)));
  useEffect(() => {
    if (isFinished) leave();
  }, [isFinished]);

  const failure = isLong && form.hasErrors ? t`Some fields need correcting. They are marked in red.` : form.failure;
  return (
    <Screen
      {...screen}
      footer={<SubmitButton form={{ ...form, failure }} label={submitLabel ?? t`Save`} busy={isFinished} />}
    >
      {children}
    </Screen>
  );
}
