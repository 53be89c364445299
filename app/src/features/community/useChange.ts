import type { Endpoint, Input } from '@garage/core/api/endpoint';
import { getCommunity, listMembers, listMyCommunities } from '@garage/core/community/communities';
import { getPerson, listContacts } from '@garage/core/community/people';
import { useApiMutation } from '../../platform/queries';
import { toastError } from '../../ui/toast';
import { communityTexts } from './texts';

// Only what is on screen is fetched again.
const SHOWN = [getCommunity, listMembers, listMyCommunities, getPerson, listContacts];

interface Change<E extends Endpoint> {
  run: (input: Input<E>) => void;
  isBusy: boolean;
}

/** A one-tap change to a community or a friendship. The screen follows it, and a failure is shown as a toast. */
export function useChange<E extends Endpoint>(contract: E): Change<E> {
  const { mutateAsync, isPending } = useApiMutation(contract, { refreshes: SHOWN });
  return {
    isBusy: isPending,
    run: (input) => void mutateAsync(input).catch((error: unknown) => toastError(error, communityTexts)),
  };
}
