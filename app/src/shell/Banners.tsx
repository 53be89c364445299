import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { checkHealth } from '@garage/core/api/health';
import { SessionEndedBanner } from '../features/account/SessionEndedBanner';
import { api } from '../platform/api';
import { useConnection } from '../platform/connection';
import { useSession } from '../platform/session';
import { Notice } from '../ui/Notice';
import { space } from '../ui/theme';
import { toastError } from '../ui/toast';

/** The one thing, if any, that stands between the user and the server. */
export function Banners(): ReactNode {
  const { t } = useLingui();
  const hasNetwork = useConnection((connection) => connection.hasNetwork);
  const serverAnswers = useConnection((connection) => connection.serverAnswers);
  const signedOutEmail = useSession((session) => (session?.token === null ? session.profile.email : null));

  // Any answer counts as reconnecting, which restarts sync and queries.
  const retry = { label: t`Retry`, onPress: () => api.call(checkHealth).catch(toastError) };
  const banner = !hasNetwork ? (
    <Notice tone="neutral" icon={WifiOff} text={t`You are offline.`} />
  ) : !serverAnswers ? (
    <Notice tone="neutral" icon={CloudOff} text={t`The server cannot be reached.`} action={retry} />
  ) : (
    signedOutEmail && <SessionEndedBanner email={signedOutEmail} />
  );
  return banner ? <View style={styles.frame}>{banner}</View> : null;
}

const styles = StyleSheet.create({ frame: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
