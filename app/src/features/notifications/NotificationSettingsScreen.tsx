import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import {
  getNotificationSettings,
  NOTIFICATION_TOGGLES,
  updateNotificationSettings,
  type NotificationToggle,
} from '@garage/core/notifications/contracts';
import { useApiMutation, useApiQuery } from '../../platform/queries';
import { SwitchField } from '../../ui/form/SwitchField';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { PermissionNotice } from '../../ui/PermissionNotice';
import { Screen } from '../../ui/Screen';
import { ErrorNotice, Loaded } from '../../ui/states';
import { offerNotifications, useNotificationPermission } from './device';

const TOGGLES: Record<NotificationToggle, { label: MessageDescriptor; hint: MessageDescriptor }> = {
  reminders: { label: msg`Reminders`, hint: msg`At 09:00 on the day that something is due` },
  appointments: { label: msg`Appointments`, hint: msg`When a booking is confirmed or changes` },
  help: { label: msg`Help requests`, hint: msg`When a driver nearby needs a hand, or answers you` },
  chats: { label: msg`Chats`, hint: msg`New messages while you are away` },
  events: { label: msg`Events`, hint: msg`Before an event starts, or if it is cancelled` },
};

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useLingui();
  const permission = useNotificationPermission();
  const settings = useApiQuery(getNotificationSettings, {});
  const update = useApiMutation(updateNotificationSettings, { refreshes: [getNotificationSettings] });
  const pending = update.isPending ? update.variables.body : undefined;

  return (
    <Screen title={t`Notification settings`} back="/profile">
      {permission === 'unsupported' && (
        <Notice text={t`Alerts appear in the phone app. On the website, look under the bell.`} />
      )}
      {permission === 'undetermined' && (
        <Notice
          text={t`This phone does not show alerts yet.`}
          action={{ label: t`Allow`, onPress: offerNotifications }}
        />
      )}
      {permission === 'denied' && <PermissionNotice text={t`Notifications are switched off for this app.`} />}
      <Loaded query={settings}>
        {({ preferences, pushAvailable }) => (
          <>
            {!pushAvailable && (
              <Notice
                tone="warning"
                text={t`This server has no push service. Reminders still work, and everything else waits under the bell.`}
              />
            )}
            <Card gap="lg">
              {NOTIFICATION_TOGGLES.map((topic) => (
                <SwitchField
                  key={topic}
                  label={t(TOGGLES[topic].label)}
                  hint={t(TOGGLES[topic].hint)}
                  value={pending?.topic === topic ? pending.enabled : preferences[topic]}
                  onChange={(enabled) => update.mutate({ body: { topic, enabled } })}
                />
              ))}
            </Card>
          </>
        )}
      </Loaded>
      <ErrorNotice error={update.error} />
    </Screen>
  );
}
