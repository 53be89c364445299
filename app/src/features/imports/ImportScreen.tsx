import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { pickAnyFile, useFileDrop } from '../../platform/files/anyFile';
import { newId } from '../../platform/ids';
import { Columns } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { toast } from '../../ui/toast';
import { DropZone } from './DropZone';
import { PastImports } from './PastImports';
import { ReviewScreen } from './ReviewScreen';

export function ImportScreen(): ReactNode {
  const { t } = useLingui();
  const [chosen, setChosen] = useState<{ file: File; importId: string }>();
  const take = useCallback((file: File | undefined) => file && setChosen({ file, importId: newId() }), []);
  const isDragging = useFileDrop(take, useIsFocused());
  const choose = (): Promise<void> => pickAnyFile().then(take, () => toast(t`The file could not be opened.`));

  if (chosen) return <ReviewScreen key={chosen.importId} {...chosen} onClose={() => setChosen(undefined)} />;
  return (
    <Screen title={t`Import records`} back="/profile" width="wide">
      <Columns stackOnPhone>
        <DropZone isDragging={isDragging} onChoose={choose} />
        <PastImports />
      </Columns>
    </Screen>
  );
}
