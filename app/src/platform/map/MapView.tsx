import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { Loading } from '../../ui/states';
import { themed } from '../../ui/theme';
import { giveUpOnMaps, useCanDrawMap } from './availability';
import type { MapViewProps } from './types';

// MapLibre and the outline are large, so they are fetched only when a map is shown.
const LazyMap = lazy<ComponentType<MapViewProps>>(async () => {
  try {
    const [{ DrawnMap }, { PLACES }] = await Promise.all([import('./DrawnMap'), import('./gazetteer')]);
    return { default: (props: MapViewProps) => <DrawnMap {...props} places={PLACES} /> };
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
