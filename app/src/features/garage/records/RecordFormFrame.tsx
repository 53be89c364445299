import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState, type ReactNode } from 'react';
import { vehicleName, type ChildTable } from '@garage/core/garage/tables';
import { IconButton } from '../../../ui/Button';
import { FormScreen } from '../../../ui/form/FormScreen';
import type { FormStatus } from '../../../ui/form/useForm';
import { useGarage } from '../GarageProvider';
import { KINDS, tabHref } from '../kinds';
import { deleteWithUndo } from './deleteWithUndo';
import type { RecordFormProps } from './useRecordForm';

type Props = Omit<RecordFormProps<ChildTable>, 'draft'> & { form: FormStatus; children: ReactNode };

/** The screen around the fields of every kind of record. */
export function RecordFormFrame({ table, id, records: { vehicle }, isNew, form, children }: Props): ReactNode {
  const { t } = useLingui();
  const garage = useGarage();
  const [isDeleted, setIsDeleted] = useState(false);
  const remove = (): Promise<void> => deleteWithUndo(garage, table, id).then(() => setIsDeleted(true));
  return (
    <FormScreen
      form={form}
      title={t(isNew ? KINDS[table].add : KINDS[table].edit)}
      subtitle={vehicleName(vehicle)}
      back={tabHref(vehicle.id, table)}
      actions={!isNew && <IconButton icon={Trash} color="danger" label={t`Delete`} onPress={remove} />}
      isAbandoned={isDeleted}
    >
      <Fields isSaving={form.isSubmitting || form.isSubmitted}>{children}</Fields>
    </FormScreen>
  );
}

/** Not redrawn in the moment that saving takes, since the screen is about to close. */
const Fields = memo(
  function Fields({ children }: { isSaving: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_, next) => next.isSaving,
);
