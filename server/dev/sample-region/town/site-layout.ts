import { createAreaFeature, type Feature, type Tags } from '../feature.js';
import {
  convertToRadians,
  interpolatePoint,
  measureDistance,
  movePoint,
  type Point,
  type Pose,
} from '../geometry/point.js';
import {
  closeRing,
  createCircle,
  createParcel,
  createRectangle,
  placePolygon,
  type Polygon,
} from '../geometry/polygon.js';
import { createSpline } from '../geometry/polyline.js';
import type { Random } from '../random.js';
import { STATIONS } from '../skeleton/railway.js';
import { CAMPUSES, CAR_PARKS, LAKES, LANDMARKS, OPEN_LAND, PARKS, type SitePlan } from '../skeleton/sites.js';
import { hasFrontage } from './street-classes.js';
import type { StreetNetwork } from './street-network.js';

const ACCESS_RADIUS_M = 300;

function getPose({ point, shape }: SitePlan): Pose {
  return { point, heading: convertToRadians(shape[2]) };
}

function createOutline(site: SitePlan, random: Random): Point[] {
  return createParcel(getPose(site), site.shape[0], site.shape[1], random);
}

/** Returns the areas and buildings of the authored sites, and adds their drives and paths to `network`. */
export function layOutSites(network: StreetNetwork, random: Random): Feature[] {
  for (const station of STATIONS.filter(({ isInRegion }) => isInRegion))
    addAccess(network, station.point, { highway: 'footway' });
  for (const { point } of CAR_PARKS) addAccess(network, point, { highway: 'service' });
  return [
    ...PARKS.map((site) => createAreaFeature(createOutline(site, random), site.tags)),
    ...OPEN_LAND.map((site) => createAreaFeature(createOutline(site, random), site.tags)),
    ...LAKES.map((site) => createAreaFeature(createShoreline(site, random), site.tags)),
    ...CAMPUSES.flatMap((site) => layOutCampus(network, site, random)),
    ...CAR_PARKS.map((site) =>
      createAreaFeature(createRectangle(getPose(site), site.shape[0], site.shape[1]), site.tags),
    ),
    ...LANDMARKS.map((site) =>
      createAreaFeature(createRectangle(getPose(site), site.shape[0], site.shape[1]), {
        ...site.tags,
        building: 'yes',
      }),
    ),
  ];
}

function createShoreline(site: SitePlan, random: Random): Point[] {
  const offsets = createCircle([0, 0], 0.5, 11).map(([x, y]): Point => {
    const scale = random.getNumber(0.7, 1.1);
    return [x * site.shape[0] * scale, y * site.shape[1] * scale];
  });
  return createSpline(closeRing(placePolygon(getPose(site), offsets)), 15).slice(1);
}

/** A spine block with wings on alternate sides, a smaller annexe, and a playing field or car park. */
function layOutCampus(network: StreetNetwork, site: SitePlan, random: Random): Feature[] {
  const [lengthM, widthM] = site.shape;
  const { point, heading } = getPose(site);
  const createBlock = (x: number, y: number, lengthRatio: number, widthRatio: number) =>
    createRectangle(
      { point: movePoint(point, heading, x * lengthM, y * widthM), heading },
      lengthRatio * lengthM,
      widthRatio * widthM,
    );
  const blocks = [
    createBlock(-0.02, 0.16, 0.56, 0.1),
    ...[-0.26, -0.04, 0.2].map((x) => createBlock(x, 0.27, random.getNumber(0.07, 0.13), 0.12)),
    createBlock(-0.22, -0.16, 0.2, random.getNumber(0.14, 0.24)),
  ];
  const groundTags: Tags = site.tags.amenity === 'school' ? { leisure: 'pitch' } : { amenity: 'parking' };

  addAccess(network, point, { highway: 'service' });
  return [
    createAreaFeature(createOutline(site, random), site.tags),
    createAreaFeature(createBlock(0.2, -0.2, 0.3, 0.26), groundTags),
    ...blocks.map((block) => createAreaFeature(block, { building: 'yes' })),
  ];
}

export function addAccess(network: StreetNetwork, point: Point, tags: Tags): void {
  const entrance = network.findNearest(point, ACCESS_RADIUS_M, hasFrontage);
  if (entrance && entrance.distanceM > 5) network.addStreet([entrance.point, point], tags);
}

/** Adds a perimeter walk to a park, and paths from the streets around it to its middle. */
export function addParkPaths(network: StreetNetwork, outline: Polygon, center: Point, random: Random): void {
  const entrances = outline
    .flatMap((corner) => network.findNearest(corner, 90, hasFrontage) ?? [])
    .map((hit) => hit.point);
  const spacedEntrances = entrances.filter((entrance, index) =>
    entrances.slice(0, index).every((other) => measureDistance(entrance, other) > 130),
  );
  if (spacedEntrances.length === 0) return;

  const loop = outline.map((corner) => interpolatePoint(corner, center, random.getNumber(0.2, 0.42)));
  network.addStreet(closeRing(createSpline(closeRing(loop), 15).slice(0, -1)), { highway: 'footway' });
  for (const entrance of spacedEntrances) {
    const bend = movePoint(interpolatePoint(entrance, center, 0.55), random.getNumber(0, 2 * Math.PI), 20);
    network.addStreet(createSpline([entrance, bend, center], 15), { highway: 'footway' });
  }
}
