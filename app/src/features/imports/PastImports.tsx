import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { listImports, type PastImport } from '@garage/core/imports/contracts';
import { useApiQuery } from '../../platform/queries';
import { format, joined } from '../../ui/format';
import { RowGroup, Section } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Loaded } from '../../ui/states';
import { UndoButton } from './UndoButton';

export function PastImports(): ReactNode {
  const { t } = useLingui();
  return (
    <Section title={t`Earlier imports`}>
      <Loaded query={useApiQuery(listImports, {})}>
        {(imports) =>
          imports.length === 0 ? (
            <Notice
              tone="neutral"
              text={t`Each import is listed here, and can be undone. Importing the same file twice adds nothing.`}
            />
          ) : (
            <RowGroup>
              {imports.map((past) => (
                <PastImportRow key={past.id} past={past} />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Section>
  );
}

function PastImportRow({ past }: { past: PastImport }): ReactNode {
  const { fileName, records, importedAt } = past;
  return (
    <ListRow
      icon={FileSpreadsheet}
      title={fileName}
      subtitle={joined(plural(records, { one: '# record', other: '# records' }), format.dayAt(importedAt))}
      controls={<UndoButton past={past} />}
    />
  );
}
