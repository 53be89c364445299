import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import type { Row } from '@garage/core/garage/tables';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { DocumentThumbnail } from '../garage/documents/DocumentThumbnail';
import { DocumentViewer } from '../garage/documents/DocumentViewer';
import { useGarage } from '../garage/GarageProvider';
import { DOCUMENT_LABELS } from '../garage/labels';
import { deleteWithUndo } from '../garage/records/deleteWithUndo';

type Document = Row<'documents'>;

const NAMING_THE_OWNER: Document['type'][] = ['licence', 'insurance', 'registration'];

/** The vehicle's documents, to look through and remove before they go to someone else. */
export function PersonalPapers({ documents }: { documents: Document[] }): ReactNode {
  const { t } = useLingui();
  const garage = useGarage();
  const [viewing, setViewing] = useState<{ document: Document; title: string }>();
  if (documents.length === 0) return null;

  return (
    <Section title={t`Personal papers`}>
      <Text variant="caption" color="muted">
        {t`The new owner gets every document here. Delete any that they should not see. To keep a copy, open it and save it first.`}
      </Text>
      <RowGroup>
        {documents.map((document) => {
          const title = document.title || t(DOCUMENT_LABELS[document.type]);
          const remove = (): Promise<void> => deleteWithUndo(garage, 'documents', document.id);
          return (
            <ListRow
              key={document.id}
              title={title}
              leading={<DocumentThumbnail file={{ id: document.fileId, kind: document.fileKind }} />}
              onPress={() => setViewing({ document, title })}
              controls={<IconButton icon={Trash} color="muted" label={t`Delete ${title}`} onPress={remove} />}
            >
              {NAMING_THE_OWNER.includes(document.type) && <Badge tone="warning" label={t`May show your name`} />}
            </ListRow>
          );
        })}
      </RowGroup>
      {viewing && <DocumentViewer {...viewing} onClose={() => setViewing(undefined)} />}
    </Section>
  );
}
