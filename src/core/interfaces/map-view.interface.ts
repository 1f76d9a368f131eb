import type { ComponentType } from 'react';
import type { Coordinates } from '../../domain/coordinates';

export interface MapMarker extends Coordinates {
  kind: 'destination' | 'previous-stop' | 'driver';
  /** A stop's number. */
  label?: string;
}

export interface MapViewProps {
  /** At least one marker, and at most one of each kind. */
  markers: readonly MapMarker[];
  /** Called if the map cannot be shown. */
  onFailure: () => void;
}

/** A map with live traffic that fills its parent, frames all of `markers` and ignores touches. */
export type MapViewComponent = ComponentType<MapViewProps>;
