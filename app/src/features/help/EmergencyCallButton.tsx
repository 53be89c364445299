import { useLingui } from '@lingui/react/macro';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { dial } from '../../platform/dial';
import { Button } from '../../ui/Button';

export function EmergencyCallButton({ variant }: { variant: 'danger' | 'dangerSoft' }): ReactNode {
  const { t } = useLingui();
  return <Button variant={variant} icon={Phone} label={t`Call 112`} onPress={() => dial('112')} />;
}
