import type { Point } from '../geometry/point.js';

/** The stops that define the routes. The generator adds the ones between them. */
// prettier-ignore
export const TIMING_POINTS = {
  'Bus Station': [110, 226],
  'Railway Station': [30, 553],
  'General Hospital': [-880, 1335],
  'Wrenbridge College': [160, -1230],
  'Business Park': [2370, 450],
  'Northfield Park & Ride': [-640, 2230],
  'London Road Park & Ride': [300, -2240],
  'Foxhills Shops': [-1550, 1830],
  'Larkfield Centre': [400, 1900],
  'Priory Park Shops': [1800, 1530],
  'Kingsmead Parade': [-1950, 200],
  'Westcroft Turn': [-2390, 490],
  'Oakridge Shops': [-300, -2110],
  "Heron's Reach": [1280, -1880],
  'Southfields Academy': [-520, -1685],
  'Leisure Centre': [1120, -260],
  'Abbey Park': [-1275, -300],
  'Victoria Park': [300, 1410],
  'St Giles Church': [650, -1660],
  'Ashwell Green': [-3370, 1295],
  'Otterby Cross': [3200, -2150],
  'Upper Harby': [1930, 2860],
  'Fenny Stoke': [-3130, -2390],
  'Coldwell Post Office': [3780, 1385],
} satisfies Record<string, Point>;

export type TimingPointName = keyof typeof TIMING_POINTS;
export type ServiceId = 'weekday' | 'saturday' | 'sunday' | 'daily' | 'school';

/** Departures from the first stop. Times are GTFS times, so they may pass 24:00. */
export type ServiceBand = [serviceId: ServiceId, firstTime: string, lastTime: string, headwayMinutes: number];

export interface BusRoutePlan {
  number: string;
  name: string;
  agencyId: 'WBUS' | 'VALE';
  color?: string;
  /** Branches take the departures in turn. Each runs in both directions. */
  branches: TimingPointName[][];
  bands: ServiceBand[];
  /** Bands of the return direction, where they differ. */
  returnBands?: ServiceBand[];
  /** Leaves the route without shapes or wheelchair fields, as small operators' feeds often do. */
  isSparselyDescribed?: boolean;
}

/** `minute` staggers the routes, so that they do not all leave together. */
function createTownBands(headwayMinutes: number, minute: number): ServiceBand[] {
  const minutes = String(minute).padStart(2, '0');
  return [
    ['weekday', `06:${minutes}`, '18:59', headwayMinutes],
    ['weekday', `19:${minutes}`, '23:30', 30],
    ['saturday', `07:${minutes}`, '18:59', Math.max(headwayMinutes, 20)],
    ['saturday', `19:${minutes}`, '23:30', 30],
    ['sunday', `08:${minutes}`, '22:30', 30],
  ];
}

function createNightBands(minute: number): ServiceBand[] {
  return [
    ['daily', `23:${minute}`, '29:59', 30],
    ['saturday', `06:${minute}`, '06:59', 30],
    ['sunday', `06:${minute}`, '07:59', 30],
    ['sunday', `22:${minute}`, '22:59', 30],
  ];
}

// prettier-ignore
export const BUS_ROUTES: BusRoutePlan[] = [
  { number: '1', name: 'General Hospital to Oakridge', agencyId: 'WBUS', color: 'A64B28', bands: createTownBands(12, 0),
    branches: [['General Hospital', 'Railway Station', 'Bus Station', 'Wrenbridge College', 'Oakridge Shops']] },
  { number: '2', name: 'Westcroft to Business Park', agencyId: 'WBUS', color: '3D5F82', bands: createTownBands(15, 4),
    branches: [['Westcroft Turn', 'Kingsmead Parade', 'Bus Station', 'Business Park']] },
  { number: '3', name: "Foxhills to Heron's Reach", agencyId: 'WBUS', color: '2F6B45', bands: createTownBands(15, 8),
    branches: [['Foxhills Shops', 'Bus Station', 'Leisure Centre', "Heron's Reach"]] },
  { number: '4', name: 'Town Centre to Larkfield or Priory Park', agencyId: 'WBUS', color: '9C3565', bands: createTownBands(15, 2),
    branches: [['Bus Station', 'Larkfield Centre'], ['Bus Station', 'Priory Park Shops']] },
  { number: '5', name: 'Town Circular', agencyId: 'WBUS', color: 'E0A526', bands: createTownBands(20, 6),
    branches: [['General Hospital', 'Victoria Park', 'Leisure Centre', 'St Giles Church', 'Southfields Academy', 'Abbey Park', 'General Hospital']] },
  { number: '9', name: 'General Hospital to Business Park', agencyId: 'WBUS', bands: [['daily', '00:25', '23:25', 60]],
    branches: [['General Hospital', 'Larkfield Centre', 'Priory Park Shops', 'Business Park']] },
  { number: '21', name: 'Ashwell Green to Otterby', agencyId: 'VALE',
    bands: [['weekday', '06:40', '20:40', 30], ['saturday', '07:40', '19:40', 60], ['sunday', '09:40', '17:40', 120]],
    branches: [['Ashwell Green', 'Bus Station', 'Otterby Cross']] },
  { number: '22', name: 'Fenny Stoke to Coldwell', agencyId: 'VALE', bands: [['weekday', '07:05', '19:05', 60], ['saturday', '08:05', '18:05', 60]],
    branches: [['Fenny Stoke', 'Bus Station', 'Coldwell Post Office']] },
  { number: '23', name: 'Town Centre to Upper Harby', agencyId: 'VALE', isSparselyDescribed: true,
    bands: [['weekday', '07:20', '18:20', 60], ['saturday', '09:20', '17:20', 120]],
    branches: [['Bus Station', 'Upper Harby']] },
  { number: 'PR1', name: 'Park & Ride', agencyId: 'WBUS', color: '6B4E8A', bands: [['weekday', '06:30', '19:45', 15], ['saturday', '07:30', '19:00', 15]],
    branches: [['Northfield Park & Ride', 'Railway Station', 'Bus Station', 'London Road Park & Ride']] },
  { number: 'S7', name: 'Otterby to Southfields Academy', agencyId: 'VALE', isSparselyDescribed: true,
    bands: [['school', '07:55', '07:55', 60]], returnBands: [['school', '15:25', '15:25', 60]],
    branches: [['Otterby Cross', "Heron's Reach", 'Oakridge Shops', 'Southfields Academy']] },
  { number: 'N1', name: 'Night bus: General Hospital to Oakridge', agencyId: 'WBUS', color: '26324F', bands: createNightBands(10),
    branches: [['General Hospital', 'Railway Station', 'Bus Station', 'Wrenbridge College', 'Oakridge Shops']] },
  { number: 'N2', name: 'Night bus: Westcroft to Business Park', agencyId: 'WBUS', color: '1F6F73', bands: createNightBands(12),
    branches: [['Westcroft Turn', 'Kingsmead Parade', 'Bus Station', 'Business Park']] },
];
