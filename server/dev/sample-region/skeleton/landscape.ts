import { type Point, warpPoint } from '../geometry/point.js';
import { createSpline } from '../geometry/polyline.js';

/** Half the width and height of the mapped area, which extends about 1 km beyond the boundary. */
export const MAP_EXTENT = { halfWidthM: 5600, halfHeightM: 4600 };

// prettier-ignore
const BOUNDARY_CORNERS: Point[] = [
  [-4500, 700], [-4350, -600], [-4550, -1700], [-3950, -2950], [-2900, -3350], [-1500, -3200], [-300, -3500], [1200, -3300], [2500, -3400], [3900, -2900],
  [4350, -1800], [4250, -500], [4550, 800], [4400, 1900], [3400, 2650], [2500, 3450], [1200, 3400], [-200, 3500], [-1600, 3250], [-3000, 2800], [-4200, 2100], [-4500, 700],
];

/** An anticlockwise ring whose last vertex repeats the first. */
export const BOUNDARY = createSpline(BOUNDARY_CORNERS, 140).map((point) => warpPoint(point, 70, 800));

export const RIVER_MAX_WIDTH_M = 58;

// prettier-ignore
export const RIVER = createSpline([
  [-5600, 700], [-5150, 850], [-4750, 420], [-4400, 380], [-4100, 600], [-3800, 420], [-3450, 150], [-3200, 250], [-2950, -100], [-2700, -180], [-2400, 30], [-2100, -60],
  [-1850, -320], [-1550, -680], [-1050, -660], [-620, -390], [-150, -400], [250, -520], [650, -390], [930, -70], [1350, 30], [1680, -280], [1850, -760], [2150, -1050],
  [2550, -1080], [2850, -1250], [3150, -1050], [3500, -1080], [3750, -1520], [4150, -1620], [4550, -1500], [4850, -1950], [5200, -2150], [5600, -1950],
], 20);

// prettier-ignore
export const BROOKS: { name: string; points: Point[] }[] = [
  { name: 'Ash Brook', points: [[-2300, 4600], [-2100, 3500], [-2450, 2300], [-2800, 1500], [-2850, 700], [-2950, -100]] },
  { name: 'Cold Brook', points: [[3900, 4600], [3500, 3200], [3600, 2000], [3350, 900], [3450, -100], [3300, -1030]] },
  { name: 'Stoke Brook', points: [[-1900, -4600], [-2200, -3400], [-2450, -2400], [-2250, -1400], [-1850, -320]] },
  { name: 'Otter Brook', points: [[900, -4600], [1500, -3500], [2300, -2600], [2750, -1700], [2850, -1250]] },
];

// prettier-ignore
export const HILLS: { name: string; point: Point; heightM: number; radiusM: number }[] = [
  { name: 'Beacon Hill', point: [750, 2850], heightM: 70, radiusM: 1300 },
  { name: 'Fox Hill', point: [-1900, 2350], heightM: 48, radiusM: 1000 },
  { name: 'Gallows Hill', point: [-700, -2900], heightM: 55, radiusM: 1100 },
  { name: 'Cold Knoll', point: [4200, 2300], heightM: 42, radiusM: 900 },
  { name: 'Stoke Top', point: [-3900, -1700], heightM: 36, radiusM: 800 },
];

/** The fields within each radius are woodland. */
// prettier-ignore
export const WOODS: { name: string; point: Point; radiusM: number }[] = [
  { name: 'Beacon Wood', point: [600, 2850], radiusM: 400 },
  { name: 'Fox Covert', point: [-2300, 2050], radiusM: 380 },
  { name: 'Gallows Wood', point: [-450, -2900], radiusM: 420 },
  { name: 'Stoke Great Wood', point: [-3850, -1300], radiusM: 430 },
  { name: "Prior's Coppice", point: [2800, 2050], radiusM: 300 },
  { name: 'Grange Spinney', point: [3400, -420], radiusM: 280 },
];
