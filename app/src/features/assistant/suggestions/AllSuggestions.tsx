import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { format, joined } from '../../../ui/format';
import { Stack } from '../../../ui/layout';
import { EmptyState, Loaded } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { OlderChecksButton } from '../OlderChecksButton';
import { useChecks } from '../useChecks';
import { SuggestionList } from './SuggestionList';

/** The parts and services of stored results. Looking at them costs nothing. */
export function AllSuggestions(): ReactNode {
  const { t } = useLingui();
  const checks = useChecks();
  const suggesting = checks.data?.filter(({ suggestions }) => suggestions.length > 0);

  if (suggesting?.length === 0 && !checks.hasNextPage) {
    return (
      <EmptyState
        icon={Wrench}
        title={t`No suggestions yet`}
        text={t`Each check suggests parts and services, which you can apply to your garage.`}
        action={{ label: t`Describe a symptom`, onPress: () => router.setParams({ tab: 'symptom' }) }}
      />
    );
  }
  return (
    <Loaded query={{ data: suggesting, error: checks.error, refetch: checks.refetch }}>
      {(shown) => (
        <>
          {shown.map((check) => (
            <Stack key={check.id} gap="sm">
              <Stack gap="none">
                <Text variant="label" numberOfLines={1}>
                  {check.description || t`Damage check`}
                </Text>
                <Text variant="caption" color="muted">
                  {joined(check.vehicleName, format.fromNow(check.createdAt), check.isCanned && t`Canned answer`)}
                </Text>
              </Stack>
              <SuggestionList check={check} />
            </Stack>
          ))}
          <OlderChecksButton checks={checks} />
          <Text variant="caption" color="muted">{t`This is not a substitute for a mechanic's inspection.`}</Text>
        </>
      )}
    </Loaded>
  );
}
