import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { searchText } from '@garage/core/providers/searchText';
import { currentLanguage } from '../../../platform/language';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { Input } from '../../../ui/form/TextField';
import { RowGroup } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Loaded } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import type { Origin, Town } from './useOrigin';

const TOWNS_SHOWN = 6;

async function loadTowns(): Promise<Town[]> {
  const { PLACES } = await import('../../../platform/map/gazetteer');
  return PLACES.filter(({ kind }) => kind !== 'country' && kind !== 'sea' && kind !== 'district');
}

function named(towns: Town[], typed: string): Town[] {
  const start = ` ${searchText(typed)}`;
  return towns
    .filter(({ names }) => ` ${searchText(Object.values(names).join(' '))}`.includes(start))
    .slice(0, TOWNS_SHOWN);
}

export function TownDialog({ origin, onClose }: { origin: Origin; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const [typed, setTyped] = useState('');
  const query = useQuery({ queryKey: ['towns'], queryFn: loadTowns, select: (towns) => named(towns, typed) });

  function choose(town: Town | null): void {
    origin.choose(town);
    onClose();
  }

  return (
    <Dialog title={t`Choose a town`} onClose={onClose}>
      <Input label={t`Town`} placeholder={t`Town`} icon={Search} value={typed} onChange={setTyped} />
      <Loaded query={query}>
        {(towns) =>
          towns.length === 0 ? (
            <Text color="muted">{t`No town has that name. Try a larger one nearby.`}</Text>
          ) : (
            <RowGroup>
              {towns.map((town) => (
                <ListRow
                  key={`${town.lat},${town.lng}`}
                  title={town.names[currentLanguage()]}
                  onPress={() => choose(town)}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      {origin.canLocate && origin.town && (
        <Button variant="secondary" icon={LocateFixed} label={t`Use my location`} onPress={() => choose(null)} />
      )}
    </Dialog>
  );
}
