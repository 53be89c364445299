import { useLingui } from '@lingui/react/macro';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { Notice } from '../../../ui/Notice';
import { useLocating } from '../saving/locateCar';

export function NoPositionNotice({ pinId }: { pinId: string }): ReactNode {
  const { t } = useLingui();
  const isLocating = useLocating()?.pinId === pinId;
  return (
    <Notice
      tone="warning"
      icon={LocateOff}
      title={t`Saved without a GPS position`}
      text={
        isLocating
          ? t`Still looking for one. Stay by the car for a few seconds with the app open.`
          : t`There was no GPS signal, so there is no arrow. The floor, spot and note will lead you back.`
      }
    />
  );
}
