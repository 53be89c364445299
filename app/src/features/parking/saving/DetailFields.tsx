import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { ParkingDetails } from '@garage/core/parking/pin';
import { TextField } from '../../../ui/form/TextField';
import type { Form } from '../../../ui/form/useForm';
import { Columns } from '../../../ui/layout';

const AS_ON_THE_SIGN = { autoCorrect: false, autoComplete: 'off' } as const;

export function DetailFields({ form }: { form: Form<ParkingDetails> }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Columns>
        <TextField label={t`Floor`} {...AS_ON_THE_SIGN} {...form.field('floor')} />
        <TextField label={t`Spot`} {...AS_ON_THE_SIGN} {...form.field('spot')} />
      </Columns>
      <TextField
        label={t`Note`}
        hint={t`A landmark helps, such as the nearest lift or the colour of the zone.`}
        {...form.field('note')}
      />
    </>
  );
}
