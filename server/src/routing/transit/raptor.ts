import { IndexSet } from './index-set.js';
import { resetLabels, setAlightTime, setDestinationTime, setReadyTime, UNREACHED, type Labels } from './labels.js';
import { findFirstRun, getArrival, getDeparture, hasDepartureBetween, type Line } from './lines.js';
import type { LowerBounds } from './lower-bounds.js';
import type { Network } from './network.js';
import { NO_INDEX } from './timetable.js';
import type { Transfers } from './transfers.js';

/** A node where a journey can start or end, with the walk between it and the door. */
export interface Endpoint {
  node: number;
  distanceM: number;
  durationSeconds: number;
}

export interface SearchSpace {
  network: Network;
  transfers: Transfers;
  origins: Endpoint[];
  destinations: Endpoint[];
  maxDurationSeconds: number;
}

export interface RaptorQuery extends SearchSpace {
  lowerBounds: LowerBounds;
  /** Network times, like all times in the search. */
  firstStartTime: number;
  lastStartTime: number;
}

export interface LineRun {
  line: Line;
  runIndex: number;
}

/** The vehicles of a journey. A passenger who sets off at `startTime` can arrive at `arrivalTime` on them. */
export interface RunSequence {
  startTime: number;
  arrivalTime: number;
  runs: LineRun[];
}

/**
 * Range RAPTOR (Delling, Pajor and Werneck, "Round-Based Public Transit Routing"). Finds every journey that starts in
 * the query's window and that no other beats on start time, arrival time and number of rides, and the best ones that
 * start at or after the window's end.
 */
export function findRunSequences(query: RaptorQuery, labels: Labels): RunSequence[] {
  return new RaptorSearch(query, labels).run();
}

class RaptorSearch {
  private readonly queuedLines: IndexSet;
  private readonly firstQueuedPositions: Int32Array;
  private readonly sequences: RunSequence[] = [];

  constructor(
    private readonly query: RaptorQuery,
    private readonly labels: Labels,
  ) {
    this.queuedLines = new IndexSet(query.network.lines.length);
    this.firstQueuedPositions = new Int32Array(query.network.lines.length);
  }

  /**
   * Start times are searched latest first, on the same labels. Whatever a later start reaches an earlier one reaches
   * too, so each search only explores what it improves.
   */
  run(): RunSequence[] {
    const { origins, destinations, lastStartTime } = this.query;
    resetLabels(this.labels);
    for (const { node, durationSeconds } of destinations) this.labels.egressDurations[node] = durationSeconds;

    this.searchFrom(lastStartTime, origins);
    for (const [startTime, departingOrigins] of listStartTimes(this.query))
      this.searchFrom(startTime, departingOrigins);
    return this.sequences;
  }

  private searchFrom(startTime: number, origins: Endpoint[]): void {
    const { rounds, readyNodes, alightedNodes } = this.labels;
    setDestinationTime(this.labels, 0, startTime + this.query.maxDurationSeconds + 1);
    for (const { node, durationSeconds } of origins) setReadyTime(this.labels, 0, node, startTime + durationSeconds);

    for (let roundIndex = 1; roundIndex < rounds.length && readyNodes.size > 0; roundIndex++) {
      this.queueLines(roundIndex);
      this.scanQueuedLines(roundIndex);
      readyNodes.clear();
      this.recordArrival(roundIndex, startTime);
      if (roundIndex + 1 < rounds.length) this.relaxTransfers(roundIndex);
      alightedNodes.clear();
    }
  }

  /** Queues each line that has a departure which has only now become catchable, with the first position of one. */
  private queueLines(roundIndex: number): void {
    const { lines, firstBoardingIndexes, boardingLines, boardingPositions } = this.query.network;
    const { queuedLines, firstQueuedPositions } = this;
    const { rounds, readyNodes, previousReadyTimes } = this.labels;
    for (let index = 0; index < readyNodes.size; index++) {
      const node = readyNodes.values[index];
      const fromTime = rounds[roundIndex - 1].readyTimes[node];
      const toTime = Math.min(previousReadyTimes[node], this.computeBoardingDeadline(roundIndex, node));
      if (fromTime >= toTime) continue;
      for (let boarding = firstBoardingIndexes[node]; boarding < firstBoardingIndexes[node + 1]; boarding++) {
        const lineIndex = boardingLines[boarding];
        const position = boardingPositions[boarding];
        if (queuedLines.has(lineIndex) && firstQueuedPositions[lineIndex] <= position) continue;
        if (!hasDepartureBetween(lines[lineIndex], position, fromTime, toTime)) continue;
        queuedLines.add(lineIndex);
        firstQueuedPositions[lineIndex] = position;
      }
    }
  }

  /** Boarding at `node` in this round at or after the result cannot improve the arrival for any number of rides. */
  private computeBoardingDeadline(roundIndex: number, node: number): number {
    const { lowerBounds } = this.query;
    const { destinationTimes } = this.labels;
    let deadline = -UNREACHED;
    for (
      let extraRides = 0;
      extraRides < lowerBounds.length && roundIndex + extraRides < destinationTimes.length;
      extraRides++
    ) {
      deadline = Math.max(deadline, destinationTimes[roundIndex + extraRides] - lowerBounds[extraRides][node]);
    }
    return deadline;
  }

  private scanQueuedLines(roundIndex: number): void {
    for (let index = 0; index < this.queuedLines.size; index++)
      this.scanLine(roundIndex, this.queuedLines.values[index]);
    this.queuedLines.clear();
  }

  /** Rides along a line, alighting wherever that improves a node and switching to an earlier run wherever one is caught. */
  private scanLine(roundIndex: number, lineIndex: number): void {
    const { rounds, readyNodes, destinationTimes } = this.labels;
    const round = rounds[roundIndex];
    const { readyTimes } = rounds[roundIndex - 1];
    const timeLimit = destinationTimes[roundIndex];
    const line = this.query.network.lines[lineIndex];
    let runIndex = line.runs.length;
    let boardingNode = NO_INDEX;

    for (let position = this.firstQueuedPositions[lineIndex]; position < line.nodes.length; position++) {
      const node = line.nodes[position];
      if (boardingNode !== NO_INDEX) {
        const time = getArrival(line, runIndex, position);
        if (time < timeLimit && time < round.alightTimes[node] && line.canAlight[position]) {
          setAlightTime(this.labels, roundIndex, node, time);
          round.rideLines[node] = lineIndex;
          round.rideRuns[node] = runIndex;
          round.rideBoardingNodes[node] = boardingNode;
        }
      }
      if (readyNodes.has(node) && line.canBoard[position]) {
        const earlierRun = findFirstRun(line, position, readyTimes[node], runIndex);
        if (earlierRun < runIndex) {
          runIndex = earlierRun;
          boardingNode = node;
        }
      }
    }
  }

  private recordArrival(roundIndex: number, startTime: number): void {
    const { rounds, alightedNodes, egressDurations, destinationTimes } = this.labels;
    let arrivalTime = destinationTimes[roundIndex];
    let egressNode = NO_INDEX;
    for (let index = 0; index < alightedNodes.size; index++) {
      const node = alightedNodes.values[index];
      const time = rounds[roundIndex].alightTimes[node] + egressDurations[node];
      if (time >= arrivalTime) continue;
      arrivalTime = time;
      egressNode = node;
    }
    if (egressNode === NO_INDEX) return;
    setDestinationTime(this.labels, roundIndex, arrivalTime);
    this.sequences.push({ startTime, arrivalTime, runs: this.traceRuns(roundIndex, egressNode) });
  }

  private relaxTransfers(roundIndex: number): void {
    const { firstIndexes, toNodes, durations } = this.query.transfers;
    const { rounds, alightedNodes, destinationTimes } = this.labels;
    const { alightTimes, readyTimes, transferFromNodes } = rounds[roundIndex];
    const timeLimit = destinationTimes[roundIndex + 1];
    for (let index = 0; index < alightedNodes.size; index++) {
      const fromNode = alightedNodes.values[index];
      for (let transfer = firstIndexes[fromNode]; transfer < firstIndexes[fromNode + 1]; transfer++) {
        const toNode = toNodes[transfer];
        const time = alightTimes[fromNode] + durations[transfer];
        if (time >= readyTimes[toNode] || time >= timeLimit) continue;
        setReadyTime(this.labels, roundIndex, toNode, time);
        transferFromNodes[toNode] = fromNode;
      }
    }
  }

  private traceRuns(lastRoundIndex: number, egressNode: number): LineRun[] {
    const { rounds } = this.labels;
    const runs: LineRun[] = [];
    let node = egressNode;
    for (let roundIndex = lastRoundIndex; roundIndex > 0; roundIndex--) {
      const round = rounds[roundIndex];
      runs.unshift({ line: this.query.network.lines[round.rideLines[node]], runIndex: round.rideRuns[node] });
      node = rounds[roundIndex - 1].transferFromNodes[round.rideBoardingNodes[node]];
    }
    return runs;
  }
}

/** Returns the times before `lastStartTime` at which setting off just catches a run, latest first, with where it is caught. */
function listStartTimes({ network, origins, firstStartTime, lastStartTime }: RaptorQuery): [number, Endpoint[]][] {
  const { lines, firstBoardingIndexes, boardingLines, boardingPositions } = network;
  const originsByStartTime = new Map<number, Endpoint[]>();
  for (const origin of origins) {
    for (
      let boarding = firstBoardingIndexes[origin.node];
      boarding < firstBoardingIndexes[origin.node + 1];
      boarding++
    ) {
      const line = lines[boardingLines[boarding]];
      const position = boardingPositions[boarding];
      const firstRun = findFirstRun(line, position, firstStartTime + origin.durationSeconds, line.runs.length);
      for (let runIndex = firstRun; runIndex < line.runs.length; runIndex++) {
        const startTime = getDeparture(line, runIndex, position) - origin.durationSeconds;
        if (startTime >= lastStartTime) break;
        originsByStartTime.set(startTime, [...(originsByStartTime.get(startTime) ?? []), origin]);
      }
    }
  }
  return [...originsByStartTime].sort(([a], [b]) => b - a);
}
