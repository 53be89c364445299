import { msg } from '@lingui/core/macro';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { use } from 'react';
import type { dossierErrors } from '@garage/core/dossier/contracts';
import type { Language } from '@garage/core/measures/languages';
import { handOver } from '../../platform/files/showing';
import type { Bytes } from '../../platform/files/types';
import { currentLanguage } from '../../platform/language';
import type { ErrorTexts } from '../../ui/errorText';
import { useGarage } from '../garage/GarageProvider';
import { ReadOnly } from '../garage/readOnly';
import { sendEverything, sendingTexts } from '../garage/sync/sendEverything';

export const pdfTexts: ErrorTexts<typeof dossierErrors> = {
  ...sendingTexts,
  dossier_too_long: msg`This history is too long for one PDF. Leave out the notes, or use the public link.`,
  no_public_link: msg`The sheet carries the public link. Create the link first.`,
};

/** Fetches a PDF and hands it to the user. The server draws it, so the owner's unsent edits go there first. */
export function usePdf(
  name: string,
  download: (language: Language) => Promise<Bytes>,
): UseMutationResult<void, Error, void> {
  const garage = useGarage();
  const isReadOnly = use(ReadOnly);
  return useMutation({
    async mutationFn() {
      if (!isReadOnly) await sendEverything(garage);
      await handOver(await download(currentLanguage()), `${name}.pdf`, 'application/pdf');
    },
  });
}
