import { measureDistance, type Point, warpPoint } from '../geometry/point.js';

export type DistrictStyle = 'medieval' | 'victorian' | 'interwar' | 'estate' | 'industrial' | 'village';

export interface District {
  name: string;
  style: DistrictStyle;
  point: Point;
  radiusM: number;
  outwardCode: string;
  /** The direction of a Victorian district's terraces, in degrees anticlockwise from east. */
  axisDegrees?: number;
}

/** No real postcode begins with WB. */
// prettier-ignore
export const DISTRICTS: District[] = [
  { name: 'Old Town', style: 'medieval', point: [0, 70], radiusM: 600, outwardCode: 'WB1' },
  { name: 'Newtown', style: 'victorian', point: [80, 950], radiusM: 540, outwardCode: 'WB2', axisDegrees: 84 },
  { name: "St Anne's", style: 'victorian', point: [-900, 330], radiusM: 540, outwardCode: 'WB3', axisDegrees: 72 },
  { name: 'Eastfield', style: 'victorian', point: [950, 520], radiusM: 560, outwardCode: 'WB2', axisDegrees: 155 },
  { name: 'Bridge End', style: 'victorian', point: [-230, -880], radiusM: 520, outwardCode: 'WB4', axisDegrees: 113 },
  { name: 'Tanyard', style: 'victorian', point: [600, -900], radiusM: 500, outwardCode: 'WB4', axisDegrees: 80 },
  { name: 'Highfield', style: 'interwar', point: [-850, 1200], radiusM: 620, outwardCode: 'WB3' },
  { name: 'Kingsmead', style: 'interwar', point: [-1620, 380], radiusM: 600, outwardCode: 'WB3' },
  { name: 'Beaconside', style: 'interwar', point: [750, 1400], radiusM: 580, outwardCode: 'WB2' },
  { name: 'Southfields', style: 'interwar', point: [-800, -1350], radiusM: 580, outwardCode: 'WB4' },
  { name: 'St Giles', style: 'interwar', point: [480, -1500], radiusM: 560, outwardCode: 'WB4' },
  { name: 'Foxhills', style: 'estate', point: [-1500, 1600], radiusM: 620, outwardCode: 'WB5' },
  { name: 'Larkfield', style: 'estate', point: [50, 1850], radiusM: 620, outwardCode: 'WB5' },
  { name: 'Priory Park', style: 'estate', point: [1650, 1330], radiusM: 640, outwardCode: 'WB6' },
  { name: "Heron's Reach", style: 'estate', point: [1330, -1600], radiusM: 560, outwardCode: 'WB7' },
  { name: 'Oakridge', style: 'estate', point: [-330, -1930], radiusM: 480, outwardCode: 'WB7' },
  { name: 'Westcroft', style: 'estate', point: [-2280, 620], radiusM: 420, outwardCode: 'WB3' },
  { name: 'Wren Valley Business Park', style: 'industrial', point: [2380, 520], radiusM: 480, outwardCode: 'WB6' },
  { name: 'Mill Lane Trading Estate', style: 'industrial', point: [1370, -620], radiusM: 400, outwardCode: 'WB4' },
  { name: 'Ashwell Green', style: 'village', point: [-3480, 1300], radiusM: 430, outwardCode: 'WB8' },
  { name: 'Otterby', style: 'village', point: [3180, -2170], radiusM: 450, outwardCode: 'WB9' },
  { name: 'Upper Harby', style: 'village', point: [1950, 2920], radiusM: 310, outwardCode: 'WB6' },
  { name: 'Fenny Stoke', style: 'village', point: [-3200, -2430], radiusM: 360, outwardCode: 'WB8' },
  { name: 'Coldwell', style: 'village', point: [3850, 1380], radiusM: 340, outwardCode: 'WB9' },
  { name: 'Little Wrenning', style: 'village', point: [-3540, -740], radiusM: 190, outwardCode: 'WB8' },
];

/** Returns the built-up district at `point`. The warp makes the outlines irregular instead of circular. */
export function findDistrict(point: Point): District | undefined {
  const warpedPoint = warpPoint(point, 90, 950);
  let nearest: District | undefined;
  let nearestRatio = 1;
  for (const district of DISTRICTS) {
    const ratio = measureDistance(warpedPoint, district.point) / district.radiusM;
    if (ratio < nearestRatio) {
      nearest = district;
      nearestRatio = ratio;
    }
  }
  return nearest;
}
