import type { Tags } from '../feature.js';
import type { Point } from '../geometry/point.js';

export interface SitePlan {
  point: Point;
  /** Length and width in metres, and the direction of the length in degrees anticlockwise from east. */
  shape: [lengthM: number, widthM: number, degrees: number];
  tags: Tags;
}

/** Open ground with paths across it. */
// prettier-ignore
export const PARKS: SitePlan[] = [
  { point: [-980, -260], shape: [480, 400, 15], tags: { leisure: 'park', name: 'Abbey Park' } },
  { point: [300, 1130], shape: [380, 290, -6], tags: { leisure: 'park', name: 'Victoria Park' } },
  { point: [-270, -150], shape: [220, 170, -10], tags: { leisure: 'park', name: 'Castle Gardens' } },
  { point: [820, -520], shape: [430, 220, 50], tags: { leisure: 'park', name: 'Mill Meadows' } },
  { point: [-1650, 1300], shape: [360, 250, 60], tags: { leisure: 'park', name: 'Foxhills Park' } },
  { point: [1500, 1400], shape: [330, 220, -25], tags: { leisure: 'park', name: 'Priory Fields' } },
  { point: [-520, -1270], shape: [330, 240, 25], tags: { leisure: 'recreation_ground', name: 'Southfields Recreation Ground' } },
  { point: [800, -1280], shape: [300, 220, -20], tags: { landuse: 'cemetery', name: 'St Giles Cemetery' } },
  { point: [-120, 1700], shape: [340, 200, 8], tags: { leisure: 'park', name: 'Jubilee Park' } },
  { point: [-1720, 690], shape: [240, 170, -25], tags: { leisure: 'recreation_ground', name: 'Kingsmead Playing Fields' } },
  { point: [650, -1870], shape: [300, 170, 0], tags: { leisure: 'park', name: 'Heron Green' } },
  { point: [-3330, 1100], shape: [130, 90, -35], tags: { landuse: 'village_green', name: 'The Green' } },
];

/** Ground that streets avoid and that has no paths. */
// prettier-ignore
export const OPEN_LAND: SitePlan[] = [
  { point: [-1080, 600], shape: [200, 130, -15], tags: { landuse: 'allotments', name: "St Anne's Allotments" } },
  { point: [1080, 820], shape: [210, 140, -10], tags: { landuse: 'allotments', name: 'Eastfield Allotments' } },
  { point: [-780, -830], shape: [240, 130, 28], tags: { landuse: 'allotments' } },
  { point: [390, 655], shape: [520, 75, 0], tags: { landuse: 'railway' } },
  { point: [-120, 95], shape: [100, 72, 0], tags: { amenity: 'grave_yard' } },
  { point: [0, 0], shape: [95, 62, 4], tags: { place: 'square', name: 'Market Place' } },
  { point: [-1650, -2680], shape: [850, 520, -28], tags: { leisure: 'golf_course', name: 'Wrenbridge Golf Club' } },
];

// prettier-ignore
export const LAKES: SitePlan[] = [
  { point: [-2480, -530], shape: [680, 330, -10], tags: { natural: 'water', water: 'lake', name: 'Wrenning Water' } },
  { point: [2150, -560], shape: [430, 220, 110], tags: { natural: 'water', water: 'lake', name: 'Heron Lake' } },
  { point: [-3050, -380], shape: [300, 170, 40], tags: { natural: 'water', water: 'lake' } },
  { point: [2330, -330], shape: [200, 130, 20], tags: { natural: 'water', water: 'lake' } },
  { point: [-1010, -290], shape: [130, 60, 30], tags: { natural: 'water', water: 'pond', name: 'Abbey Pool' } },
];

/** Grounds with a group of buildings and a drive. */
// prettier-ignore
export const CAMPUSES: SitePlan[] = [
  { point: [-960, 1470], shape: [290, 220, 25], tags: { amenity: 'hospital', name: 'Wrenbridge General Hospital' } },
  { point: [10, -1250], shape: [260, 220, 90], tags: { amenity: 'college', name: 'Wrenbridge College' } },
  { point: [-480, -1830], shape: [270, 190, -12], tags: { amenity: 'school', name: 'Southfields Academy' } },
  { point: [680, 1680], shape: [260, 210, 0], tags: { amenity: 'school', name: 'Beacon High School' } },
  { point: [-1130, 1000], shape: [130, 100, 60], tags: { amenity: 'school', name: 'Highfield Primary School' } },
  { point: [-130, 900], shape: [120, 100, 84], tags: { amenity: 'school', name: 'Newtown Primary School' } },
  { point: [1180, -1680], shape: [140, 110, 35], tags: { amenity: 'school', name: "Heron's Reach Primary School" } },
  { point: [-1750, 190], shape: [140, 110, -30], tags: { amenity: 'school', name: 'Kingsmead Junior School' } },
  { point: [1250, -260], shape: [200, 170, 86], tags: { leisure: 'sports_centre', name: 'Riverside Leisure Centre' } },
  { point: [730, -20], shape: [220, 170, 48], tags: { landuse: 'retail', name: 'Wharfside Retail Park' } },
];

/** Single buildings. */
// prettier-ignore
export const LANDMARKS: SitePlan[] = [
  { point: [-75, -22], shape: [52, 30, -12], tags: { amenity: 'townhall', name: 'Wrenbridge Town Hall' } },
  { point: [-160, 198], shape: [46, 30, 2], tags: { amenity: 'library', name: 'Central Library' } },
  { point: [75, -35], shape: [50, 30, 8], tags: { amenity: 'marketplace', name: 'Market Hall' } },
  { point: [115, 130], shape: [130, 80, 4], tags: { shop: 'mall', name: 'The Maltings Shopping Centre' } },
  { point: [-120, 95], shape: [48, 18, 0], tags: { amenity: 'place_of_worship', religion: 'christian', name: "St Mary's Church" } },
  { point: [300, 10], shape: [42, 34, 4], tags: { amenity: 'theatre', name: 'Corn Exchange Theatre' } },
  { point: [-370, 10], shape: [44, 28, -14], tags: { tourism: 'museum', name: 'Wrenbridge Museum' } },
  { point: [110, 262], shape: [90, 22, -7], tags: { amenity: 'bus_station', name: 'Wrenbridge Bus Station' } },
  { point: [-285, -125], shape: [38, 32, 20], tags: { historic: 'castle', name: 'Wrenbridge Castle' } },
  { point: [15, 592], shape: [70, 16, -3], tags: { building: 'train_station' } },
  { point: [200, -255], shape: [60, 34, 0], tags: { amenity: 'cinema', name: 'The Regal' } },
  { point: [3130, -2170], shape: [30, 12, 0], tags: { amenity: 'place_of_worship', religion: 'christian', name: 'All Saints Church' } },
];

// prettier-ignore
export const CAR_PARKS: SitePlan[] = [
  { point: [-545, 2250], shape: [170, 130, 103], tags: { amenity: 'parking', park_ride: 'bus', capacity: '620', name: 'Northfield Park & Ride' } },
  { point: [400, -2230], shape: [160, 130, 100], tags: { amenity: 'parking', park_ride: 'bus', capacity: '450', name: 'London Road Park & Ride' } },
  { point: [-110, 520], shape: [100, 50, -4], tags: { amenity: 'parking', capacity: '180', name: 'Station Car Park' } },
];
