import type { Map as WebMap, StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useColors } from '../../ui/theme';
import { giveUpOnMaps } from './availability';
import { LINE_ID, lineLayer, lineThrough, MOVE_MS, stopOf } from './geometry';
import { mapLibre } from './mapLibre.web';
import type { CanvasProps } from './types';
import { AnchoredView } from './web/AnchoredView';
import { startMap } from './web/startMap';

const FILL = { position: 'absolute', inset: 0, zIndex: 0 } as const;

export function Canvas(props: CanvasProps): ReactNode {
  const { style, hasStreets, camera, overlays, line = [] } = props;
  const { accent } = useColors();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<WebMap | null>(null);

  const latest = useEffectEvent(() => props);
  useEffect(() => {
    if (!container.current) return;
    try {
      const started = startMap(container.current, () => latest());
      void started.once('style.load', () => setMap(started));
      return () => started.remove();
    } catch {
      giveUpOnMaps();
    }
  }, []);

  // MapLibre compares the styles, and redraws only what differs.
  const draw = useEffectEvent(() => {
    const withLine = line.length > 1 && {
      sources: { ...style.sources, [LINE_ID]: { type: 'geojson', data: lineThrough(line) } },
      layers: [...style.layers, lineLayer(accent)],
    };
    map?.setStyle({ ...style, ...withLine } as StyleSpecification);
  });
  const path = JSON.stringify(line);
  useEffect(() => draw(), [map, style, path, accent]);

  const move = useEffectEvent(() => {
    const stop = stopOf(camera);
    if ('bounds' in stop) map?.fitBounds(stop.bounds, { padding: stop.padding, duration: MOVE_MS, linear: true });
    else map?.easeTo({ ...stop, duration: MOVE_MS });
  });
  const destination = JSON.stringify(camera);
  const reached = useRef(destination);
  useEffect(() => {
    if (!map || reached.current === destination) return;
    reached.current = destination;
    move();
  }, [map, destination]);

  useEffect(() => {
    if (!map || !hasStreets) return;
    const credits = new mapLibre.AttributionControl({ compact: true });
    map.addControl(credits, 'top-right');
    return () => void (map.hasControl(credits) && map.removeControl(credits));
  }, [map, hasStreets]);

  return (
    <>
      {/* Imported, the style sheet would be part of every first visit. */}
      <link rel="stylesheet" href="/vendor/maplibre-gl.css" precedence="default" />
      <div ref={container} style={FILL} />
      {map && overlays.map((overlay) => <AnchoredView key={overlay.id} map={map} {...overlay} />)}
    </>
  );
}
