import { useLingui } from '@lingui/react/macro';
import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import type { Position } from '@garage/core/measures/geo';
import { useCanDrawMap } from '../../platform/map/availability';
import type { MapMarker } from '../../platform/map/types';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { radius, space, themed, useIsDesktop } from '../../ui/theme';
import { PinKindDialog } from '../pins/PinKindDialog';
import { FilterChips } from './FilterChips';
import { LiveMap } from './LiveMap';
import { NearbyList } from './NearbyList';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { Selection } from './Selection';
import { Shortcuts } from './Shortcuts';
import { useExploring } from './useExploring';

// Under the list the map keeps its place, but is out of reach of keyboards and screen readers.
const COVERED = { 'aria-hidden': true, inert: true };

/** `car` marks where the user has parked. */
export function MapScreen({ car }: { car: MapMarker | null }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const canDrawMap = useCanDrawMap();
  const isSideBySide = useIsDesktop() && canDrawMap;
  const exploring = useExploring();
  const [typed, setTyped] = useState('');
  const [prefersList, setPrefersList] = useState(false);
  const [addingAt, setAddingAt] = useState<Position | null>(null);

  const add = (): void => setAddingAt(exploring.center);
  function endSearch(): void {
    setTyped('');
    Keyboard.dismiss();
  }

  const text = typed.trim();
  const finder = (
    <>
      <SearchField value={typed} onChange={setTyped} location={exploring.location} />
      <FilterChips chosen={exploring.filter} onChange={exploring.setFilter} />
    </>
  );
  const list = text ? (
    <SearchResults text={text} exploring={exploring} onChosen={endSearch} />
  ) : (
    <NearbyList exploring={exploring} onAdd={add} />
  );
  const map = canDrawMap && <LiveMap exploring={exploring} car={car} onLongPress={setAddingAt} />;
  const isListOnTop = prefersList || text !== '' || !canDrawMap;

  return (
    <Screen
      title={t`Map`}
      width={canDrawMap ? 'full' : 'wide'}
      scroll={false}
      actions={
        <>
          <Button
            compact
            variant={isSideBySide ? 'primary' : 'plain'}
            icon={MapPinPlus}
            label={t`Add`}
            fullLabel={t`Add to the map`}
            onPress={add}
          />
          {canDrawMap && !isSideBySide && (
            <Button
              compact
              variant="secondary"
              icon={prefersList ? MapIcon : ListIcon}
              label={prefersList ? t`Map` : t`List`}
              onPress={() => setPrefersList(!prefersList)}
            />
          )}
        </>
      }
    >
      {isSideBySide ? (
        <View style={styles.sideBySide}>
          <View style={styles.panel}>
            {finder}
            <Shortcuts />
            {list}
          </View>
          <View style={[styles.stage, styles.card]}>
            {map}
            <Selection exploring={exploring} />
          </View>
        </View>
      ) : (
        <View style={styles.stage}>
          {finder}
          <View style={styles.stage}>
            <View style={styles.stage} {...(isListOnTop && COVERED)}>
              {map}
            </View>
            {isListOnTop && <View style={styles.cover}>{list}</View>}
          </View>
          <Shortcuts />
          {!text && <Selection exploring={exploring} />}
        </View>
      )}
      {addingAt && <PinKindDialog at={addingAt} onClose={() => setAddingAt(null)} />}
    </Screen>
  );
}

const useStyles = themed((colors) => ({
  sideBySide: { flex: 1, flexDirection: 'row', paddingTop: space.sm },
  panel: { width: 392 },
  stage: { flex: 1, overflow: 'hidden' },
  card: {
    marginRight: space.lg,
    marginBottom: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
