import { getArrival, getDeparture } from './lines.js';
import type { LineRun, RunSequence } from './raptor.js';
import { computeWalkSeconds, WALK_RELUCTANCE, type Mobility } from './routing-rules.js';
import type { Endpoint, SearchSpace } from './search-space.js';

/** How much earlier a journey may start, or later it may end, in order to walk less. */
export const MAX_SHIFT_SECONDS = 10 * 60;

/** Among changes with equal walking, prefers the one with most time in hand, up to this much. */
const COMFORTABLE_SLACK_SECONDS = 300;
const TIGHT_CHANGE_COST_PER_SECOND = 0.05;

export interface Ride extends LineRun {
  boardingPosition: number;
  alightingPosition: number;
}

/** A journey in the network's direction. `walksM` has the walk before each ride, then the one after the last. */
export interface Path {
  rides: Ride[];
  walksM: number[];
}

interface Boarding {
  position: number;
  cost: number;
  walkM: number;
  previous?: Alighting;
}

interface Alighting {
  position: number;
  boarding: Boarding;
}

/**
 * The search minimises time alone, so it would walk 300 m to gain a second, or change wherever it first can. This keeps
 * its vehicles and chooses where to board, change and alight by time and walking together, by dynamic programming.
 */
export function chooseStops(space: SearchSpace, sequence: RunSequence, mobility: Mobility, minStartTime: number): Path {
  const { runs } = sequence;
  let boardings = listFirstBoardings(space.origins, sequence, minStartTime);
  for (let index = 1; index < runs.length; index++) {
    const alightings = listAlightings(runs[index - 1], boardings);
    boardings = listChanges(space, alightings, runs[index - 1], runs[index], mobility);
  }
  const { alighting, egress } = chooseEgress(space.destinations, sequence, boardings);

  const path: Path = { rides: [], walksM: [egress.distanceM] };
  let current: Alighting | undefined = alighting;
  for (let index = runs.length - 1; current; index--, current = current.boarding.previous) {
    const { line, runIndex } = runs[index];
    path.rides.unshift({
      line,
      runIndex,
      boardingPosition: current.boarding.position,
      alightingPosition: current.position,
    });
    path.walksM.unshift(current.boarding.walkM);
  }
  return path;
}

/** Boardings are sparse arrays: the cheapest way to board a run at each position. */
function listFirstBoardings(origins: Endpoint[], sequence: RunSequence, minStartTime: number): Boarding[] {
  const { line, runIndex } = sequence.runs[0];
  const earliestStartTime = Math.max(minStartTime, sequence.startTime - MAX_SHIFT_SECONDS);
  const boardings: Boarding[] = [];
  line.nodes.forEach((node, position) => {
    const origin = line.canBoard[position] ? origins.find((endpoint) => endpoint.node === node) : undefined;
    if (!origin) return;
    const startTime = getDeparture(line, runIndex, position) - origin.durationSeconds;
    if (startTime < earliestStartTime) return;
    const cost = Math.max(0, sequence.startTime - startTime) + origin.durationSeconds * WALK_RELUCTANCE;
    boardings[position] = { position, cost, walkM: origin.distanceM };
  });
  return boardings;
}

/** Pairs each position where the run can be left with the cheapest boarding before it. */
function listAlightings({ line }: LineRun, boardings: Boarding[]): Alighting[] {
  const alightings: Alighting[] = [];
  let cheapest: Boarding | undefined;
  for (let position = 0; position < line.nodes.length; position++) {
    if (cheapest && line.canAlight[position]) alightings.push({ position, boarding: cheapest });
    const boarding = boardings[position];
    if (boarding && (!cheapest || boarding.cost <= cheapest.cost)) cheapest = boarding;
  }
  return alightings;
}

function listChanges(
  { transfers }: SearchSpace,
  alightings: Alighting[],
  from: LineRun,
  to: LineRun,
  mobility: Mobility,
): Boarding[] {
  const { firstIndexes, toNodes, durations, distancesM } = transfers;
  const { nodes, canBoard } = to.line;
  const boardings: Boarding[] = [];
  for (const alighting of alightings) {
    const fromNode = from.line.nodes[alighting.position];
    const alightTime = getArrival(from.line, from.runIndex, alighting.position);
    for (let transfer = firstIndexes[fromNode]; transfer < firstIndexes[fromNode + 1]; transfer++) {
      const toNode = toNodes[transfer];
      for (let position = nodes.indexOf(toNode); position >= 0; position = nodes.indexOf(toNode, position + 1)) {
        const slackSeconds = getDeparture(to.line, to.runIndex, position) - alightTime - durations[transfer];
        if (slackSeconds < 0 || !canBoard[position]) continue;
        const cost =
          alighting.boarding.cost +
          computeWalkSeconds(distancesM[transfer], mobility) * WALK_RELUCTANCE +
          Math.max(0, COMFORTABLE_SLACK_SECONDS - slackSeconds) * TIGHT_CHANGE_COST_PER_SECOND;
        if (cost >= (boardings[position]?.cost ?? Infinity)) continue;
        boardings[position] = { position, cost, walkM: distancesM[transfer], previous: alighting };
      }
    }
  }
  return boardings;
}

function chooseEgress(
  destinations: Endpoint[],
  sequence: RunSequence,
  boardings: Boarding[],
): { alighting: Alighting; egress: Endpoint } {
  const lastRun = sequence.runs[sequence.runs.length - 1];
  const candidates = listAlightings(lastRun, boardings).flatMap((alighting) => {
    const egress = destinations.find(({ node }) => node === lastRun.line.nodes[alighting.position]);
    if (!egress) return [];
    const arrivalTime = getArrival(lastRun.line, lastRun.runIndex, alighting.position) + egress.durationSeconds;
    if (arrivalTime > sequence.arrivalTime + MAX_SHIFT_SECONDS) return [];
    return [
      { alighting, egress, cost: alighting.boarding.cost + arrivalTime + egress.durationSeconds * WALK_RELUCTANCE },
    ];
  });
  // The search's own choice of stops is always a candidate.
  return candidates.reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best));
}
