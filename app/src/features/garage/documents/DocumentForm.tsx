import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../../ui/form/ChoiceField';
import { DateField } from '../../../ui/form/DateField';
import { FieldFrame } from '../../../ui/form/FieldFrame';
import { FilePicker } from '../../../ui/form/FilePicker';
import { TextField } from '../../../ui/form/TextField';
import { Card, Row } from '../../../ui/layout';
import { optionsOf } from '../../../ui/options';
import { Text } from '../../../ui/Text';
import { DOCUMENT_LABELS } from '../labels';
import { attach, type AttachedFile } from '../records/attachedFile';
import { RecordFormFrame } from '../records/RecordFormFrame';
import { useRecordForm, type RecordFormProps } from '../records/useRecordForm';
import { DocumentThumbnail } from './DocumentThumbnail';

export function DocumentForm(props: RecordFormProps<'documents'>): ReactNode {
  const { t } = useLingui();
  const { type = 'registration', title = '', expiresOn, fileId, fileKind = 'photo' } = props.draft;
  const stored: AttachedFile | null = fileId ? { id: fileId, kind: fileKind } : null;
  const form = useRecordForm(props, {
    initial: { type, title, expiresOn: expiresOn ?? '', fileId: stored },
    read: ({ fileId: file, ...values }) => ({
      fileId: file?.id,
      fileKind: file?.kind ?? 'photo',
      expiresOn: values.expiresOn || null,
    }),
    editsOf: (edit, { fileId: file }) => [{ ...edit, file: file?.picked?.bytes }],
  });
  const file = form.field('fileId');

  return (
    <RecordFormFrame form={form} {...props}>
      <FieldFrame label={t`Photo or PDF`} error={file.error}>
        <Card>
          {file.value && (
            <Row>
              <DocumentThumbnail file={file.value} size={72} />
              <Text grow numberOfLines={2}>
                {file.value.picked?.name ?? (file.value.kind === 'pdf' ? t`PDF` : t`Photo`)}
              </Text>
            </Row>
          )}
          <FilePicker allowPdf onPick={([picked]) => file.onChange(attach(picked))} />
        </Card>
      </FieldFrame>
      <ChoiceField label={t`Type`} options={optionsOf(DOCUMENT_LABELS)} {...form.field('type')} />
      <TextField label={t`Title`} {...form.field('title')} />
      <DateField
        label={t`Expires on`}
        hint={t`It will show among your reminders.`}
        optional
        {...form.field('expiresOn')}
      />
    </RecordFormFrame>
  );
}
