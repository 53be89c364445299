import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { IconButton } from './Button';
import { Dialog } from './Dialog';
import type { IconType } from './Icon';
import { RowGroup } from './layout';
import { ListRow } from './ListRow';
import type { Tone } from './theme';
import type { Action } from './Touchable';

export interface MenuItem extends Action {
  title: string;
  subtitle?: string;
  icon: IconType;
  tone?: Tone;
}

/** A "more" button that opens a list of further actions. */
export function Menu({ label, items }: { label: string; items: MenuItem[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={label} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {items.map((item) => (
              <ListRow
                key={item.title}
                {...item}
                onPress={() => {
                  setIsOpen(false);
                  return item.onPress?.();
                }}
              />
            ))}
          </RowGroup>
        </Dialog>
      )}
    </>
  );
}
