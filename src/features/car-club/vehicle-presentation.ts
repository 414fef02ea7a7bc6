import { computeDistanceM, type Coordinate } from '@/shared/geo/coordinate';
import type { MapPin } from '@/shared/map/map-types';

import type { Vehicle } from './api';

export const CARS_UNAVAILABLE_MESSAGE = 'Car locations unavailable';

export interface NearbyVehicle {
  vehicle: Vehicle;
  distanceM: number;
}

export function sortByDistance(vehicles: readonly Vehicle[], origin: Coordinate): NearbyVehicle[] {
  return vehicles
    .map((vehicle) => ({ vehicle, distanceM: computeDistanceM(origin, vehicle) }))
    .sort((a, b) => a.distanceM - b.distanceM);
}

export function formatAvailability({ available }: Pick<Vehicle, 'available'>): string {
  return available ? 'Available now' : 'In use';
}

/** Prefixed, because a car shares the map with stops and could share an id with one. */
export function getVehiclePinId({ id }: Vehicle): string {
  return `car:${id}`;
}

export function createVehiclePin(vehicle: Vehicle): MapPin {
  const { model, lat, lon, available } = vehicle;
  return { id: getVehiclePinId(vehicle), kind: 'car', label: model, lat, lon, isDimmed: !available };
}
