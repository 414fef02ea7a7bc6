import type { Street } from './street-network.js';

const MAIN_HIGHWAYS = new Set(['trunk', 'primary', 'secondary', 'tertiary']);
const FRONTAGE_HIGHWAYS = new Set(['primary', 'secondary', 'tertiary', 'unclassified', 'residential', 'pedestrian']);
const PATH_HIGHWAYS = new Set(['footway', 'cycleway', 'bridleway', 'track', 'steps']);

export function isMainRoad(street: Street): boolean {
  return MAIN_HIGHWAYS.has(street.tags.highway);
}

/** Whether buildings, drives and side streets may open onto `street`. */
export function hasFrontage(street: Street): boolean {
  return FRONTAGE_HIGHWAYS.has(street.tags.highway) && !isRoundabout(street);
}

export function isPath(street: Street): boolean {
  return PATH_HIGHWAYS.has(street.tags.highway);
}

export function isRoundabout(street: Street): boolean {
  return street.tags.junction === 'roundabout';
}
