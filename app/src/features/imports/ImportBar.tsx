import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Preview } from '@garage/core/imports/preview';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useIsDesktop } from '../../ui/theme';
import { useGarage } from '../garage/GarageProvider';
import { importErrorText } from './texts';
import type { Review } from './useReview';

/** The server saves everything in one step. The rest of the bar follows the records back to the device. */
const SAVING_SHARE = 0.2;

export function ImportBar({ review, preview }: { review: Review; preview: Preview }): ReactNode {
  const { t } = useLingui();
  const isDesktop = useIsDesktop();
  const { vehicles, questions, rows } = preview;
  const records = vehicles.reduce((sum, { newRecords }) => sum + newRecords, 0);
  const open = questions.filter(({ option }) => option !== 'vehicles').length;

  if (review.importing.isPending) return <Progress records={records} />;
  if (rows.imported === 0 && rows.known > 0)
    return <Notice tone="success" text={t`Your garage already has these records.`} />;
  if (rows.imported === 0)
    return <Notice tone="warning" text={t`No row can be imported yet. See the reasons, and check the columns.`} />;
  return (
    <>
      {review.importing.error && <Notice tone="danger" text={importErrorText(review.importing.error)} />}
      {vehicles.some((vehicle) => review.faultsOf(vehicle).length > 0) && (
        <Notice tone="danger" text={t`Give the make, model and year of the new vehicle, or choose one of yours.`} />
      )}
      <Stack align={isDesktop ? 'flex-end' : 'stretch'}>
        <Button
          label={
            open > 0
              ? plural(open, { one: 'Answer # question to import', other: 'Answer # questions to import' })
              : plural(records, { one: 'Import # record', other: 'Import # records' })
          }
          disabled={open > 0}
          busy={review.preview.isFetching}
          onPress={review.submit}
        />
      </Stack>
    </>
  );
}

function Progress({ records }: { records: number }): ReactNode {
  const { t } = useLingui();
  const received = useStore(useGarage().sync.status, (status) => status.received);
  const label = received > 0 ? t`Bringing the records to this device` : t`Saving the records`;
  return (
    <Stack gap="sm">
      <Text variant="label">{label}</Text>
      <ProgressBar label={label} share={SAVING_SHARE + ((1 - SAVING_SHARE) * received) / records} />
    </Stack>
  );
}
