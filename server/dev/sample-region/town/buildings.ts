import { createAreaFeature, type Feature, type Tags } from '../feature.js';
import type { OccupancyGrid } from '../geometry/occupancy-grid.js';
import { movePoint, type Point, type Pose } from '../geometry/point.js';
import { createRectangle, placePolygon } from '../geometry/polygon.js';
import { samplePolyline } from '../geometry/polyline.js';
import type { Random } from '../random.js';
import { type District, type DistrictStyle, findDistrict } from '../skeleton/districts.js';
import { hasFrontage, isMainRoad } from './street-classes.js';
import { listPoints, type Street } from './street-network.js';

type Range = [minimum: number, maximum: number];

interface PlotRule {
  frontageM: Range;
  depthM: Range;
  /** From the street's centre line to the front wall. */
  setbackM: Range;
  gapM: Range;
  /** The probability of an L-shaped footprint. */
  wingProbability: number;
  building: string;
}

// prettier-ignore
const PLOT_RULES: Record<DistrictStyle, PlotRule> = {
  medieval: { frontageM: [8, 28], depthM: [12, 30], setbackM: [5.5, 6], gapM: [0, 1], wingProbability: 0.45, building: 'yes' },
  victorian: { frontageM: [26, 62], depthM: [10, 12], setbackM: [7.5, 7.5], gapM: [1.5, 3], wingProbability: 0, building: 'terrace' },
  interwar: { frontageM: [14, 17], depthM: [8, 10], setbackM: [12, 13], gapM: [4, 6], wingProbability: 0.08, building: 'semidetached_house' },
  estate: { frontageM: [9, 17], depthM: [8, 10], setbackM: [8, 12], gapM: [2.5, 5], wingProbability: 0.25, building: 'house' },
  industrial: { frontageM: [35, 100], depthM: [26, 52], setbackM: [14, 24], gapM: [10, 22], wingProbability: 0.25, building: 'industrial' },
  village: { frontageM: [10, 19], depthM: [7, 11], setbackM: [7, 17], gapM: [5, 16], wingProbability: 0.4, building: 'house' },
};

const SAMPLE_INTERVAL_M = 2;
const ADDRESS_PROBABILITY = 0.3;
const POSTCODE_LETTERS = [...'ABDEFGHJLNPQRSTUWXYZ'];

export interface Building extends Feature {
  district: District;
  street: Street;
}

/** Lines both sides of every street with buildings, wherever `occupied` has room for one. */
export function placeBuildings(streets: Street[], occupied: OccupancyGrid, random: Random): Building[] {
  return streets.filter(hasFrontage).flatMap((street, streetIndex) => {
    const poses = samplePolyline(listPoints(street), SAMPLE_INTERVAL_M);
    const hasAddresses = street.tags.name && (isMainRoad(street) || random.getBoolean(ADDRESS_PROBABILITY));
    return [1, -1].flatMap((side) => {
      const row = placeRow(street, poses, side, occupied, random);
      return hasAddresses
        ? row.map((building, index) => addAddress(building, 2 * index + (side > 0 ? 1 : 2), streetIndex))
        : row;
    });
  });
}

/** `side` is 1 for the left of the street and -1 for the right. */
function placeRow(street: Street, poses: Pose[], side: number, occupied: OccupancyGrid, random: Random): Building[] {
  const row: Building[] = [];
  let index = 0;
  while (index < poses.length) {
    const district = findDistrict(poses[index].point);
    if (!district) {
      index += 10;
      continue;
    }
    const rule = PLOT_RULES[district.style];
    const frontageM = random.getNumber(...rule.frontageM);
    const depthM = random.getNumber(...rule.depthM);
    const setbackM = random.getNumber(...rule.setbackM) + (isMainRoad(street) ? 3.5 : 0);
    const { point, heading } = poses[Math.min(poses.length - 1, index + Math.round(frontageM / 2 / SAMPLE_INTERVAL_M))];
    const pose = {
      point: movePoint(point, heading, 0, side * (setbackM + depthM / 2)),
      heading: side > 0 ? heading : heading + Math.PI,
    };

    // The grid rounds outwards, so the test uses a smaller rectangle to let neighbours stand wall to wall.
    if (
      occupied.isOccupied(pose.point) ||
      occupied.overlapsPolygon(createRectangle(pose, frontageM - 2.5, depthM - 1))
    ) {
      index += 1;
      continue;
    }
    occupied.fillPolygon(createRectangle(pose, frontageM, depthM));
    const footprint = random.getBoolean(rule.wingProbability)
      ? createWingedFootprint(pose, frontageM, depthM, random)
      : createRectangle(pose, frontageM, depthM);
    row.push({ ...createAreaFeature(footprint, { building: rule.building }), district, street });
    index += Math.round((frontageM + random.getNumber(...rule.gapM)) / SAMPLE_INTERVAL_M);
  }
  return row;
}

export function createWingedFootprint(pose: Pose, frontageM: number, depthM: number, random: Random): Point[] {
  const x = (frontageM / 2) * random.pickItem([1, -1]);
  const y = depthM / 2;
  const notchX = x * random.getNumber(-0.3, 0.3);
  const notchY = y * random.getNumber(0, 0.4);
  return placePolygon(pose, [
    [-x, -y],
    [x, -y],
    [x, notchY],
    [notchX, notchY],
    [notchX, y],
    [-x, y],
  ]);
}

function addAddress(building: Building, houseNumber: number, streetIndex: number): Building {
  const letterCount = POSTCODE_LETTERS.length;
  const inwardCode = [
    1 + Math.floor(streetIndex / letterCount ** 2),
    POSTCODE_LETTERS[Math.floor(streetIndex / letterCount) % letterCount],
    POSTCODE_LETTERS[streetIndex % letterCount],
  ].join('');
  const address: Tags = {
    'addr:housenumber': String(houseNumber),
    'addr:street': building.street.tags.name,
    'addr:postcode': `${building.district.outwardCode} ${inwardCode}`,
  };
  return { ...building, tags: { ...building.tags, ...address } };
}
