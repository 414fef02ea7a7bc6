import { createAreaFeature, type Feature, type Tags } from '../feature.js';
import type { OccupancyGrid } from '../geometry/occupancy-grid.js';
import {
  interpolatePoint,
  measureDistance,
  measureHeading,
  movePoint,
  type Point,
  RIGHT_ANGLE,
  sampleNoise,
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
import { MAP_EXTENT, RIVER, WOODS } from '../skeleton/landscape.js';
import { isPath } from './street-classes.js';
import type { StreetNetwork } from './street-network.js';

const HECTARE_M2 = 10_000;
const HEDGE_HALF_WIDTH_M = 2;
const FLOOD_PLAIN_HALF_WIDTH_M = 230;

/** Divides the ground that `developed` leaves free into fields, meadows and copses. */
export function createFields(network: StreetNetwork, developed: OccupancyGrid, random: Random): Feature[] {
  const extent = createRectangle({ point: [0, 0], heading: 0 }, 2 * MAP_EXTENT.halfWidthM, 2 * MAP_EXTENT.halfHeightM);
  const pending: Polygon[] = [extent];
  const fields: Feature[] = [];
  for (const parcel of pending) {
    const hectares = measureArea(parcel) / HECTARE_M2;
    if (hectares < 0.35) continue;
    const roadLine = hectares < 40 ? findRoadLine(network, parcel) : undefined;
    if (!roadLine && hectares < random.getNumber(4, 15) && !developed.overlapsPolygon(parcel)) {
      const tags = chooseLandCover(parcel, hectares, random);
      fields.push(createAreaFeature(tags.natural === 'wood' ? roughenOutline(parcel) : parcel, tags));
    } else if (hectares > 1) {
      const [from, to] = roadLine ?? chooseHedgeLine(parcel, hectares > 150 ? 0.7 : 0.25, random);
      const marginM = roadLine ? 10 : HEDGE_HALF_WIDTH_M;
      pending.push(
        ...[clipPolygon(parcel, from, to, marginM), clipPolygon(parcel, to, from, marginM)].filter(
          (part) => part.length > 2,
        ),
      );
    }
  }
  return nameWoods(fields);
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

/** Returns a line across the longest edge of `parcel`, within `maxSkew` radians of its perpendicular. */
function chooseHedgeLine(parcel: Polygon, maxSkew: number, random: Random): [Point, Point] {
  const ring = closeRing(parcel);
  const edgeLengthsM = parcel.map((corner, index) => measureDistance(corner, ring[index + 1]));
  const index = edgeLengthsM.indexOf(Math.max(...edgeLengthsM));
  const from = interpolatePoint(ring[index], ring[index + 1], random.getNumber(0.35, 0.65));
  return [
    from,
    movePoint(
      from,
      measureHeading(ring[index], ring[index + 1]) + RIGHT_ANGLE + random.getNumber(-maxSkew, maxSkew),
      100,
    ),
  ];
}

function roughenOutline(parcel: Polygon): Point[] {
  return samplePolyline(closeRing(parcel), 30)
    .slice(1)
    .map(({ point }) => warpPoint(warpPoint(point, 18, 420), 5, 130));
}

/** Gives each authored wood's name to the wooded parcel nearest its centre. */
function nameWoods(fields: Feature[]): Feature[] {
  const parcels = fields.filter(({ tags }) => tags.natural === 'wood');
  const centers = parcels.map(({ points }) => computeCentroid(points));
  for (const { name, point } of WOODS) parcels[findNearestIndex(centers, point)].tags.name = name;
  return fields;
}

function chooseLandCover(parcel: Polygon, hectares: number, random: Random): Tags {
  const center = computeCentroid(parcel);
  const isFloodPlain = measureDistance(center, RIVER[findNearestIndex(RIVER, center)]) < FLOOD_PLAIN_HALF_WIDTH_M;
  if (isFloodPlain) return { landuse: 'meadow' };
  const warpedCenter = warpPoint(center, 130, 800);
  if (WOODS.some((wood) => measureDistance(wood.point, warpedCenter) < wood.radiusM)) return { natural: 'wood' };
  const clustering = sampleNoise(center, 2600);
  if (random.getBoolean((hectares < 4 ? 0.13 : 0) + clustering * 0.05)) return { natural: 'wood' };
  return { landuse: random.getBoolean(0.1 - clustering * 0.25) ? 'meadow' : 'farmland' };
}
