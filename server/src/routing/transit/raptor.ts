import { IndexSet } from './index-set.js';
import { resetLabels, setAlightTime, setDestinationTime, setReadyTime, type Labels } from './labels.js';
import { findFirstRun, getArrival, getDeparture, type Line } from './lines.js';
import type { Network } from './network.js';
import { NO_INDEX } from './timetable.js';
import type { Transfers } from './transfers.js';

/** A node where a journey can start or end, with the walk between it and the door. */
export interface Endpoint {
  node: number;
  distanceM: number;
  durationSeconds: number;
}

/** All times are network times. */
export interface RaptorQuery {
  network: Network;
  transfers: Transfers;
  origins: Endpoint[];
  destinations: Endpoint[];
  firstStartTime: number;
  lastStartTime: number;
  maxDurationSeconds: number;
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
    for (const { node, durationSeconds } of origins) {
      setReadyTime(rounds, 0, node, startTime + durationSeconds);
      readyNodes.add(node);
    }

    for (let roundIndex = 1; roundIndex < rounds.length && readyNodes.size > 0; roundIndex++) {
      this.queueLines();
      this.scanQueuedLines(roundIndex);
      readyNodes.clear();
      this.recordArrival(roundIndex, startTime);
      if (roundIndex + 1 < rounds.length) this.relaxTransfers(roundIndex);
      alightedNodes.clear();
    }
  }

  /** Queues each line that can be boarded at a ready node, with the first position where it can. */
  private queueLines(): void {
    const { firstBoardingIndexes, boardingLines, boardingPositions } = this.query.network;
    const { queuedLines, firstQueuedPositions } = this;
    const { readyNodes } = this.labels;
    for (let index = 0; index < readyNodes.size; index++) {
      const node = readyNodes.values[index];
      for (let boarding = firstBoardingIndexes[node]; boarding < firstBoardingIndexes[node + 1]; boarding++) {
        const lineIndex = boardingLines[boarding];
        if (queuedLines.has(lineIndex) && firstQueuedPositions[lineIndex] <= boardingPositions[boarding]) continue;
        queuedLines.add(lineIndex);
        firstQueuedPositions[lineIndex] = boardingPositions[boarding];
      }
    }
  }

  private scanQueuedLines(roundIndex: number): void {
    for (let index = 0; index < this.queuedLines.size; index++)
      this.scanLine(roundIndex, this.queuedLines.values[index]);
    this.queuedLines.clear();
  }

  /** Rides along a line, alighting wherever that improves a node and switching to an earlier run wherever one is caught. */
  private scanLine(roundIndex: number, lineIndex: number): void {
    const { rounds, readyNodes, alightedNodes, destinationTimes } = this.labels;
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
          setAlightTime(rounds, roundIndex, node, time);
          round.rideLines[node] = lineIndex;
          round.rideRuns[node] = runIndex;
          round.rideBoardingNodes[node] = boardingNode;
          alightedNodes.add(node);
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
    const { rounds, readyNodes, alightedNodes, destinationTimes } = this.labels;
    const { alightTimes, readyTimes, transferFromNodes } = rounds[roundIndex];
    const timeLimit = destinationTimes[roundIndex + 1];
    for (let index = 0; index < alightedNodes.size; index++) {
      const fromNode = alightedNodes.values[index];
      for (let transfer = firstIndexes[fromNode]; transfer < firstIndexes[fromNode + 1]; transfer++) {
        const toNode = toNodes[transfer];
        const time = alightTimes[fromNode] + durations[transfer];
        if (time >= readyTimes[toNode] || time >= timeLimit) continue;
        setReadyTime(rounds, roundIndex, toNode, time);
        transferFromNodes[toNode] = fromNode;
        readyNodes.add(toNode);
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
