import type { ReactNode } from 'react';
import { ChipChoice, type Option } from '../Chip';
import { FieldFrame, type FieldLabels } from './FieldFrame';
import type { FieldBinding } from './useForm';

type Props<Value> = FieldLabels & FieldBinding<Value> & { options: Option<NoInfer<Value>>[] };

/** One of a few options, all in view. For many, use `SelectField`. */
export const ChoiceField = <Value extends string | number>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode => (
  <FieldFrame label={label} hint={hint} error={error}>
    <ChipChoice label={label} options={options} value={value} onChange={onChange} />
  </FieldFrame>
);
