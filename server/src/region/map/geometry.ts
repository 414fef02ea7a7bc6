import type { Position } from 'geojson';
import { getOrInsert } from '../../collections/maps.js';
import { containsCoordinate, getLonScale, METRES_PER_DEGREE, type Bounds, type Coordinate } from '../../geo/index.js';

export function toCoordinate([lon, lat]: Position): Coordinate {
  return { lat, lon };
}

export function createRectangle([west, south, east, north]: Bounds): Position[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function isClosed(line: Position[]): boolean {
  return line.length >= 4 && getPositionKey(line[0]) === getPositionKey(line[line.length - 1]);
}

export function containsPosition(ring: Position[], position: Position): boolean {
  return containsCoordinate({ type: 'Polygon', coordinates: [ring] }, toCoordinate(position));
}

export function computeAreaM2(ring: Position[]): number {
  const [originLon, originLat] = ring[0];
  let doubleArea = 0;
  for (let index = 1; index < ring.length; index++) {
    const [fromLon, fromLat] = ring[index - 1];
    const [toLon, toLat] = ring[index];
    doubleArea += (fromLon - originLon) * (toLat - originLat) - (toLon - originLon) * (fromLat - originLat);
  }
  return (Math.abs(doubleArea) / 2) * METRES_PER_DEGREE ** 2 * getLonScale(originLat);
}

/** Joins lines that share an end point. With `canReverse` false, each line keeps its direction. */
export function joinLines(lines: Position[][], { canReverse }: { canReverse: boolean }): Position[][] {
  const unusedLines = new Set(lines);
  const linesByEndKey = new Map<string, Position[][]>();
  for (const line of lines) {
    for (const key of [getPositionKey(line[0]), getPositionKey(line[line.length - 1])]) {
      getOrInsert(linesByEndKey, key, () => []).push(line);
    }
  }

  /** Appends unused lines to `chain`. `isReversed` says that `chain` runs against the direction of its lines. */
  function extendChain(chain: Position[], isReversed: boolean): Position[] {
    while (!isClosed(chain)) {
      const endKey = getPositionKey(chain[chain.length - 1]);
      const startsAtEnd = (line: Position[]) => getPositionKey(line[0]) === endKey;
      const nextLine = linesByEndKey
        .get(endKey)
        ?.find((line) => unusedLines.has(line) && (canReverse || startsAtEnd(line) !== isReversed));
      if (!nextLine) break;
      unusedLines.delete(nextLine);
      chain.push(...(startsAtEnd(nextLine) ? nextLine : nextLine.toReversed()).slice(1));
    }
    return chain;
  }

  const chains = [];
  for (const line of unusedLines) {
    unusedLines.delete(line);
    chains.push(extendChain(extendChain([...line], false).reverse(), true).reverse());
  }
  return chains;
}

/** Builds the polygons of a multipolygon relation. Rings that the extract leaves open are dropped. */
export function assemblePolygons(outerLines: Position[][], innerLines: Position[][]): Position[][][] {
  const polygons = joinLines(outerLines, { canReverse: true })
    .filter(isClosed)
    .sort((a, b) => computeAreaM2(a) - computeAreaM2(b))
    .map((outerRing) => [outerRing]);
  for (const innerRing of joinLines(innerLines, { canReverse: true }).filter(isClosed)) {
    polygons.find(([outerRing]) => containsPosition(outerRing, innerRing[0]))?.push(innerRing);
  }
  return polygons;
}

function getPositionKey([lon, lat]: Position): string {
  return `${lon},${lat}`;
}
