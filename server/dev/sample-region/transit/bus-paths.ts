import FlatQueue from 'flatqueue';
import { measureDistance } from '../geometry/point.js';
import { isMainRoad, isRoundabout } from '../town/street-classes.js';
import type { Street, StreetNode } from '../town/street-network.js';

export function isBusRoad(street: Street): boolean {
  return isRoundabout(street) || (isMainRoad(street) && street.tags.highway !== 'trunk');
}

/** Returns the shortest path along main roads through `waypoints`, with no U-turn at any of them. */
export function findBusPath(waypoints: StreetNode[]): StreetNode[] {
  const path = [waypoints[0]];
  for (const target of waypoints.slice(1)) path.push(...findShortestPath(path[path.length - 1], target, path.at(-2)));
  return path;
}

/** Retraces `path` backwards, but still goes clockwise round its roundabouts. */
export function findReturnPath(path: StreetNode[]): StreetNode[] {
  return findBusPath(path.filter((node) => !node.streets.some(isRoundabout)).reverse());
}

/** Dijkstra's algorithm. The result excludes `source`, and never visits `excludedNode`. */
function findShortestPath(source: StreetNode, target: StreetNode, excludedNode?: StreetNode): StreetNode[] {
  const labels = new Map<StreetNode, { distanceM: number; previous: StreetNode }>();
  const queue = new FlatQueue<{ node: StreetNode; distanceM: number }>();
  queue.push({ node: source, distanceM: 0 }, 0);
  for (let entry = queue.pop(); entry && entry.node !== target; entry = queue.pop()) {
    for (const node of listSuccessors(entry.node)) {
      const distanceM = entry.distanceM + measureDistance(entry.node.point, node.point);
      if (node === excludedNode || distanceM >= (labels.get(node)?.distanceM ?? Infinity)) continue;
      labels.set(node, { distanceM, previous: entry.node });
      queue.push({ node, distanceM }, distanceM);
    }
  }

  const path: StreetNode[] = [];
  for (let node = target; node !== source;) {
    const label = labels.get(node);
    if (!label) throw new Error(`No bus path from (${source.point.join(', ')}) to (${target.point.join(', ')})`);
    path.push(node);
    node = label.previous;
  }
  return path.reverse();
}

function listSuccessors(node: StreetNode): StreetNode[] {
  return node.streets.filter(isBusRoad).flatMap((street) => {
    const index = street.nodes.indexOf(node);
    const neighbours = isRoundabout(street)
      ? [street.nodes[index + 1]]
      : [street.nodes[index - 1], street.nodes[index + 1]];
    return neighbours.filter(Boolean);
  });
}
