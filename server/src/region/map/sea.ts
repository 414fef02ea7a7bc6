import type { Position } from 'geojson';
import { computeDistanceM, type Bounds } from '../../geo/index.js';
import { containsPosition, createRectangle, isClosed, joinLines, toCoordinate } from './geometry.js';

/**
 * Builds the rings of the sea polygon from `natural=coastline` ways, which have the land on their left. An extract
 * cuts the mainland's coast into open pieces, so their gaps are bridged and their ends continued beyond `frame`.
 */
export function buildSea(coastlineWays: Position[][], frame: Bounds): Position[][] | undefined {
  if (coastlineWays.length === 0) return undefined;
  const chains = joinLines(coastlineWays, { canReverse: false });
  const openChains = chains.filter((chain) => !isClosed(chain));
  const outerRing = openChains.length > 0 ? closeOnRight(bridgeGaps(openChains), frame) : createRectangle(frame);
  const islands = chains.filter((chain) => isClosed(chain) && containsPosition(outerRing, chain[0]));
  return [outerRing, ...islands];
}

interface Gap {
  from: Position[];
  fromIndex: number;
  to: Position[];
  toIndex: number;
  lengthM: number;
}

/** Merges the chains into one, across the shortest gap first. */
function bridgeGaps(chains: Position[][]): Position[] {
  while (chains.length > 1) {
    const gaps = chains.flatMap((from) => chains.filter((to) => to !== from).map((to) => findShortestGap(from, to)));
    const { from, fromIndex, to, toIndex } = gaps.reduce(selectShorterGap);
    const mergedChain = [...from.slice(0, fromIndex + 1), ...to.slice(toIndex)];
    chains = [mergedChain, ...chains.filter((chain) => chain !== from && chain !== to)];
  }
  return chains[0];
}

/**
 * The two banks of an estuary are cut at different distances upstream. The gap may therefore meet the longer bank
 * part-way, and so cross the water rather than the land.
 */
function findShortestGap(from: Position[], to: Position[]): Gap {
  const measureGap = (fromIndex: number, toIndex: number): Gap => {
    const lengthM = computeDistanceM(toCoordinate(from[fromIndex]), toCoordinate(to[toIndex]));
    return { from, fromIndex, to, toIndex, lengthM };
  };
  // Searching only the near half of each chain rules out joining the two in the wrong order.
  const toIndexes = [...to.keys()].filter((index) => index < to.length / 2);
  const fromIndexes = [...from.keys()].filter((index) => index >= from.length / 2);
  return [
    ...toIndexes.map((index) => measureGap(from.length - 1, index)),
    ...fromIndexes.map((index) => measureGap(index, 0)),
  ].reduce(selectShorterGap);
}

function selectShorterGap(a: Gap, b: Gap): Gap {
  return b.lengthM < a.lengthM ? b : a;
}

/** Continues `coast` along the line through its two ends, and encloses the area to the right of that line. */
function closeOnRight(coast: Position[], [west, south, east, north]: Bounds): Position[] {
  const [startLon, startLat] = coast[0];
  const [endLon, endLat] = coast[coast.length - 1];
  const scale = Math.hypot(east - west, north - south) / Math.hypot(endLon - startLon, endLat - startLat);
  const alongLon = (endLon - startLon) * scale;
  const alongLat = (endLat - startLat) * scale;
  const farStart = [startLon - alongLon, startLat - alongLat];
  const farEnd = [endLon + alongLon, endLat + alongLat];
  const moveRight = ([lon, lat]: Position) => [lon + alongLat, lat - alongLon];
  return [farStart, ...coast, farEnd, moveRight(farEnd), moveRight(farStart), farStart];
}
