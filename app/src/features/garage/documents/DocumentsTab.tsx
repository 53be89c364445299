import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { urgencyOf } from '@garage/core/garage/reminders';
import type { Row as RecordRow } from '@garage/core/garage/tables';
import { useToday } from '../../../platform/today';
import { Badge } from '../../../ui/Badge';
import { format, joined } from '../../../ui/format';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { DOCUMENT_LABELS } from '../labels';
import { byId, RecordList, type TabProps } from '../records/RecordList';
import type { RecordLine } from '../records/RecordRow';
import { DocumentThumbnail } from './DocumentThumbnail';
import { DocumentViewer } from './DocumentViewer';

export function DocumentsTab({ records }: TabProps): ReactNode {
  const { t } = useLingui();
  const today = useToday();
  const [viewing, setViewing] = useState<{ document: RecordRow<'documents'>; title: string }>();

  function describe(document: RecordRow<'documents'>): RecordLine {
    const type = t(DOCUMENT_LABELS[document.type]);
    const title = document.title || type;
    const day = document.expiresOn && format.day(document.expiresOn);
    const urgency = urgencyOf(document.expiresOn, null, today);
    const badge =
      urgency === 'overdue' ? (
        <Badge tone="danger" label={t`Expired`} />
      ) : (
        urgency !== 'upcoming' && <Badge tone="warning" label={t`Expires soon`} />
      );
    const thumbnail = <DocumentThumbnail file={{ id: document.fileId, kind: document.fileKind }} />;
    const name = (
      <Row>
        {thumbnail}
        <Text grow>{title}</Text>
      </Row>
    );
    return {
      title,
      subtitle: joined(document.title && type, day && t`valid until ${day}`),
      leading: thumbnail,
      badge,
      cells: [name, type, day, badge],
      onPress: () => setViewing({ document, title }),
    };
  }

  return (
    <>
      <RecordList
        records={records}
        table="documents"
        items={[...records.documents].sort((a, b) =>
          (b.receivedAt ?? 'unsent') < (a.receivedAt ?? 'unsent') ? -1 : 1,
        )}
        idOf={byId}
        columns={[{ label: t`Title`, weight: 3 }, { label: t`Type` }, { label: t`Expires on` }, { label: t`Status` }]}
        describe={describe}
      />
      {viewing && <DocumentViewer {...viewing} onClose={() => setViewing(undefined)} />}
    </>
  );
}
