import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { errors, hasCode } from '@garage/core/api/errors';
import { getProvider } from '@garage/core/providers/contracts';
import type { ProviderPage } from '@garage/core/providers/listing';
import { useApiQuery } from '../../platform/queries';
import { Screen } from '../../ui/Screen';
import { ErrorState, Loading } from '../../ui/states';

interface Props {
  /** The screen's title until the provider is there. */
  title: string;
  /** For the screens on which members edit it. */
  mustBeMine?: boolean;
  children: (provider: ProviderPage) => ReactNode;
}

/** Loads the provider that the address names. */
export function ProviderInAddress({ title, mustBeMine, children }: Props): ReactNode {
  const { providerId } = useLocalSearchParams<{ providerId: string }>();
  const { data, error, refetch, isFetchedAfterMount } = useApiQuery(getProvider, { params: { providerId } });
  // A form that opened on a remembered answer would undo a colleague's changes.
  const provider = mustBeMine && !isFetchedAfterMount ? undefined : data;
  if (provider && (provider.isMine || !mustBeMine)) return children(provider);

  const failure = provider || hasCode(error, 'invalid') ? errors.not_found() : error;
  return (
    <Screen title={title} back={mustBeMine ? '/business' : '/providers'}>
      {failure ? <ErrorState error={failure} onRetry={refetch} /> : <Loading />}
    </Screen>
  );
}
