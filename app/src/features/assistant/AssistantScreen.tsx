import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAllowance } from '@garage/core/assistant/contracts';
import { useApiQuery } from '../../platform/queries';
import { Columns, Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { space, useIsDesktop } from '../../ui/theme';
import { TabStrip } from '../../ui/TabStrip';
import { AllowanceMeter } from './AllowanceMeter';
import { AskButton } from './asking/AskButton';
import { QuestionFields } from './asking/QuestionFields';
import { useQuestionForm } from './asking/useQuestionForm';
import { PastResults } from './results/PastResults';
import { StopDrivingCard } from './StopDrivingCard';
import { AllSuggestions } from './suggestions/AllSuggestions';

export function AssistantScreen(): ReactNode {
  const { t } = useLingui();
  const isDesktop = useIsDesktop();
  const allowance = useApiQuery(getAllowance, {});
  const tabs = [
    { value: 'symptom' as const, label: t`Symptoms` },
    { value: 'damage' as const, label: t`Damage` },
    { value: 'suggestions' as const, label: t`Suggestions` },
  ];
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = tabs.find(({ value }) => value === params.tab)?.value ?? 'symptom';

  // Both forms live here, so that a look at another tab loses nothing.
  const forms = { symptom: useQuestionForm('symptom'), damage: useQuestionForm('damage'), suggestions: null };
  const form = forms[tab];
  const askButton = form?.vehicleId ? <AskButton form={form} allowance={allowance.data} /> : null;

  return (
    <Screen title={t`Assistant`} width="wide" footer={!isDesktop && askButton}>
      <AllowanceMeter allowance={allowance} />
      <Columns stackOnPhone>
        <Stack gap="lg">
          <View style={styles.tabs}>
            <TabStrip tabs={tabs} value={tab} onChange={(chosen) => router.setParams({ tab: chosen })} />
          </View>
          {form ? <QuestionFields key={tab} form={form} /> : <AllSuggestions />}
          {isDesktop && askButton}
        </Stack>
        <Stack gap="lg">
          <StopDrivingCard />
          <PastResults />
        </Stack>
      </Columns>
    </Screen>
  );
}

// The strip brings its own margins, for screens without padding.
const styles = StyleSheet.create({ tabs: { marginHorizontal: -space.lg } });
