import { createAreaFeature, type Feature, type Tags } from '../feature.js';
import type { OccupancyGrid } from '../geometry/occupancy-grid.js';
import { movePoint, type Pose } from '../geometry/point.js';
import { createParcel, createRectangle } from '../geometry/polygon.js';
import { samplePolyline } from '../geometry/polyline.js';
import type { Random } from '../random.js';
import { type DistrictStyle, findDistrict } from '../skeleton/districts.js';
import { createWingedFootprint } from './buildings.js';
import { hasFrontage } from './street-classes.js';
import { listPoints, type Street } from './street-network.js';

interface InfillKind {
  tags: Tags;
  frontageM: number;
  depthM: number;
  /** The building's share of the site's frontage and of its depth. */
  buildingRatio?: number;
}

const CAR_PARK = { tags: { amenity: 'parking' }, frontageM: 55, depthM: 40 };
const STORE = { tags: { landuse: 'retail' }, frontageM: 60, depthM: 48, buildingRatio: 0.92 };
const WORKS = { tags: { landuse: 'industrial' }, frontageM: 105, depthM: 75, buildingRatio: 0.72 };
const CHAPEL = { tags: { amenity: 'grave_yard' }, frontageM: 58, depthM: 44, buildingRatio: 0.4 };
const FLATS = { tags: { landuse: 'grass' }, frontageM: 75, depthM: 45, buildingRatio: 0.5 };
const GREEN = { tags: { landuse: 'grass' }, frontageM: 110, depthM: 65 };
const PLAYING_FIELD = { tags: { leisure: 'recreation_ground' }, frontageM: 150, depthM: 105 };
const COPSE = { tags: { natural: 'wood' }, frontageM: 150, depthM: 55 };

const INFILL_RULES: Record<DistrictStyle, { probability: number; kinds: InfillKind[] }> = {
  medieval: { probability: 0.8, kinds: [STORE, STORE, STORE, CAR_PARK] },
  victorian: { probability: 0.24, kinds: [WORKS, WORKS, CHAPEL, FLATS, STORE, CAR_PARK, GREEN] },
  interwar: { probability: 0.17, kinds: [GREEN, GREEN, PLAYING_FIELD, FLATS, CHAPEL] },
  estate: { probability: 0.24, kinds: [GREEN, GREEN, COPSE, COPSE, PLAYING_FIELD, FLATS] },
  industrial: { probability: 0.3, kinds: [CAR_PARK, CAR_PARK, GREEN] },
  village: { probability: 0.25, kinds: [GREEN, GREEN, CHAPEL, COPSE, PLAYING_FIELD] },
};

const CANDIDATE_INTERVAL_M = 70;
const SETBACK_M = 10;

/** Scatters works, greens, chapels and car parks along `streets`, which break up the regular pattern of houses. */
export function placeInfillSites(streets: Street[], occupied: OccupancyGrid, random: Random): Feature[] {
  const roadsides = streets
    .filter(hasFrontage)
    .flatMap((street) => samplePolyline(listPoints(street), CANDIDATE_INTERVAL_M));
  return roadsides.flatMap((roadside) => {
    const district = findDistrict(roadside.point);
    const rule = district && INFILL_RULES[district.style];
    if (!rule || !random.getBoolean(rule.probability)) return [];

    const kind = random.pickItem(rule.kinds);
    const frontageM = kind.frontageM * random.getNumber(0.7, 1.3);
    const depthM = kind.depthM * random.getNumber(0.7, 1.3);
    const heading = roadside.heading + random.pickItem([0, Math.PI]);
    const pose: Pose = { point: movePoint(roadside.point, heading, 0, SETBACK_M + depthM / 2), heading };
    const plot = createRectangle(pose, frontageM, depthM);
    if (occupied.overlapsPolygon(plot)) return [];

    occupied.fillPolygon(plot);
    if (!kind.buildingRatio)
      return [createAreaFeature(kind === CAR_PARK ? plot : createParcel(pose, frontageM, depthM, random), kind.tags)];
    const footprint = createWingedFootprint(pose, frontageM * kind.buildingRatio, depthM * kind.buildingRatio, random);
    return [createAreaFeature(plot, kind.tags), createAreaFeature(footprint, { building: 'yes' })];
  });
}
