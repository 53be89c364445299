import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as NativeMap,
  Marker,
  type CameraRef,
  type MapRef,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '../../ui/theme';
import { giveUpOnMaps } from './availability';
import { LINE_ID, lineLayer, lineThrough, MOVE_MS, stopOf, toLngLat, toPosition, ZOOM_LIMITS } from './geometry';
import type { CanvasProps } from './types';

export function Canvas({ label, style, hasStreets, camera, overlays, line = [], ...on }: CanvasProps): ReactNode {
  const { accent } = useColors();
  const map = useRef<MapRef>(null);
  const lens = useRef<CameraRef>(null);
  const [firstStop] = useState(() => stopOf(camera));
  const [isLoaded, setIsLoaded] = useState(false);

  const report = ({ center, zoom, bounds }: ViewState): void => on.onMove({ center: toPosition(center), zoom, bounds });

  // The camera throws when it is moved before the map has loaded.
  const move = useEffectEvent(
    () => void lens.current?.setStop({ ...stopOf(camera), duration: MOVE_MS, easing: 'ease' }),
  );
  const destination = JSON.stringify(camera);
  useEffect(() => {
    if (isLoaded) move();
  }, [isLoaded, destination]);

  return (
    <NativeMap
      ref={map}
      accessibilityLabel={label}
      mapStyle={style}
      // A surface view ignores rounded corners, and flickers under screen transitions.
      androidView="texture"
      logo={false}
      compass={false}
      attribution={hasStreets}
      attributionPosition={{ top: 8, right: 8 }}
      touchRotate={false}
      touchPitch={false}
      onPress={({ nativeEvent }) => on.onPress?.(toPosition(nativeEvent.lngLat))}
      onLongPress={({ nativeEvent }) => on.onLongPress?.(toPosition(nativeEvent.lngLat))}
      onRegionDidChange={({ nativeEvent }) => isLoaded && report(nativeEvent)}
      onDidFinishLoadingStyle={() => {
        setIsLoaded(true);
        void map.current?.getViewState().then(report);
      }}
      onDidFailLoadingMap={hasStreets ? on.onStyleFailure : giveUpOnMaps}
    >
      <Camera ref={lens} initialViewState={firstStop} {...ZOOM_LIMITS} />
      {line.length > 1 && (
        <GeoJSONSource id={LINE_ID} data={lineThrough(line)}>
          <Layer {...lineLayer(accent)} />
        </GeoJSONSource>
      )}
      {overlays.map(({ id, view, label: name, offset, zIndex, onPress, ...position }) => (
        <Marker
          key={id}
          lngLat={toLngLat(position)}
          offset={offset}
          style={{ zIndex }}
          // The tap bubbles up to the map unless a marker has a use for it.
          onPress={(event) => {
            if (!onPress) return;
            event.stopPropagation();
            onPress();
          }}
        >
          <View
            collapsable={false}
            accessible={Boolean(name)}
            aria-hidden={!name}
            role={onPress ? 'button' : 'img'}
            aria-label={name}
            accessibilityActions={onPress && [{ name: 'activate' }]}
            onAccessibilityAction={onPress}
          >
            {view}
          </View>
        </Marker>
      ))}
    </NativeMap>
  );
}
