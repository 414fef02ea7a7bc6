import { findNearestItem, measureDistance, movePoint, type Point } from '../geometry/point.js';
import { measureVertexHeading } from '../geometry/polyline.js';
import { TIMING_POINTS, type TimingPointName } from '../skeleton/bus-routes.js';
import { DISTRICTS, findDistrict } from '../skeleton/districts.js';
import { hasFrontage, isRoundabout } from '../town/street-classes.js';
import { listPoints, type StreetNetwork, type StreetNode } from '../town/street-network.js';
import { isBusRoad } from './bus-paths.js';

export interface BusStop {
  id: string;
  code: string;
  name: string;
  point: Point;
  /** The direction in which buses leave. */
  heading: number;
  indicator: string;
  street: string;
  locality: string;
  isTimingPoint: boolean;
}

/** A place on a road, with a stop on each side. */
interface StopPair {
  node: StreetNode;
  stops: [BusStop, BusStop];
}

const MIN_SPACING_M = 240;
const KERB_OFFSET_M = 8;
/** Opposite stops are staggered, so that two buses do not block the road. */
const STAGGER_M = 9;
const CODE_LETTERS = 'adgjmptw';

/** The region's bus stops. Those at the timing points come first, so their ids do not depend on the generated streets. */
export class BusStopCatalogue {
  private readonly pairs: StopPair[] = [];

  constructor(private readonly network: StreetNetwork) {
    const roadNodes = network.streets
      .filter(isBusRoad)
      .flatMap((street) => street.nodes)
      .filter(canHoldStop);
    for (const [name, point] of Object.entries(TIMING_POINTS))
      this.addPair(findNearestItem(roadNodes, point), name, true);
  }

  getTimingPointNode(name: TimingPointName): StreetNode {
    return this.pairs[Object.keys(TIMING_POINTS).indexOf(name)].node;
  }

  /** Adds stops wherever `path` passes through a built-up area that has none nearby. */
  addStopsAlong(path: StreetNode[]): void {
    for (const node of path) {
      if (!canHoldStop(node) || !findDistrict(node.point)) continue;
      const isServed = this.pairs.some((pair) => {
        const isSameRoad = pair.node.streets[0].tags.name === node.streets[0].tags.name;
        return measureDistance(pair.node.point, node.point) < (isSameRoad ? MIN_SPACING_M : MIN_SPACING_M * 0.7);
      });
      const name = isServed ? undefined : this.findSideStreetName(node);
      if (name) this.addPair(node, name, false);
    }
  }

  /** Returns the stop at `node` on the left of a bus that travels along `heading`. */
  findStop(node: StreetNode, heading: number): BusStop | undefined {
    return this.pairs.find((pair) => pair.node === node)?.stops.find((stop) => Math.cos(stop.heading - heading) > 0);
  }

  private findSideStreetName(node: StreetNode): string | undefined {
    const hit = this.network.findNearest(node.point, 70, (street) => {
      const { name } = street.tags;
      return hasFrontage(street) && !isBusRoad(street) && !this.pairs.some((pair) => pair.stops[0].name === name);
    });
    return hit?.segment.street.tags.name;
  }

  private addPair(node: StreetNode, name: string, isTimingPoint: boolean): void {
    const [street] = node.streets;
    const roadHeading = measureVertexHeading(listPoints(street), street.nodes.indexOf(node));
    const pairNumber = this.pairs.length + 1;
    const createStop = (side: 0 | 1): BusStop => {
      const heading = roadHeading + side * Math.PI;
      return {
        id: `9990WB${String(pairNumber).padStart(3, '0')}${'AB'[side]}`,
        code: formatStopCode(2 * pairNumber + side),
        name,
        point: movePoint(node.point, heading, STAGGER_M, KERB_OFFSET_M),
        heading,
        indicator: (name.endsWith('Station') ? ['Stand A', 'Stand B'] : ['adj', 'opp'])[side],
        street: street.tags.name,
        locality: getLocality(node.point),
        isTimingPoint,
      };
    };
    this.pairs.push({ node, stops: [createStop(0), createStop(1)] });
  }
}

function canHoldStop(node: StreetNode): boolean {
  return node.streets.length === 1 && !isRoundabout(node.streets[0]);
}

function getLocality(point: Point): string {
  const district = findDistrict(point) ?? findNearestItem(DISTRICTS, point);
  return district.style === 'medieval' || district.style === 'industrial' ? 'Wrenbridge' : district.name;
}

/** A NaPTAN code is an area prefix and letters that each have their own key on a phone's keypad. */
function formatStopCode(stopNumber: number): string {
  const digits = [...stopNumber.toString(CODE_LETTERS.length).padStart(4, '0')];
  return `wrn${digits.map((digit) => CODE_LETTERS[Number(digit)]).join('')}`;
}
