import { useLingui } from '@lingui/react/macro';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { currentLanguage } from '../../../platform/language';
import { useTownsNamed } from '../../../platform/map/useTownsNamed';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { Input } from '../../../ui/form/TextField';
import { RowGroup } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Loaded } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import type { Origin, Town } from './useOrigin';

const TOWNS_SHOWN = 6;

export function TownDialog({ origin, onClose }: { origin: Origin; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const [typed, setTyped] = useState('');
  const query = useTownsNamed(typed, TOWNS_SHOWN);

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
