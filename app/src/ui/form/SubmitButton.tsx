import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';
import type { FormStatus } from './useForm';

/** A form's main button, under the reason why its last attempt failed. */
export const SubmitButton = ({ form, busy, ...button }: ButtonProps & { form: FormStatus }): ReactNode => (
  <>
    {form.failure ? <Notice tone="danger" text={form.failure} /> : null}
    <Button busy={form.isSubmitting || busy} onPress={form.submit} {...button} />
  </>
);
