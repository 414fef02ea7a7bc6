import type { Tags } from '../feature.js';
import { OccupancyGrid } from '../geometry/occupancy-grid.js';
import { interpolatePoint } from '../geometry/point.js';
import { findDistrict } from '../skeleton/districts.js';
import { RIVER, RIVER_MAX_WIDTH_M } from '../skeleton/landscape.js';
import { MAPPED_RAILWAY } from '../skeleton/railway.js';
import { isMainRoad, isRoundabout } from '../town/street-classes.js';
import type { Street, StreetNode } from '../town/street-network.js';

/** Splits `streets` into OpenStreetMap ways wherever a bridge or a speed limit begins or ends. */
export function splitIntoWays(streets: Street[]): Street[] {
  const spanned = new OccupancyGrid(4);
  spanned.fillPolyline(RIVER, RIVER_MAX_WIDTH_M + 4);
  spanned.fillPolyline(MAPPED_RAILWAY, 28);

  return streets.flatMap((street) => {
    if (isRoundabout(street) || street.tags.highway === 'residential') return [street];
    const ways: Street[] = [];
    street.nodes.slice(1).forEach((end, index) => {
      const start = street.nodes[index];
      const midpoint = interpolatePoint(start.point, end.point, 0.5);
      const isBridge = spanned.isOccupied(midpoint);
      const isRoad = isMainRoad(street) || street.tags.highway === 'unclassified';
      const tags: Tags = {
        ...(isRoad && { maxspeed: findDistrict(midpoint) || isNearTownCentre(start) ? '30 mph' : '50 mph' }),
        ...street.tags,
        ...(isBridge && { bridge: 'yes', layer: '1' }),
      };
      const way = ways.at(-1);
      if (way && way.tags.bridge === tags.bridge && way.tags.maxspeed === tags.maxspeed) way.nodes.push(end);
      else ways.push({ nodes: [start, end], tags });
    });
    return ways;
  });
}

function isNearTownCentre({ point }: StreetNode): boolean {
  return Math.hypot(...point) < 1900;
}

/** Traffic signals stand where two main roads meet in town, other than at a roundabout. */
export function getNodeTags(node: StreetNode): Tags {
  const hasSignals =
    node.streets.filter(isMainRoad).length > 1 && !node.streets.some(isRoundabout) && isNearTownCentre(node);
  return hasSignals ? { highway: 'traffic_signals' } : {};
}
