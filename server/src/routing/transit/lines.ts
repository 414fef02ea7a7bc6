import { groupByKey } from '../../collections/maps.js';
import type { CallSequence } from './call-sequences.js';
import { getStartTime, type DatedTrip, type Run } from './runs.js';

/**
 * Runs with the same calls, none of which overtakes another: a "route" in the RAPTOR paper. The times of run `r` at
 * position `p` are at index `r * nodes.length + p`, in seconds from the network's origin.
 */
export interface Line {
  nodes: number[];
  canBoard: boolean[];
  canAlight: boolean[];
  runs: Run[];
  arrivals: Int32Array;
  departures: Int32Array;
}

export function getArrival(line: Line, runIndex: number, position: number): number {
  return line.arrivals[runIndex * line.nodes.length + position];
}

export function getDeparture(line: Line, runIndex: number, position: number): number {
  return line.departures[runIndex * line.nodes.length + position];
}

export function buildLines(runs: Run[], origin: number): Line[] {
  const runsByCalls = groupByKey(runs, (run) => run.map((datedTrip) => datedTrip.calls.key).join());
  return [...runsByCalls.values()].flatMap((group) => {
    const line = createLine(
      group.sort((a, b) => getStartTime(a[0]) - getStartTime(b[0])),
      origin,
    );
    const orderedGroups = separateOvertakingRuns(line);
    return orderedGroups.length === 1 ? [line] : orderedGroups.map((orderedRuns) => createLine(orderedRuns, origin));
  });
}

function createLine(runs: Run[], origin: number): Line {
  const { nodes, canBoard, canAlight } = runs[0].map((datedTrip) => datedTrip.calls).reduce(appendContinuation);
  const timeCount = runs.length * nodes.length;
  const departures = collectTimes(runs, 'departureTimes', timeCount, origin);
  // Most buses leave each stop at the time that they arrive, and then one array holds both.
  const hasDwell = runs.some((run) => run.some(hasDwellTime));
  const arrivals = hasDwell ? collectTimes(runs, 'arrivalTimes', timeCount, origin) : departures;
  return { nodes, canBoard, canAlight, runs, arrivals, departures };
}

/** The continuation is boarded as the first trip of its own run, so here it only lets passengers off. */
function appendContinuation(calls: CallSequence, continuation: CallSequence): CallSequence {
  return {
    key: `${calls.key},${continuation.key}`,
    nodes: calls.nodes.concat(continuation.nodes),
    canBoard: calls.canBoard.concat(continuation.canBoard.map(() => false)),
    canAlight: calls.canAlight.concat(continuation.canAlight),
  };
}

function hasDwellTime({ calls, arrivalTimes, departureTimes, firstTimeIndex }: DatedTrip): boolean {
  for (let index = firstTimeIndex; index < firstTimeIndex + calls.nodes.length; index++) {
    if (arrivalTimes[index] !== departureTimes[index]) return true;
  }
  return false;
}

function collectTimes(
  runs: Run[],
  field: 'arrivalTimes' | 'departureTimes',
  timeCount: number,
  origin: number,
): Int32Array {
  const times = new Int32Array(timeCount);
  let index = 0;
  for (const run of runs) {
    for (const { origin: tripOrigin, calls, firstTimeIndex, [field]: tripTimes } of run) {
      const offset = tripOrigin - origin;
      for (let call = 0; call < calls.nodes.length; call++) times[index++] = tripTimes[firstTimeIndex + call] + offset;
    }
  }
  return times;
}

/** The search takes the first run to leave a stop, which is only the best one among runs that keep their order. */
function separateOvertakingRuns(line: Line): Run[][] {
  const groups: number[][] = [];
  for (let runIndex = 0; runIndex < line.runs.length; runIndex++) {
    const group = groups.find((runIndexes) => !overtakesRun(line, runIndex, runIndexes[runIndexes.length - 1]));
    if (group) group.push(runIndex);
    else groups.push([runIndex]);
  }
  return groups.map((runIndexes) => runIndexes.map((runIndex) => line.runs[runIndex]));
}

function overtakesRun(line: Line, laterRun: number, earlierRun: number): boolean {
  for (let position = 0; position < line.nodes.length; position++) {
    if (getArrival(line, laterRun, position) < getArrival(line, earlierRun, position)) return true;
    if (getDeparture(line, laterRun, position) < getDeparture(line, earlierRun, position)) return true;
  }
  return false;
}

/** Returns the line as seen with time running backwards: times are negated, and boarding swaps with alighting. */
export function reverseLine(line: Line): Line {
  const arrivals = reverseTimes(line.departures);
  return {
    nodes: line.nodes.toReversed(),
    canBoard: line.canAlight.toReversed(),
    canAlight: line.canBoard.toReversed(),
    runs: line.runs.toReversed(),
    arrivals,
    departures: line.arrivals === line.departures ? arrivals : reverseTimes(line.arrivals),
  };
}

function reverseTimes(times: Int32Array): Int32Array {
  const reversedTimes = new Int32Array(times.length);
  for (let index = 0; index < times.length; index++) reversedTimes[times.length - 1 - index] = -times[index];
  return reversedTimes;
}
