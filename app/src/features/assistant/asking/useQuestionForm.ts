import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { hasCode } from '@garage/core/api/errors';
import { derivedId } from '@garage/core/api/ids';
import { checksLeft, type Allowance } from '@garage/core/assistant/allowance';
import * as contracts from '@garage/core/assistant/contracts';
import { api } from '../../../platform/api';
import type { PickedFile } from '../../../platform/files/types';
import { newId } from '../../../platform/ids';
import { currentLanguage } from '../../../platform/language';
import { queryClient, queryKeyOf, refresh } from '../../../platform/queries';
import { useForm, type Form } from '../../../ui/form/useForm';
import { useGarage, useVehicles } from '../../garage/GarageProvider';
import { ASSISTANT_TEXTS } from '../texts';

// Longer than the server waits for the model, so that its answer arrives.
const TIMEOUT_MS = contracts.ANALYSIS_TIMEOUT_MS + 15_000;

export interface QuestionForm extends Form<contracts.Question> {
  /** The chosen vehicle, or else the first. */
  vehicleId: string | undefined;
  /** The files behind `photoIds`. */
  photos: Map<string, PickedFile & { isUploaded?: boolean }>;
}

/** Says whether the allowance is spent, and if so shows a free user the paywall. */
export function stopsAtLimit(allowance: Allowance): boolean {
  if (checksLeft(allowance) > 0) return false;
  if (allowance.plan === 'free') router.navigate(`/plus?resetsOn=${allowance.resetsOn}`);
  return true;
}

export function useQuestionForm(mode: contracts.Mode): QuestionForm {
  const { sync } = useGarage();
  const vehicleIds = useVehicles().map(({ vehicle }) => vehicle.id);
  const vehicleOf = ({ vehicleId }: contracts.Question): string | undefined =>
    vehicleIds.includes(vehicleId) ? vehicleId : vehicleIds[0];
  const [photos] = useState<QuestionForm['photos']>(() => new Map());
  const draftId = useRef<string>(null);

  async function ask(question: contracts.Question): Promise<contracts.Check> {
    // The vehicle, or its latest service, may not have reached the server yet.
    await sync.syncNow();
    for (const photoId of question.photoIds) {
      const photo = photos.get(photoId);
      if (!photo || photo.isUploaded) continue;
      await api.call(contracts.uploadDamagePhoto, { params: { photoId } }, { upload: photo.bytes });
      photos.set(photoId, { ...photo, isUploaded: true });
    }
    // The same question keeps its id, so an answer that was lost on the way is not paid for twice.
    const asked = { ...question, language: currentLanguage() };
    const id = derivedId((draftId.current ??= newId()), JSON.stringify(asked));
    const check = await api.call(contracts.runCheck, { body: { ...asked, id } }, { timeoutMs: TIMEOUT_MS });
    queryClient.setQueryData(queryKeyOf(contracts.getCheck, { params: { checkId: id } }), check);
    return check;
  }

  const form: Form<contracts.Question> = useForm<contracts.Question, contracts.Question>({
    initial: { mode, vehicleId: '', description: '', photoIds: [] },
    schema: contracts.question,
    read: (values) => ({ ...values, vehicleId: vehicleOf(values) }),
    texts: ASSISTANT_TEXTS,
    async onSubmit(question) {
      try {
        // Another device may have used the last check since the meter was drawn.
        if (stopsAtLimit(await api.call(contracts.getAllowance))) return;
        const { id } = await ask(question).catch((error: unknown) => {
          if (!hasCode(error, 'not_found') || photos.size === 0) throw error;
          // The server removes the photos of a failed check after a day.
          for (const [photoId, photo] of photos) photos.set(photoId, { ...photo, isUploaded: false });
          return ask(question);
        });
        draftId.current = null;
        form.field('description').onChange('');
        form.field('photoIds').onChange([]);
        photos.clear();
        router.navigate(`/assistant/${id}`);
      } finally {
        void refresh(contracts.getAllowance, contracts.listChecks);
      }
    },
  });
  return { ...form, vehicleId: vehicleOf(form.values), photos };
}
