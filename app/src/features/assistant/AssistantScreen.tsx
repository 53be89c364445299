import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { getAllowance } from '@garage/core/assistant/contracts';
import { useApiQuery } from '../../platform/queries';
import { Columns, Stack } from '../../ui/layout';
import { useAddressTab } from '../../ui/navigation';
import { optionsOf } from '../../ui/options';
import { Screen } from '../../ui/Screen';
import { useIsDesktop } from '../../ui/theme';
import { TabStrip } from '../../ui/TabStrip';
import { AllowanceMeter } from './AllowanceMeter';
import { AskButton } from './asking/AskButton';
import { QuestionFields } from './asking/QuestionFields';
import { useQuestionForm } from './asking/useQuestionForm';
import { PastResults } from './results/PastResults';
import { StopDrivingCard } from './StopDrivingCard';
import { AllSuggestions } from './suggestions/AllSuggestions';

const TABS = { symptom: msg`Symptoms`, damage: msg`Damage`, suggestions: msg`Suggestions` };

export function AssistantScreen(): ReactNode {
  const { t } = useLingui();
  const isDesktop = useIsDesktop();
  const allowance = useApiQuery(getAllowance, {});
  const [tab, setTab] = useAddressTab(['symptom', 'damage', 'suggestions']);

  // Both forms live here, so that a look at another tab loses nothing.
  const forms = { symptom: useQuestionForm('symptom'), damage: useQuestionForm('damage'), suggestions: null };
  const form = forms[tab];
  const askButton = form?.vehicleId ? <AskButton form={form} allowance={allowance.data} /> : null;

  return (
    <Screen title={t`Assistant`} width="wide" footer={!isDesktop && askButton}>
      <AllowanceMeter allowance={allowance} />
      <Columns stackOnPhone>
        <Stack gap="lg">
          <TabStrip flush tabs={optionsOf(TABS)} value={tab} onChange={setTab} />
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
