import { STOP_TYPE_NAMES } from '@/features/stops';
import type { Schema } from '@/shared/api/types';
import { computeDistanceM, type Coordinate } from '@/shared/geo/coordinate';
import { formatDistance } from '@/shared/geo/format-distance';
import type { MapPin, PinKind } from '@/shared/map/map-types';
import { joinParts } from '@/shared/text/join-parts';
import type { IconName } from '@/shared/ui';

export const PIN_KINDS = ['bus', 'station', 'parkride', 'car'] as const satisfies PinKind[];

export const LAYERS: Record<PinKind, { name: string; icon: IconName }> = {
  bus: { name: 'Bus stops', icon: 'bus' },
  station: { name: 'Stations', icon: 'train' },
  parkride: { name: 'Park & Ride', icon: 'car-sport' },
  car: { name: 'Car club', icon: 'car' },
};

/** Indicators that are written on the stop, unlike "opp" or "o/s". */
const STAND_PATTERN = /^(stand|stance|stop|bay) /i;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export function createStopPin({ id, type, name, lat, lon, bearing, indicator = '' }: Schema<'Stop'>): MapPin {
  const label = STAND_PATTERN.test(indicator) ? `${name}, ${indicator}` : name;
  const pin: MapPin = { id, kind: type, label, lat, lon };
  if (type === 'bus' && bearing) pin.bearing = (COMPASS_POINTS.indexOf(bearing) * 360) / COMPASS_POINTS.length;
  return pin;
}

/** The label above a sheet's title: "Bus stop · nwpgjad · 120 m". */
export function formatEyebrow(
  kind: PinKind,
  item: Coordinate & { code?: string },
  position: Coordinate | undefined,
): string {
  const kindName = kind === 'car' ? 'Car club' : STOP_TYPE_NAMES[kind];
  return joinParts(kindName, item.code, position && formatDistance(computeDistanceM(position, item)));
}
