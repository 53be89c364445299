import { useLingui } from '@lingui/react/macro';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { MAX_FILE_BYTES, MAX_FILE_MB } from '@garage/core/api/uploads';
import { pickPdf, pickPhotos } from '../../platform/files/pickers';
import { PermissionDenied, type PickedFile } from '../../platform/files/types';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Row, Stack } from '../layout';
import { Notice } from '../Notice';
import { PermissionNotice } from '../PermissionNotice';
import { useIsDesktop } from '../theme';

interface Props {
  onPick: (files: [PickedFile, ...PickedFile[]]) => unknown;
  /** How many photos may be chosen at once. */
  limit?: number;
  allowPdf?: boolean;
}

/** Buttons for the camera, the photo library and PDFs, with whatever went wrong beneath them. */
export function FilePicker({ onPick, limit = 1, allowPdf }: Props): ReactNode {
  const { t } = useLingui();
  const isDesktop = useIsDesktop();
  const [problem, setProblem] = useState<'denied' | 'too_large' | 'failed' | null>(null);
  // Reading a file takes a while, and another may be picked meanwhile.
  const latestOnPick = useRef(onPick);
  useEffect(() => void (latestOnPick.current = onPick));

  async function pick(open: () => Promise<PickedFile[]>): Promise<void> {
    setProblem(null);
    try {
      const files = await open();
      const [first, ...rest] = files;
      if (files.some(({ bytes }) => bytes.length > MAX_FILE_BYTES)) setProblem('too_large');
      else if (first) latestOnPick.current([first, ...rest]);
    } catch (error) {
      setProblem(error instanceof PermissionDenied ? 'denied' : 'failed');
    }
  }

  const Buttons = isDesktop ? Row : ButtonRow;
  return (
    <Stack gap="sm">
      <Buttons>
        {!isDesktop && (
          <Button
            compact
            variant="secondary"
            icon={Camera}
            label={t`Take photo`}
            onPress={() => pick(() => pickPhotos('camera'))}
          />
        )}
        <Button
          compact
          variant="secondary"
          icon={Images}
          label={t`Choose photo`}
          onPress={() => pick(() => pickPhotos('library', limit))}
        />
        {allowPdf && (
          <Button compact variant="secondary" icon={FileText} label={t`Choose PDF`} onPress={() => pick(pickPdf)} />
        )}
      </Buttons>
      {problem === 'denied' && <PermissionNotice text={t`The app may not use the camera or your photos.`} />}
      {problem === 'too_large' && (
        <Notice tone="danger" text={t`A file can be at most ${MAX_FILE_MB} MB. Choose a smaller one.`} />
      )}
      {problem === 'failed' && <Notice tone="danger" text={t`That file could not be read. Try another.`} />}
    </Stack>
  );
}
