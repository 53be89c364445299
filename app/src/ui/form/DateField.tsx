import type { ReactNode } from 'react';
import { FieldFrame, type FieldLabels } from './FieldFrame';
import { MomentInput, type MomentInputProps } from './MomentInput';

/** Holds `YYYY-MM-DD`, or `HH:mm` with `mode="time"`, or nothing. */
export const DateField = ({
  hint,
  mode = 'date',
  ...input
}: FieldLabels & Omit<MomentInputProps, 'mode'> & { mode?: 'date' | 'time' }): ReactNode => (
  <FieldFrame label={input.label} hint={hint} error={input.error}>
    <MomentInput mode={mode} {...input} />
  </FieldFrame>
);
