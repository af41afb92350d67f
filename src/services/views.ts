import type { ComponentType, PropsWithChildren } from 'react';
import type { MapViewProps } from './mapView';

/** The services that are React components. */
export interface Views {
  MapView: ComponentType<MapViewProps>;
  /** Wraps every screen. A frame drawn around the app states its safe area here. */
  Frame: ComponentType<PropsWithChildren>;
}
