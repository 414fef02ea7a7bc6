import { createAreaFeature, createPointFeature, type Feature, type Tags } from '../feature.js';
import type { OccupancyGrid } from '../geometry/occupancy-grid.js';
import {
  interpolatePoint,
  measureDistance,
  measureHeading,
  movePoint,
  type Point,
  RIGHT_ANGLE,
  warpPoint,
} from '../geometry/point.js';
import {
  clipPolygon,
  closeRing,
  computeCentroid,
  createRectangle,
  measureArea,
  type Polygon,
} from '../geometry/polygon.js';
import { findNearestIndex, samplePolyline } from '../geometry/polyline.js';
import type { Random } from '../random.js';
import { findDistrict } from '../skeleton/districts.js';
import { MAP_EXTENT, RIVER } from '../skeleton/landscape.js';
import { FARM_NAMES } from '../skeleton/street-names.js';
import { hasFrontage, isPath } from './street-classes.js';
import { listPoints, type StreetNetwork } from './street-network.js';

const HECTARE_M2 = 10_000;
const HEDGE_HALF_WIDTH_M = 3;
const FLOOD_PLAIN_HALF_WIDTH_M = 230;

/** Returns farmyards beside the country roads, and adds their drives to `network`. */
export function placeFarms(network: StreetNetwork, obstacles: OccupancyGrid, random: Random): Feature[] {
  const roadsidePoses = network.streets
    .filter(hasFrontage)
    .flatMap((street) => samplePolyline(listPoints(street), 420).slice(1, -1));
  const features: Feature[] = [];
  let farmCount = 0;
  for (const roadside of roadsidePoses) {
    const heading = roadside.heading + random.pickItem([RIGHT_ANGLE, -RIGHT_ANGLE]);
    const point = movePoint(roadside.point, heading, random.getNumber(60, 220), random.getNumber(-30, 30));
    const yard = createRectangle({ point, heading }, 85, 95);
    const isRural = !findDistrict(roadside.point) && !findDistrict(point) && !network.findNearest(point, 55);
    if (
      !isRural ||
      obstacles.overlapsPolygon(yard) ||
      obstacles.overlapsSegment(roadside.point, point) ||
      random.getBoolean(0.6)
    )
      continue;

    network.addStreet([roadside.point, point], { highway: 'service' });
    const barns = [
      [22, 0, 13, 38],
      [-4, 27, 30, 12],
      [-8, -25, 16, 9],
    ].map(([forwardM, leftM, lengthM, widthM]) =>
      createRectangle(
        { point: movePoint(point, heading, forwardM, leftM), heading },
        lengthM * random.getNumber(0.7, 1.2),
        widthM,
      ),
    );
    features.push(
      createAreaFeature(yard, { landuse: 'farmyard' }),
      ...barns.map((barn) => createAreaFeature(barn, { building: 'farm_auxiliary' })),
    );
    if (farmCount % 2 === 0 && farmCount / 2 < FARM_NAMES.length) {
      features.push(createPointFeature(point, { place: 'farm', name: `${FARM_NAMES[farmCount / 2]} Farm` }));
    }
    farmCount++;
  }
  return features;
}

/** Divides the ground that `developed` leaves free into fields, meadows and copses. */
export function createFields(network: StreetNetwork, developed: OccupancyGrid, random: Random): Feature[] {
  const extent = createRectangle({ point: [0, 0], heading: 0 }, 2 * MAP_EXTENT.halfWidthM, 2 * MAP_EXTENT.halfHeightM);
  const pending: Polygon[] = [extent];
  const fields: Feature[] = [];
  for (const parcel of pending) {
    const hectares = measureArea(parcel) / HECTARE_M2;
    if (hectares < 0.35) continue;
    const roadLine = hectares < 40 ? findRoadLine(network, parcel) : undefined;
    if (!roadLine && hectares < random.getNumber(5, 17) && !developed.overlapsPolygon(parcel)) {
      fields.push(createAreaFeature(parcel, chooseLandCover(parcel, hectares, random)));
    } else if (hectares > 1) {
      const [from, to] = roadLine ?? chooseHedgeLine(parcel, random);
      const marginM = roadLine ? 10 : HEDGE_HALF_WIDTH_M;
      pending.push(
        ...[clipPolygon(parcel, from, to, marginM), clipPolygon(parcel, to, from, marginM)].filter(
          (part) => part.length > 2,
        ),
      );
    }
  }
  return fields;
}

/** Returns the line between the points where a road enters and leaves `parcel`. */
function findRoadLine(network: StreetNetwork, parcel: Polygon): [Point, Point] | undefined {
  const ring = closeRing(parcel);
  const crossings = parcel
    .flatMap((corner, index) => network.listCrossings(corner, ring[index + 1]))
    .filter(
      ({ segment }) => !isPath(segment.street) && !['service', 'residential'].includes(segment.street.tags.highway),
    );
  const exit = crossings.find(
    (hit) => hit.segment.street === crossings[0].segment.street && measureDistance(hit.point, crossings[0].point) > 60,
  );
  return exit && [crossings[0].point, exit.point];
}

/** Returns a line across the longest edge of `parcel`, roughly at right angles to it. */
function chooseHedgeLine(parcel: Polygon, random: Random): [Point, Point] {
  const ring = closeRing(parcel);
  const edgeLengthsM = parcel.map((corner, index) => measureDistance(corner, ring[index + 1]));
  const index = edgeLengthsM.indexOf(Math.max(...edgeLengthsM));
  const from = interpolatePoint(ring[index], ring[index + 1], random.getNumber(0.35, 0.65));
  return [
    from,
    movePoint(from, measureHeading(ring[index], ring[index + 1]) + RIGHT_ANGLE + random.getNumber(-0.22, 0.22), 100),
  ];
}

function chooseLandCover(parcel: Polygon, hectares: number, random: Random): Tags {
  const center = computeCentroid(parcel);
  const isFloodPlain = measureDistance(center, RIVER[findNearestIndex(RIVER, center)]) < FLOOD_PLAIN_HALF_WIDTH_M;
  if (isFloodPlain) return { landuse: 'meadow' };
  // The warp is a smooth field, so woods and pasture come in groups.
  const clustering = warpPoint(center, 1, 2600)[0] - center[0];
  if (random.getBoolean((hectares < 4 ? 0.12 : 0.02) + clustering * 0.07)) return { natural: 'wood' };
  return { landuse: random.getBoolean(0.1 - clustering * 0.25) ? 'meadow' : 'farmland' };
}
