import { createAreaFeature, createPointFeature, type Feature, type Tags } from '../feature.js';
import { measureDistance, measureHeading, movePoint, type Point } from '../geometry/point.js';
import { computeCentroid } from '../geometry/polygon.js';
import type { Random } from '../random.js';
import { type District, DISTRICTS } from '../skeleton/districts.js';
import { PUB_NAMES } from '../skeleton/street-names.js';
import type { Building } from './buildings.js';
import { isMainRoad } from './street-classes.js';

const SECTOR_COUNT = 36;
const GARDEN_DEPTH_M = 22;

/** Returns each district's built-up area and place name, and the pub and shop on its main road. */
export function describeDistricts(buildings: Building[], random: Random): Feature[] {
  const districtFeatures = DISTRICTS.flatMap((district, districtIndex) => {
    const ownBuildings = buildings.filter((building) => building.district === district);
    const landuse = district.style === 'industrial' ? 'industrial' : 'residential';
    const features = [
      createAreaFeature(traceOutline(district, ownBuildings), { landuse }),
      createPointFeature(district.point, { place: getPlaceType(district), name: district.name }),
    ];
    if (district.style === 'industrial') return features;

    const roadsideBuildings = ownBuildings.filter((building) => isMainRoad(building.street));
    const amenities: Tags[] = [
      { amenity: 'pub', name: PUB_NAMES[districtIndex] },
      { shop: 'convenience', name: `${district.name} Stores` },
      { amenity: 'doctors', name: `${district.name} Surgery` },
      {
        amenity: 'community_centre',
        name: `${district.name} ${district.style === 'village' ? 'Village Hall' : 'Community Centre'}`,
      },
    ];
    return [
      ...features,
      ...amenities.map((tags) => createPointFeature(computeCentroid(random.pickItem(roadsideBuildings).points), tags)),
    ];
  });
  return [createPointFeature([0, 0], { place: 'town', name: 'Wrenbridge', population: '68400' }), ...districtFeatures];
}

function getPlaceType({ style }: District): string {
  if (style === 'village') return 'village';
  return style === 'industrial' || style === 'medieval' ? 'neighbourhood' : 'suburb';
}

/** Joins the backs of the outermost gardens in each direction from the district's centre. */
function traceOutline(district: District, buildings: Building[]): Point[] {
  const radiiM = new Array<number>(SECTOR_COUNT).fill(40);
  for (const point of buildings.flatMap((building) => building.points)) {
    const turnFraction = measureHeading(district.point, point) / (2 * Math.PI) + 1;
    const sectorIndex = Math.floor(turnFraction * SECTOR_COUNT) % SECTOR_COUNT;
    radiiM[sectorIndex] = Math.max(radiiM[sectorIndex], measureDistance(district.point, point) + GARDEN_DEPTH_M);
  }
  return radiiM.map((radiusM, index) =>
    movePoint(district.point, (2 * Math.PI * (index + 0.5)) / SECTOR_COUNT, radiusM),
  );
}
