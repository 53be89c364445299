import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Position } from '@garage/core/measures/geo';
import { PIN_KINDS } from '@garage/core/pins/contracts';
import { Dialog } from '../../ui/Dialog';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { PIN_HINTS, PIN_ICONS, PIN_LABELS } from './kinds';

export function PinKindDialog({ at, onClose }: { at: Position; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <Dialog title={t`Add to the map`} onClose={onClose}>
      <RowGroup>
        {PIN_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={PIN_ICONS[kind]}
            title={t(PIN_LABELS[kind])}
            subtitle={t(PIN_HINTS[kind])}
            href={`/pins/new?kind=${kind}&lat=${at.lat.toFixed(5)}&lng=${at.lng.toFixed(5)}`}
            onPress={onClose}
          />
        ))}
      </RowGroup>
    </Dialog>
  );
}
