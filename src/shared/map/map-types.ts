import type { ComponentType } from 'react';

import type { Coordinate } from '../geo/coordinate';
import type { RegionBundle } from './region-bundle';

export type PinKind = 'bus' | 'station' | 'parkride' | 'car';

export interface MapPin extends Coordinate {
  /** Unique among the pins of one map. */
  id: string;
  kind: PinKind;
  /** Drawn beside the pin when the zoom leaves room for it. */
  label: string;
  /** The direction in which buses leave a stop, in degrees clockwise from north. */
  bearing?: number;
  /** For cars only: grey, because it is in use. */
  isDimmed?: boolean;
}

export interface MapLine {
  coordinates: readonly Coordinate[];
  color: string;
  /** `solid` is a cased line for riding and cycling; `dotted` is for walking. */
  pattern: 'solid' | 'dotted';
  /** A dimmed line is faint and lies under the others: an unselected option or a finished leg. */
  isDimmed?: boolean;
  /** Passed to `onLinePress`. A line without an id is not pressable. */
  id?: string;
}

export interface MapMarker extends Coordinate {
  /** `start` is a ring, `end` a disc, `transfer` a ring in `color` and `stop` a small dot on a line. */
  kind: 'start' | 'end' | 'transfer' | 'stop';
  color?: string;
  label?: string;
}

/** Fits a set of coordinates, or centres on one: at `zoom`, or else at the current zoom raised to `minZoom`. */
export type MapCamera = { center: Coordinate; zoom?: number; minZoom?: number } | { fit: readonly Coordinate[] };

/** The edges of the map that other views cover, in points. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewport {
  center: Coordinate;
  zoom: number;
}

/** Everything that is drawn above the base map. */
export interface MapOverlay {
  pins: readonly MapPin[];
  selectedPinId: string | undefined;
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  userPosition: Coordinate | undefined;
}

export interface MapAdapterProps extends MapOverlay {
  region: RegionBundle;
  colorScheme: 'light' | 'dark';
  /** The adapter starts here, and moves each time that this is a new object. */
  cameraMove: MapViewport & { durationMs: number };
  isInteractive: boolean;
  onPinPress: (pinId: string) => void;
  onLinePress: (lineId: string) => void;
  onPress: (coordinate: Coordinate) => void;
  /** Called when a gesture starts to move the map. */
  onUserPan: () => void;
  /** Called when the map comes to rest. */
  onViewportChange: (viewport: MapViewport) => void;
}

/** Renders the map with one library. Screens use `MapView`, which adds the camera logic and the controls. */
export type MapAdapter = ComponentType<MapAdapterProps>;
