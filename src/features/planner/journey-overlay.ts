import { convertPolyline, type Coordinate } from '@/shared/geo/coordinate';
import type { MapLine, MapMarker } from '@/shared/map/map-types';
import type { Colors } from '@/shared/theme/palette';
import { getRouteLineColor } from '@/shared/theme/route-color';

import { getLegRoute, isRide } from './legs';
import type { JourneyOption, Leg } from './types';

export interface JourneyOverlay {
  /** One line for each leg, in order. */
  lines: MapLine[];
  markers: MapMarker[];
  /** Every point of the journey, for fitting the camera. */
  coordinates: Coordinate[];
}

export function getLegColor(leg: Leg, colors: Colors): string {
  if (isRide(leg)) return getRouteLineColor(getLegRoute(leg), colors);
  return leg.mode === 'cycle' ? colors.success : colors['foreground-secondary'];
}

function createMarkers(kind: MapMarker['kind'], coordinates: (Coordinate | undefined)[], color?: string): MapMarker[] {
  return coordinates.flatMap((coordinate) =>
    coordinate ? [{ kind, lat: coordinate.lat, lon: coordinate.lon, color }] : [],
  );
}

export function buildJourneyOverlay(option: JourneyOption, colors: Colors): JourneyOverlay {
  const lines = option.legs.map((leg): MapLine => ({
    coordinates: convertPolyline(leg.polyline),
    color: getLegColor(leg, colors),
    pattern: leg.mode === 'walk' ? 'dotted' : 'solid',
  }));
  const coordinates = lines.flatMap((line) => line.coordinates);

  const rideMarkers = option.legs.filter(isRide).flatMap((leg) => {
    const path = convertPolyline(leg.polyline);
    const color = getLegColor(leg, colors);
    return [
      ...createMarkers('stop', leg.intermediateStops ?? [], color),
      ...createMarkers('transfer', [path[0], path.at(-1)], color),
    ];
  });
  const markers = [
    ...rideMarkers,
    ...createMarkers('start', [coordinates[0]]),
    ...createMarkers('end', [coordinates.at(-1)]),
  ];
  return { lines, markers, coordinates };
}
