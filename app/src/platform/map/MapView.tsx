import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { Loading } from '../../ui/states';
import { themed } from '../../ui/theme';
import { giveUpOnMaps, useCanDrawMap } from './availability';
import { DrawnMap } from './DrawnMap';
import { loadMapLibre } from './mapLibre';
import type { MapViewProps } from './types';

// MapLibre and the outline are large, so they are fetched only when a map is shown. Our own components are not:
// whatever they share with other screens would then be downloaded on every first visit.
const LazyMap = lazy<ComponentType<MapViewProps>>(async () => {
  try {
    const [{ OUTLINE }, { PLACES }] = await Promise.all([
      import('./outlineSources'),
      import('./gazetteer'),
      loadMapLibre(),
    ]);
    const geography = { outline: OUTLINE, places: PLACES };
    return { default: (props: MapViewProps) => <DrawnMap {...props} geography={geography} /> };
  } catch {
    giveUpOnMaps();
    return { default: () => null };
  }
});

/** A map that fills its parent. */
export function MapView(props: MapViewProps): ReactNode {
  const styles = useStyles();
  if (!useCanDrawMap()) return props.fallback;
  return (
    <View style={styles.frame}>
      <Suspense fallback={<Loading />}>
        <LazyMap {...props} />
      </Suspense>
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.sunken },
}));
