import { useLingui } from '@lingui/react/macro';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { hasCode } from '@garage/core/api/errors';
import type { Position } from '@garage/core/measures/geo';
import { ZOOMS } from '../../platform/map/areas';
import { MapView } from '../../platform/map/MapView';
import type { MapMarker } from '../../platform/map/types';
import { IconButton } from '../../ui/Button';
import { ErrorNotice } from '../../ui/states';
import { radius, space, themed } from '../../ui/theme';
import { toast } from '../../ui/toast';
import type { Exploring } from './useExploring';
import { useMarkers } from './useMarkers';

interface Props {
  exploring: Exploring;
  car: MapMarker | null;
  onLongPress: (position: Position) => void;
}

export function LiveMap({ exploring, car, onLongPress }: Props): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { location, camera, viewport, select, goTo, onMove } = exploring;
  const { markers, error } = useMarkers(exploring);

  const zoomBy = (steps: number) => () => viewport && goTo(viewport.center, viewport.zoom + steps);

  function locate(): void {
    if (location.fix) goTo(location.fix, Math.max(viewport?.zoom ?? 0, ZOOMS.town));
    else if (location.status === 'denied') toast(t`Allow location in your settings to see where you are.`);
    else toast(t`Your position is not known yet.`);
  }

  return (
    <>
      <MapView
        label={t`Map`}
        camera={camera}
        markers={car ? [...markers, car] : markers}
        here={location.fix}
        onMove={onMove}
        onPress={() => select(null)}
        onLongPress={onLongPress}
      />
      {/* The screen's banner already tells of these two. */}
      <View style={styles.notice}>{!hasCode(error, 'offline', 'unauthorized') && <ErrorNotice error={error} />}</View>
      <View style={styles.controls}>
        {Platform.OS === 'web' && (
          <View style={styles.raised}>
            <IconButton icon={Plus} label={t`Zoom in`} onPress={zoomBy(1)} />
            <IconButton icon={Minus} label={t`Zoom out`} onPress={zoomBy(-1)} />
          </View>
        )}
        <View style={styles.raised}>
          <IconButton icon={LocateFixed} color="accent" label={t`Show my position`} onPress={locate} />
        </View>
      </View>
    </>
  );
}

const useStyles = themed((colors) => ({
  notice: { position: 'absolute', top: space.md, left: space.md, right: space.md },
  controls: { position: 'absolute', right: space.md, bottom: space.md, gap: space.sm },
  raised: { borderRadius: radius.pill, backgroundColor: colors.surface, boxShadow: '0 1px 6px rgba(0, 0, 0, 0.25)' },
}));
