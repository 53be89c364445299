import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { ReactElement, ReactNode } from 'react';
import type { Bounds } from '@garage/core/map/mercator';
import type { Position } from '@garage/core/measures/geo';
import type { IconType } from '../../ui/Icon';

export interface MapMarker extends Position {
  id: string;
  /** Its name for screen readers. */
  label: string;
  icon: IconType;
  /** By default, the accent. */
  color?: string;
  /** More than one makes it a cluster. */
  count?: number;
  /** Drawn larger, as a pin whose tip is on the spot. */
  selected?: boolean;
  onPress?: () => void;
}

export type Camera = ({ center: Position; zoom: number } | { fit: Position[] }) & {
  /** Change it to send the map back to the same place after the user has moved it. */
  key?: number;
};

export interface Viewport {
  center: Position;
  zoom: number;
  bounds: Bounds;
}

export interface MapViewProps {
  /** Its name for screen readers. */
  label: string;
  /** The map opens here, and moves whenever these values change. */
  camera: Camera;
  markers?: MapMarker[];
  /** The user's own position. */
  here?: Position | null;
  /** Joins these with a straight, dashed line. */
  line?: Position[];
  /** Draws the bundled outline alone, so that no request reveals where the map looks. */
  outlineOnly?: boolean;
  /** `danger` draws it in the red of SOS. */
  tone?: 'neutral' | 'danger';
  onPress?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
  /** Told what is in view, at first and after each move. */
  onMove?: (viewport: Viewport) => void;
  /** Takes the map's place where it cannot start. */
  fallback?: ReactNode;
}

export type LngLat = [lng: number, lat: number];

/** A view that follows a place on the map. */
export interface Overlay extends Position {
  id: string;
  view: ReactElement;
  zIndex: number;
  label?: string;
  offset?: [x: number, y: number];
  onPress?: () => void;
}

/** What MapLibre is asked for, on a phone and on the web alike. */
export interface CanvasProps extends Pick<MapViewProps, 'label' | 'camera' | 'line' | 'onPress' | 'onLongPress'> {
  style: StyleSpecification;
  hasStreets: boolean;
  overlays: Overlay[];
  onMove: (viewport: Viewport) => void;
  /** The style could not be drawn at all. */
  onStyleFailure: () => void;
  /** Whether street tiles are arriving. Only the web's MapLibre tells. */
  onTiles: (areArriving: boolean) => void;
}
