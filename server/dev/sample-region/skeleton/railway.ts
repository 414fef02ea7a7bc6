import type { Point } from '../geometry/point.js';
import { createSpline, findNearestIndex } from '../geometry/polyline.js';
import { MAP_EXTENT } from './landscape.js';

// prettier-ignore
export const RAILWAY = createSpline([
  [-16000, 6500], [-10500, 3900], [-5600, 2300], [-3600, 1620], [-1800, 1000], [-800, 720], [0, 620], [900, 620], [1700, 400], [2400, -80], [2950, -800], [3330, -1900], [3500, -3000], [3800, -4600], [4400, -9000], [6500, -15000],
], 25);

export const MAPPED_RAILWAY = RAILWAY.filter(
  ([x, y]) => Math.abs(x) < MAP_EXTENT.halfWidthM && Math.abs(y) < MAP_EXTENT.halfHeightM,
);

export interface Station {
  id: string;
  code: string;
  name: string;
  /** Index of the station's vertex in RAILWAY. */
  trackIndex: number;
  point: Point;
  isInRegion: boolean;
  isStepFree: boolean;
  sidingCount?: number;
}

function createStation(station: Omit<Station, 'trackIndex'>): Station {
  const trackIndex = findNearestIndex(RAILWAY, station.point);
  return { ...station, trackIndex, point: RAILWAY[trackIndex] };
}

/** In line order, from north-west to south-east. */
// prettier-ignore
export const STATIONS = [
  { id: '9100MARLCHS', code: 'XMC', name: 'Marlchester', point: [-16000, 6500], isInRegion: false, isStepFree: true } as const,
  { id: '9100ASHWLGN', code: 'XAG', name: 'Ashwell Green', point: [-3470, 1575], isInRegion: true, isStepFree: false } as const,
  { id: '9100WRENBDG', code: 'XWB', name: 'Wrenbridge', point: [20, 620], isInRegion: true, isStepFree: true, sidingCount: 7 } as const,
  { id: '9100OTTERBY', code: 'XOT', name: 'Otterby', point: [3365, -2080], isInRegion: true, isStepFree: true } as const,
  { id: '9100STNMRJN', code: 'XSJ', name: 'Stanmoor Junction', point: [6500, -15000], isInRegion: false, isStepFree: true } as const,
].map(createStation);
