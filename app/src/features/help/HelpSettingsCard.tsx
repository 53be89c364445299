import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { hasCode } from '@garage/core/api/errors';
import {
  getHelpSettings,
  listHelpRequests,
  optInToHelp,
  optOutOfHelp,
  setHelpRadius,
  type HelpSettings,
} from '@garage/core/help/contracts';
import { areaAround, DEFAULT_RADIUS_KM, MAX_RADIUS_KM, POINTS_FOR_HELP } from '@garage/core/help/rules';
import { api } from '../../platform/api';
import { useLocationPermission } from '../../platform/location/useLocation';
import { refresh, useApiMutation } from '../../platform/queries';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { SwitchField } from '../../ui/form/SwitchField';
import { format } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Card, Divider, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { PermissionNotice } from '../../ui/PermissionNotice';
import { ErrorNotice } from '../../ui/states';
import { Text } from '../../ui/Text';
import { offerNotifications } from '../notifications/device';
import { locate } from './locate';
import { helpTexts } from './texts';
import { noteReportedArea } from './useHelperPosition';

const RADII_KM = [5, DEFAULT_RADIUS_KM, 25, MAX_RADIUS_KM];
const AFFECTED = [getHelpSettings, listHelpRequests];

async function switchHelping(optedIn: boolean): Promise<void> {
  const area = optedIn ? areaAround(await locate()) : null;
  await (area ? api.call(optInToHelp, { body: area }) : api.call(optOutOfHelp));
  noteReportedArea(area);
  if (optedIn) void offerNotifications();
}

export function HelpSettingsCard({ settings }: { settings: HelpSettings }): ReactNode {
  const { t } = useLingui();
  const isDenied = useLocationPermission() === 'denied';
  const helping = useMutation({ mutationFn: switchHelping, onSettled: () => refresh(...AFFECTED) });
  const radius = useApiMutation(setHelpRadius, { refreshes: AFFECTED });
  const points = POINTS_FOR_HELP;

  return (
    <Card>
      <SwitchField
        label={t`Help drivers near me`}
        hint={t`Hear when someone is stuck, and earn ${points} points each time you help.`}
        value={helping.isPending ? helping.variables : settings.optedIn}
        disabled={helping.isPending || (isDenied && !settings.optedIn)}
        onChange={(optedIn) => helping.mutate(optedIn)}
      />
      {isDenied && <PermissionNotice text={t`Helping needs your location.`} />}
      {settings.optedIn && !settings.isReachable && !isDenied && (
        <Notice
          tone="warning"
          text={t`Your position is out of date, so no request reaches you.`}
          action={{ label: t`Update`, onPress: () => helping.mutate(true) }}
        />
      )}
      {!hasCode(helping.error, 'location_denied') && <ErrorNotice error={helping.error} texts={helpTexts} />}
      <Divider />
      <ChoiceField
        label={t`Radius`}
        hint={t`How far you would drive to help, and how far your own requests reach.`}
        options={RADII_KM.map((km) => ({ value: km, label: format.odometer(km, 'km') }))}
        value={radius.isPending ? radius.variables.body.radiusKm : settings.radiusKm}
        onChange={(radiusKm) => radius.mutate({ body: { radiusKm } })}
      />
      <ErrorNotice error={radius.error} />
      <Divider />
      <Row gap="sm" align="flex-start">
        <Icon icon={Lock} size={16} />
        <Text variant="caption" color="muted" grow>
          {t`Your position is taken only while the app is open, rounded to about 1 km, and shown to nobody. It is erased after 7 days, or when you switch this off.`}
        </Text>
      </Row>
    </Card>
  );
}
