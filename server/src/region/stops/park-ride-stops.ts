import { computeDistanceM, type Coordinate } from '../../geo/index.js';
import type { Stop } from '../../modules/stops/schemas.js';

const SERVING_STOP_RADIUS_M = 300;

export interface ParkRideSite extends Coordinate {
  id: string;
  name?: string;
  spaces?: number;
  hours?: string;
  /** Defaults to the stops near the site. */
  servingStops?: Stop[];
}

export function createParkRideStop(site: ParkRideSite, stops: Stop[]): Stop {
  const servingStops =
    site.servingStops ??
    stops
      .filter((stop) => computeDistanceM(site, stop) <= SERVING_STOP_RADIUS_M)
      .sort((first, second) => computeDistanceM(site, first) - computeDistanceM(site, second));
  const nearestStop = servingStops.at(0);
  const id = `parkride:${site.id}`;
  const routeIds = [...new Set(servingStops.flatMap((stop) => stop.routeIds))];

  return {
    id,
    code: '',
    name: site.name ?? [nearestStop?.name, 'Park & Ride'].filter(Boolean).join(' '),
    lat: site.lat,
    lon: site.lon,
    type: 'parkride',
    routeIds,
    boardingStopIds: [...new Set(servingStops.flatMap((stop) => stop.boardingStopIds))],
    locality: nearestStop?.locality,
    parkRide: { stopId: id, spaces: site.spaces, hours: site.hours, routeIds },
  };
}
