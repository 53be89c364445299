import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { TextField } from '../../../ui/form/TextField';
import type { FieldBinding } from '../../../ui/form/useForm';

export function EvidenceField(binding: FieldBinding<string>): ReactNode {
  const { t } = useLingui();
  return (
    <TextField
      label={t`How can we check that it is yours?`}
      hint={t`Your role, the company's identification number, and a phone to reach you on. Drivers never see this.`}
      multiline
      {...binding}
    />
  );
}
