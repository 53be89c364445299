import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { listHelpRequests, requestHelp, type HelpType } from '@garage/core/help/contracts';
import { areaAround, isUnderWay } from '@garage/core/help/rules';
import { api } from '../../platform/api';
import { useIsOnline } from '../../platform/connection';
import { newId } from '../../platform/ids';
import { LocationProblem, staleFixText } from '../../platform/location/LocationProblem';
import { useLocation, type Whereabouts } from '../../platform/location/useLocation';
import { useApiQuery } from '../../platform/queries';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/useForm';
import { format } from '../../ui/format';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { offerNotifications } from '../notifications/device';
import { locate } from './locate';
import { OtherWays } from './OtherWays';
import { ProblemField } from './ProblemField';
import { RequestList } from './RequestList';
import { StatusCard } from './StatusCard';
import { helpTexts } from './texts';
import { showRequest } from './useStep';

export function RequestHelpScreen(): ReactNode {
  const { t } = useLingui();
  const [id] = useState(newId);
  const isOnline = useIsOnline();
  const { status, fix, age } = useLocation();
  const { mine = [], allowance } = useApiQuery(listHelpRequests, {}).data ?? {};
  const form = useForm({
    initial: { type: null as HelpType | null, note: '' },
    schema: requestHelp.body.pick({ type: true, note: true }),
    texts: helpTexts,
    async onSubmit(problem) {
      const area = areaAround(fix ?? (await locate()));
      showRequest(await api.call(requestHelp, { body: { id, ...problem, ...area } }));
      void offerNotifications();
    },
  });
  const underWay = (
    <RequestList
      title={t`You have already asked`}
      requests={mine.filter((request) => request.role === 'requester' && isUnderWay(request))}
    />
  );

  if (allowance?.nextAt && !form.isDirty) {
    const when = format.dayAndTime(allowance.nextAt);
    return (
      <Screen title={t`Request help`} back="/help">
        <StatusCard
          icon={Hourglass}
          tone="warning"
          title={t`No requests left today`}
          text={t`You can ask drivers again on ${when}.`}
        />
        <OtherWays />
        {underWay}
      </Screen>
    );
  }

  const reason = form.failure;
  const left = allowance?.left;
  return (
    <FormScreen
      form={{ ...form, failure: reason && t`Not sent. ${reason}` }}
      title={t`Request help`}
      subtitle={
        left === undefined ? undefined : plural(left, { one: '# request left today', other: '# requests left today' })
      }
      back="/help"
      submitLabel={t`Send to drivers nearby`}
      onDone={() => router.replace(`/help/${id}`)}
    >
      <LocationNotice status={status} age={age} />
      {(!isOnline || reason !== null || status === 'denied') && <OtherWays />}
      {underWay}
      <ProblemField {...form.field('type')} />
      <TextField
        label={t`Note (optional)`}
        placeholder={t`Silver Prius by the bridge. I have no cables.`}
        multiline
        {...form.field('note')}
      />
    </FormScreen>
  );
}

function LocationNotice({ status, age }: Pick<Whereabouts, 'status' | 'age'>): ReactNode {
  const { t } = useLingui();
  if (age) return <Notice tone="warning" text={t(staleFixText(age))} />;
  if (status === 'denied' || status === 'unavailable')
    return <LocationProblem status={status} need={t`Finding drivers near you needs your location.`} />;
  return (
    <Notice
      icon={LocateFixed}
      title={status === 'located' ? t`Your position is found` : t`Finding your position…`}
      text={t`Drivers see only an area of about 1 km, until you share more.`}
    />
  );
}
