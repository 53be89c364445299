import { t } from '@lingui/core/macro';
import { Linking } from 'react-native';
import { toast } from '../ui/toast';

/** Opens the dialler, or names the number where there is none. */
export const dial = (phone: string): Promise<unknown> =>
  Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`).catch(() =>
    toast(t`This device cannot make calls. Dial ${phone} on a phone.`),
  );
