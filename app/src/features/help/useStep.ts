import { getHelpRequest, type acceptHelpRequest, type HelpRequest } from '@garage/core/help/contracts';
import { queryClient, queryKeyOf, useApiMutation } from '../../platform/queries';
import type { ButtonProps } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { toastError } from '../../ui/toast';
import { helpTexts } from './texts';

type Step = Omit<typeof acceptHelpRequest, 'path' | 'summary'> & { path: string; summary: string };

/** Lets the request's screen open on this answer, which matters where the signal comes and goes. */
export const showRequest = (request: HelpRequest): void =>
  void queryClient.setQueryData(queryKeyOf(getHelpRequest, { params: { requestId: request.id } }), request);

interface StepOptions {
  /** Asked first. */
  question?: Parameters<typeof confirm>[0];
  onDone?: () => void;
}

/** What a button needs to take one step on a request. */
export function useStep(
  step: Step,
  { id }: HelpRequest,
  { question, onDone }: StepOptions = {},
): Pick<ButtonProps, 'busy' | 'onPress'> {
  const { isPending, mutateAsync } = useApiMutation(step, { refreshes: [getHelpRequest] });
  return {
    busy: isPending,
    async onPress() {
      if (question && !(await confirm(question))) return;
      await mutateAsync({ params: { requestId: id } }).then(onDone, (error: unknown) => toastError(error, helpTexts));
    },
  };
}
