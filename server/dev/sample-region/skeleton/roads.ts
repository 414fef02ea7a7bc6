import type { Tags } from '../feature.js';
import type { Point } from '../geometry/point.js';

export interface RoadPlan {
  tags: Tags;
  /** Control points of a spline. An end that is near an earlier road joins it. */
  points: Point[];
}

// prettier-ignore
export const ROUNDABOUTS: { point: Point; radiusM: number; highway: string }[] = [
  { point: [-520, 60], radiusM: 26, highway: 'primary' },
  { point: [520, 120], radiusM: 26, highway: 'primary' },
  { point: [60, -720], radiusM: 28, highway: 'primary' },
  { point: [-560, 1900], radiusM: 20, highway: 'primary' },
  { point: [2200, 880], radiusM: 22, highway: 'primary' },
  { point: [120, -1650], radiusM: 20, highway: 'primary' },
  { point: [-2000, 560], radiusM: 20, highway: 'primary' },
  { point: [1180, 1820], radiusM: 18, highway: 'secondary' },
  { point: [-680, 2450], radiusM: 42, highway: 'trunk' },
  { point: [1420, 2230], radiusM: 36, highway: 'trunk' },
  { point: [2750, 1060], radiusM: 44, highway: 'trunk' },
  { point: [2850, 300], radiusM: 34, highway: 'trunk' },
  { point: [2350, -1700], radiusM: 38, highway: 'trunk' },
  { point: [330, -2450], radiusM: 44, highway: 'trunk' },
  { point: [-2000, -1800], radiusM: 36, highway: 'trunk' },
];

/** A dual carriageway. */
// prettier-ignore
export const BYPASS: RoadPlan = {
  tags: { highway: 'trunk', name: 'Wrenbridge Bypass', ref: 'A6190', maxspeed: '60 mph', oneway: 'yes', sidewalk: 'no' },
  points: [[-3300, 4600], [-2500, 3550], [-1600, 2650], [-680, 2450], [350, 2540], [1420, 2230], [2250, 1780], [2750, 1060], [2850, 300], [2560, -650], [2350, -1700], [1500, -2330], [330, -2450], [-950, -2380], [-2000, -1800], [-2900, -1650], [-4100, -1950], [-5600, -2000]],
};

// prettier-ignore
export const TOWN_ROADS: RoadPlan[] = [
  // The inner ring and the medieval streets inside it.
  { tags: { highway: 'primary', name: 'Castle Way', ref: 'A5140', lanes: '4' },
    points: [[-520, 60], [-445, 270], [-370, 385], [-120, 440], [60, 405], [220, 420], [430, 310], [470, 245], [520, 120]] },
  { tags: { highway: 'primary', name: 'Wharf Road', ref: 'A5141' },
    points: [[40, -290], [210, -335], [400, -325], [455, -180], [545, -30], [520, 120]] },
  { tags: { highway: 'tertiary', name: 'Castle Street' },
    points: [[-520, 60], [-480, -90], [-470, -255], [-300, -285], [-130, -265], [40, -290]] },
  { tags: { highway: 'tertiary', name: 'Corporation Street', maxspeed: '20 mph' },
    points: [[-445, 270], [-220, 228], [-20, 240], [200, 215], [470, 245]] },
  { tags: { highway: 'unclassified', name: 'Westgate', maxspeed: '20 mph' },
    points: [[-520, 60], [-390, 48], [-270, 15]] },
  { tags: { highway: 'pedestrian', name: 'High Street', bicycle: 'yes' },
    points: [[-270, 15], [-130, 28], [0, 0], [110, 12], [220, 48]] },
  { tags: { highway: 'unclassified', name: 'Eastgate', maxspeed: '20 mph' },
    points: [[220, 48], [360, 58], [520, 120]] },
  { tags: { highway: 'unclassified', name: 'Bridge Street', maxspeed: '20 mph' },
    points: [[0, 0], [32, -110], [22, -200], [40, -290]] },
  { tags: { highway: 'unclassified', name: 'Northgate', maxspeed: '20 mph' },
    points: [[0, 0], [-38, 130], [-20, 240], [-55, 350], [-70, 452]] },
  // Radial roads.
  { tags: { highway: 'primary', name: 'London Road', ref: 'A5141' },
    points: [[40, -290], [55, -480], [60, -720], [160, -1150], [120, -1650], [260, -2050], [330, -2450], [300, -2950], [520, -3600], [600, -4600]] },
  { tags: { highway: 'primary', name: 'Northfield Road', ref: 'A5141' },
    points: [[-250, 410], [-330, 700], [-480, 1100], [-450, 1550], [-560, 1900], [-680, 2450], [-730, 2900], [-1050, 3500], [-1150, 4600]] },
  { tags: { highway: 'primary', name: 'Marlchester Road', ref: 'A5140' },
    points: [[-520, 60], [-950, 200], [-1450, 280], [-2000, 560], [-2600, 750], [-3150, 1150], [-3550, 1400], [-4200, 1530], [-4900, 1500], [-5600, 1750]] },
  { tags: { highway: 'primary', name: 'Coldwell Road', ref: 'A5140' },
    points: [[520, 120], [880, 270], [1200, 330], [1480, 500], [1780, 740], [2200, 880], [2750, 1060], [3250, 1320], [3900, 1400], [4600, 1800], [5600, 2000]] },
  { tags: { highway: 'secondary', name: 'Beacon Road', ref: 'B6721' },
    points: [[430, 310], [600, 600], [720, 1000], [1020, 1420], [1180, 1820], [1420, 2230], [1750, 2580], [2000, 3000], [2700, 3600], [3000, 4600]] },
  { tags: { highway: 'secondary', name: 'Stoke Road', ref: 'B6722' },
    points: [[60, -720], [-400, -900], [-900, -1150], [-1400, -1350], [-2000, -1800], [-2700, -2050], [-3200, -2450], [-4000, -2700], [-4700, -3250], [-5600, -3500]] },
  { tags: { highway: 'secondary', name: 'Otterby Road', ref: 'B6723' },
    points: [[60, -720], [500, -800], [1000, -880], [1450, -1200], [1900, -1500], [2350, -1700], [2800, -1900], [3200, -2150], [3800, -2400], [4500, -3000], [5600, -3300]] },
  { tags: { highway: 'tertiary', name: 'Station Road' },
    points: [[220, 420], [170, 520], [20, 555], [-150, 565], [-300, 600]] },
  // The middle ring.
  { tags: { highway: 'secondary', name: 'Infirmary Road', ref: 'B6724', cycleway: 'lane' },
    points: [[-1450, 280], [-1400, 700], [-1180, 1150], [-820, 1350], [-460, 1350]] },
  { tags: { highway: 'secondary', name: 'Queensway', ref: 'B6724', cycleway: 'lane' },
    points: [[-460, 1350], [100, 1420], [550, 1370], [900, 1260], [1350, 1130], [1620, 930], [1740, 710]] },
  { tags: { highway: 'secondary', name: 'Mill Lane', ref: 'B6724' },
    points: [[1150, 322], [1140, 0], [1110, -400], [1000, -880]] },
  { tags: { highway: 'tertiary', name: 'Coronation Avenue', cycleway: 'lane' },
    points: [[1450, -1200], [1100, -1520], [650, -1660], [120, -1650], [-400, -1700], [-850, -1550], [-1130, -1245]] },
  { tags: { highway: 'secondary', name: 'Abbey Road', ref: 'B6724' },
    points: [[-900, -1150], [-1130, -900], [-1250, -500], [-1300, -100], [-1450, 280]] },
  // Distributor roads of the post-war estates.
  { tags: { highway: 'tertiary', name: 'Foxhills Drive' },
    points: [[-2000, 560], [-2070, 950], [-1930, 1450], [-1550, 1830], [-1050, 1960], [-560, 1900]] },
  { tags: { highway: 'tertiary', name: 'Larkfield Way', cycleway: 'track' },
    points: [[-560, 1900], [-100, 2010], [400, 1900], [800, 1970], [1180, 1820]] },
  { tags: { highway: 'tertiary', name: 'Priory Way', cycleway: 'track' },
    points: [[1180, 1820], [1600, 1660], [2000, 1350], [2200, 880]] },
  { tags: { highway: 'tertiary', name: 'Enterprise Way' },
    points: [[2200, 880], [2260, 570], [2500, 370], [2850, 300]] },
  { tags: { highway: 'tertiary', name: 'Heron Way' },
    points: [[-850, -1550], [-740, -1930], [-300, -2110], [260, -2050], [800, -2070], [1280, -1880], [1680, -1360]] },
  { tags: { highway: 'tertiary', name: 'Kingsmead Drive' },
    points: [[-1310, -60], [-1650, 10], [-1950, 200], [-2300, 350], [-2450, 700]] },
];

// prettier-ignore
export const COUNTRY_LANES: RoadPlan[] = [
  { tags: { highway: 'tertiary', name: 'Wrenning Lane' },
    points: [[-3450, 1340], [-3650, 800], [-3700, 250], [-3520, -300], [-3550, -800], [-3300, -1500], [-3330, -2000], [-3200, -2450], [-2950, -3100], [-3050, -3800], [-2700, -4600]] },
  { tags: { highway: 'tertiary', name: 'Wold Road' },
    points: [[-3450, 1340], [-3300, 1900], [-2850, 2450], [-2150, 2700], [-1800, 3400], [-1300, 3650], [-1080, 3900]] },
  { tags: { highway: 'unclassified', name: 'Harby Lane' },
    points: [[-800, 3060], [-200, 3000], [100, 3300], [800, 3100], [1450, 3200], [1950, 2920], [2500, 2900], [2750, 2450], [3300, 2200], [3750, 2050], [3850, 1400]] },
  { tags: { highway: 'tertiary', name: 'Ferry Lane' },
    points: [[3850, 1400], [3950, 700], [3750, 0], [3950, -700], [4150, -1300], [4050, -1900], [3800, -2400]] },
  { tags: { highway: 'unclassified', name: 'Gallows Lane' },
    points: [[3050, -2060], [2800, -2650], [2150, -3050], [1300, -3100], [350, -3150], [-600, -3350], [-1500, -3050], [-2300, -3150], [-2950, -3100]] },
  { tags: { highway: 'unclassified', name: 'Water Lane' },
    points: [[-1400, -1350], [-1900, -1050], [-2500, -950], [-3000, -700], [-3550, -750], [-4300, -550], [-4900, -850], [-5600, -750]] },
  { tags: { highway: 'unclassified', name: 'Drovers Lane' },
    points: [[-2850, 2450], [-3300, 3000], [-4100, 3300], [-4500, 3900], [-5200, 4600]] },
  { tags: { highway: 'unclassified', name: 'Hollow Lane' },
    points: [[-4300, -550], [-4450, -1300], [-4300, -1750], [-4350, -2300], [-4000, -2700]] },
  { tags: { highway: 'unclassified', name: 'Grange Lane' },
    points: [[2850, 300], [3300, 280], [3780, 150], [4500, 50], [5000, -350], [5600, -300]] },
  { tags: { highway: 'unclassified', name: 'Long Lane' },
    points: [[3300, 2200], [3900, 2750], [4300, 3500], [5200, 4000], [5600, 4600]] },
  { tags: { highway: 'unclassified', name: 'Sandpit Lane' },
    points: [[-1550, 1830], [-1800, 2250], [-2150, 2700]] },
  { tags: { highway: 'unclassified', name: 'Cuckoo Lane' },
    points: [[2150, -3050], [2250, -3700], [1900, -4600]] },
  { tags: { highway: 'unclassified', name: 'Windmill Lane' },
    points: [[800, 3100], [700, 3800], [1000, 4600]] },
];

/** Cycleways and rights of way, apart from the riverside path, which follows the river. */
// prettier-ignore
export const PATHS: RoadPlan[] = [
  { tags: { highway: 'cycleway', name: 'Tramway Path', foot: 'designated', surface: 'asphalt' },
    points: [[-700, -500], [-720, -200], [-760, 140], [-740, 550], [-700, 950], [-760, 1355], [-900, 1650], [-950, 1960]] },
  { tags: { highway: 'cycleway', name: 'Priory Greenway', foot: 'designated', surface: 'asphalt' },
    points: [[1560, -210], [1720, -40], [1880, 150], [2060, 430], [2260, 570]] },
  { tags: { highway: 'cycleway', name: 'College Greenway', foot: 'designated', surface: 'asphalt' },
    points: [[-250, -470], [-240, -830], [-220, -1200], [-160, -1680], [-120, -2100]] },
  { tags: { highway: 'bridleway', name: 'Ridge Way', surface: 'compacted' },
    points: [[-2600, 750], [-2650, 1400], [-2500, 2000], [-2550, 2580]] },
  { tags: { highway: 'bridleway', surface: 'dirt' },
    points: [[-2500, -950], [-2650, -1500], [-2700, -2050]] },
  { tags: { highway: 'track', surface: 'gravel' },
    points: [[3250, 1320], [3100, 1850], [3050, 2320]] },
  { tags: { highway: 'track', surface: 'gravel' },
    points: [[-3650, 800], [-4300, 950], [-4500, 1520]] },
  { tags: { highway: 'footway', designation: 'public_footpath' },
    points: [[3300, 280], [3400, 800], [3700, 1380]] },
  { tags: { highway: 'footway', designation: 'public_footpath' },
    points: [[-3550, -1000], [-3900, -1400], [-4370, -1550]] },
  { tags: { highway: 'footway', designation: 'public_footpath' },
    points: [[100, 1980], [200, 2600], [300, 3240]] },
  { tags: { highway: 'footway', designation: 'public_footpath' },
    points: [[900, -2050], [1100, -2650], [1000, -3110]] },
];
