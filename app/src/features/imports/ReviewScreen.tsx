import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { hasCode } from '@garage/core/api/errors';
import { importErrors, type PastImport } from '@garage/core/imports/contracts';
import type { Preview } from '@garage/core/imports/preview';
import { Button, IconButton } from '../../ui/Button';
import { joined } from '../../ui/format';
import { Columns, Row, RowGroup, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { EmptyState, ErrorState, Loading } from '../../ui/states';
import { useIsDesktop } from '../../ui/theme';
import { ColumnMapping } from './ColumnMapping';
import { FoundVehicle } from './FoundVehicle';
import { ImportBar } from './ImportBar';
import { ProblemList } from './ProblemList';
import { Questions } from './Questions';
import { FORMAT_LABELS, importErrorText } from './texts';
import { UndoButton } from './UndoButton';
import { useReview, type Review } from './useReview';

export function ReviewScreen({
  file,
  importId,
  onClose,
}: {
  file: File;
  importId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const review = useReview(file, importId);
  const { data: preview, error, refetch } = review.preview;
  const done = review.importing.data;
  const rows = preview?.rows.read ?? 0;

  function content(): ReactNode {
    if (preview) return <Findings review={review} preview={preview} />;
    if (!error) return <Loading text={t`Reading the file`} />;
    if (!hasCode(error, ...Object.keys(importErrors))) return <ErrorState error={error} onRetry={refetch} />;
    const action = { label: t`Choose another file`, onPress: onClose };
    return (
      <EmptyState
        icon={FileX}
        tone="warning"
        title={t`This file cannot be imported`}
        text={importErrorText(error)}
        action={action}
      />
    );
  }

  return (
    <Screen
      title={t`Import records`}
      back="/profile"
      width="wide"
      footer={preview && !done && <ImportBar review={review} preview={preview} />}
    >
      {done ? (
        <Imported done={done} onClose={onClose} />
      ) : (
        <>
          <RowGroup>
            <ListRow
              icon={FileSpreadsheet}
              title={file.name}
              subtitle={
                preview && joined(t(FORMAT_LABELS[preview.format]), plural(rows, { one: '# row', other: '# rows' }))
              }
              controls={
                <IconButton
                  icon={X}
                  label={t`Close this file`}
                  disabled={review.importing.isPending}
                  onPress={onClose}
                />
              }
            />
          </RowGroup>
          {content()}
        </>
      )}
    </Screen>
  );
}

function Findings(props: { review: Review; preview: Preview }): ReactNode {
  const { review, preview } = props;
  const isDesktop = useIsDesktop();
  const hasQuestions = [...preview.questions, ...preview.answered].some(({ option }) => option !== 'vehicles');
  const vehicles = preview.vehicles.map((vehicle) => (
    <FoundVehicle key={vehicle.key} review={review} found={vehicle} />
  ));
  return (
    <Columns stackOnPhone>
      <Stack gap="lg">
        {hasQuestions && <Questions {...props} />}
        {!isDesktop && vehicles}
        <ProblemList preview={preview} />
        {preview.tables.length > 0 && <ColumnMapping {...props} />}
      </Stack>
      {isDesktop && <Stack gap="lg">{vehicles}</Stack>}
    </Columns>
  );
}

function Imported({ done, onClose }: { done: PastImport; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { records } = done;
  return (
    <Stack gap="none">
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={plural(records, { one: '# record imported', other: '# records imported' })}
        text={t`Your history is in the garage now, on all your devices.`}
        action={{ label: t`Open the garage`, href: '/', onPress: onClose }}
      />
      <Row wrap justify="center">
        <Button variant="plain" compact label={t`Import another file`} onPress={onClose} />
        {records > 0 && <UndoButton past={done} onUndone={onClose} />}
      </Row>
    </Stack>
  );
}
