import { createAreaFeature, type Feature, type Tags } from '../feature.js';
import { convertToRadians, movePoint, type Point, type Pose } from '../geometry/point.js';
import { closeRing, createCircle, createParcel, createRectangle, placePolygon } from '../geometry/polygon.js';
import { createSpline } from '../geometry/polyline.js';
import type { Random } from '../random.js';
import { STATIONS } from '../skeleton/railway.js';
import { CAMPUSES, CAR_PARKS, LAKES, LANDMARKS, OPEN_LAND, type SitePlan } from '../skeleton/sites.js';
import { hasFrontage } from './street-classes.js';
import type { StreetNetwork } from './street-network.js';

const ACCESS_RADIUS_M = 300;

function getPose({ point, shape }: SitePlan): Pose {
  return { point, heading: convertToRadians(shape[2]) };
}

export function createOutline(site: SitePlan, random: Random): Point[] {
  return createParcel(getPose(site), site.shape[0], site.shape[1], random);
}

/** Returns the areas and buildings of the authored sites, and adds their drives and paths to `network`. */
export function layOutSites(network: StreetNetwork, random: Random): Feature[] {
  for (const station of STATIONS.filter(({ isInRegion }) => isInRegion))
    addAccess(network, station.point, { highway: 'footway' });
  for (const { point } of CAR_PARKS) addAccess(network, point, { highway: 'service' });
  return [
    ...OPEN_LAND.map((site) => createAreaFeature(createOutline(site, random), site.tags)),
    ...LAKES.map((site) => createAreaFeature(createShoreline(site, random), site.tags)),
    ...CAMPUSES.flatMap((site) => layOutCampus(network, site, random)),
    ...CAR_PARKS.map((site) =>
      createAreaFeature(createRectangle(getPose(site), site.shape[0], site.shape[1]), site.tags),
    ),
    ...LANDMARKS.map((site) =>
      createAreaFeature(createRectangle(getPose(site), site.shape[0], site.shape[1]), {
        building: 'yes',
        ...site.tags,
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

/** A rectangle within a site: its centre, length and width as fractions of the site's length and width. */
type Block = [x: number, y: number, length: number, width: number];

// prettier-ignore
const CAMPUS_LAYOUTS = {
  wards: [[0, 0.1, 0.7, 0.09], [-0.28, 0.25, 0.08, 0.22], [-0.12, 0.25, 0.08, 0.22], [0.04, 0.25, 0.08, 0.22], [0.24, 0.23, 0.2, 0.18], [-0.24, -0.08, 0.24, 0.28], [-0.28, -0.31, 0.14, 0.1]],
  quadrangle: [[-0.1, 0.3, 0.44, 0.09], [-0.28, 0.13, 0.08, 0.26], [0.08, 0.18, 0.08, 0.16], [-0.22, -0.1, 0.2, 0.2], [0.26, 0.22, 0.16, 0.2]],
  sheds: [[0.12, 0.24, 0.46, 0.28], [-0.26, 0.12, 0.22, 0.44]],
} satisfies Record<string, Block[]>;

function chooseLayout({ amenity }: Tags): Block[] {
  if (amenity === 'hospital') return CAMPUS_LAYOUTS.wards;
  return amenity ? CAMPUS_LAYOUTS.quadrangle : CAMPUS_LAYOUTS.sheds;
}

/** Returns the grounds, the buildings, and a playing field or car park. */
function layOutCampus(network: StreetNetwork, site: SitePlan, random: Random): Feature[] {
  const [lengthM, widthM] = site.shape;
  const { point, heading } = getPose(site);
  const mirror = random.pickItem([1, -1]);
  const createBlock = ([x, y, length, width]: Block) =>
    createRectangle(
      { point: movePoint(point, heading, mirror * x * lengthM, y * widthM), heading },
      length * lengthM,
      width * widthM,
    );
  const groundTags: Tags = site.tags.amenity === 'school' ? { leisure: 'pitch' } : { amenity: 'parking' };

  addAccess(network, point, { highway: 'service' });
  return [
    createAreaFeature(createOutline(site, random), site.tags),
    createAreaFeature(createBlock([0.17, -0.18, 0.36, 0.3]), groundTags),
    ...chooseLayout(site.tags).map((block) => createAreaFeature(createBlock(block), { building: 'yes' })),
  ];
}

function addAccess(network: StreetNetwork, point: Point, tags: Tags): void {
  const entrance = network.findNearest(point, ACCESS_RADIUS_M, hasFrontage);
  if (entrance && entrance.distanceM > 5) network.addStreet([entrance.point, point], tags);
}
