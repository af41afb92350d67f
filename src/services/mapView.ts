import type { ReactNode, Ref } from 'react';
import type { LatLon, Polygon, Viewport } from '../geo/coordinates';

/** The point at the middle of the whole view, whatever the insets. */
export interface MapCamera extends LatLon {
  zoom: number;
}

export interface MapFill {
  id: string;
  polygons: readonly Polygon[];
  /** `rgba(…)`, drawn with no stroke. */
  color: string;
}

export interface MapLine {
  id: string;
  paths: readonly (readonly LatLon[])[];
  color: string;
  width: number;
  /** Whose data the line is, which the map must show while it is drawn. */
  credit?: string;
}

export interface MapMarker extends LatLon {
  /** Must change when the marker's look does: phones draw each id once, into a bitmap. */
  id: string;
  label: string;
  anchor: 'centre' | 'bottom';
  /** A marker that holds a picture calls `onLoad` when it shows, to be drawn again. */
  render: (onLoad: () => void) => ReactNode;
  onPress?: () => void;
}

export interface MapHandle {
  moveTo(camera: MapCamera, options: { animated: boolean }): void;
}

/** A north-up map that fills its parent. Lines lie above fills, and later items above earlier. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  label: string;
  initialCamera: MapCamera;
  scheme: 'light' | 'dark';
  interactive: boolean;
  /** Points covered by the app's own controls, which the map's credit stays clear of. */
  bottomInset: number;
  fills: readonly MapFill[];
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  /** Called once the map is ready, and whenever it comes to rest. */
  onViewport: (viewport: Viewport) => void;
  /** Called when the user, not `moveTo`, drags the map. */
  onDrag?: () => void;
  onPress?: (point: LatLon) => void;
}
