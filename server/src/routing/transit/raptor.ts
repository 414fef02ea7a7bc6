import { findFirstDeparture } from './departure-index.js';
import { openRound, resetLabels, UNREACHED, type Labels } from './labels.js';
import { getArrival, type Line } from './lines.js';
import type { Endpoint, SearchSpace } from './search-space.js';
import { listStartTimes } from './start-times.js';
import { NO_INDEX } from './timetable.js';

export interface RaptorQuery extends SearchSpace {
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

/** The part of a run that a round rides for the first time. */
interface Segment extends LineRun {
  boardingPosition: number;
  lastPosition: number;
  /** The index of the segment ridden before, or `NO_INDEX`. */
  previousSegment: number;
}

/**
 * Range RAPTOR (Delling, Pajor and Werneck, "Round-Based Public Transit Routing"): round `k` finds what `k` rides reach.
 * Returns every journey that starts in the query's window and that no other beats on start time, arrival time and
 * number of rides, and the best ones that start at or after the window's end.
 */
export function findRunSequences(query: RaptorQuery, labels: Labels): RunSequence[] {
  const search = new RaptorSearch(query, labels);
  // Start times are searched latest first, on the same labels. Whatever a later start reaches, an earlier one reaches
  // too, so each search explores only what it improves.
  search.searchFrom(query.lastStartTime, query.origins);
  for (const [startTime, origins] of listStartTimes(query, query.firstStartTime, query.lastStartTime)) {
    search.searchFrom(startTime, origins);
  }
  return search.sequences;
}

class RaptorSearch {
  readonly sequences: RunSequence[] = [];
  private segments: Segment[] = [];

  constructor(
    private readonly query: RaptorQuery,
    private readonly labels: Labels,
  ) {
    resetLabels(labels);
    for (const { node, durationSeconds } of query.destinations) labels.egressDurations[node] = durationSeconds;
  }

  searchFrom(startTime: number, origins: Endpoint[]): void {
    const { maxRides, readyNodes, alightedNodes } = this.labels;
    this.segments = [];
    this.lowerArrivalLimits(0, startTime + this.query.maxDurationSeconds + 1);
    for (const { node, durationSeconds } of origins) this.markReady(0, node, startTime + durationSeconds, NO_INDEX);

    for (let round = 1; readyNodes.size > 0; round++) {
      openRound(this.labels, round);
      const firstSegment = this.segments.length;
      this.boardRuns(round);
      readyNodes.clear();

      const arrivingSegment = this.rideSegments(round, firstSegment);
      if (arrivingSegment !== NO_INDEX) this.recordArrival(round, startTime, arrivingSegment);

      if (round < maxRides) this.relaxTransfers(round);
      alightedNodes.clear();
    }
  }

  /** At each ready node, tries the departures that have only now become catchable. */
  private boardRuns(round: number): void {
    const { departures } = this.query.network;
    const { firstIndexes, times, runIds, positions } = departures;
    const { readyNodes, readyTimes, readySegments, triedDepartures } = this.labels;
    const boardedPositions = this.labels.boardedPositions.rounds[round];
    const arrivalLimit = this.labels.arrivalLimits[round];
    for (let readyIndex = 0; readyIndex < readyNodes.size; readyIndex++) {
      const node = readyNodes.values[readyIndex];
      const first = findFirstDeparture(departures, node, readyTimes.rounds[round - 1][node]);
      const end = Math.min(triedDepartures.rounds[round][node], firstIndexes[node + 1]);
      for (let index = first; index < end && times[index] < arrivalLimit; index++) {
        if (positions[index] < boardedPositions[runIds[index]])
          this.addSegment(round, runIds[index], positions[index], readySegments[node]);
      }
      triedDepartures.lower(round, node, first);
      // Being ready sooner gains nothing unless it catches the departure before, so only that counts as an improvement.
      readyTimes.lower(round - 1, node, first > firstIndexes[node] ? times[first - 1] + 1 : -UNREACHED);
    }
  }

  /** No run overtakes an earlier one of its line, so riding one makes the later ones useless from there on. */
  private addSegment(round: number, runId: number, boardingPosition: number, previousSegment: number): void {
    const { lines, firstRunIds, lineIndexesByRunId } = this.query.network;
    const { boardedPositions } = this.labels;
    const positionsByRunId = boardedPositions.rounds[round];
    const lineIndex = lineIndexesByRunId[runId];
    const line = lines[lineIndex];
    const lastPosition = Math.min(positionsByRunId[runId], line.nodes.length - 1);
    this.segments.push({
      line,
      runIndex: runId - firstRunIds[lineIndex],
      boardingPosition,
      lastPosition,
      previousSegment,
    });
    for (let id = runId; id < firstRunIds[lineIndex + 1] && boardingPosition < positionsByRunId[id]; id++) {
      boardedPositions.lower(round, id, boardingPosition);
    }
  }

  /** Alights wherever that improves a node. Returns the segment that improves the arrival most, or `NO_INDEX`. */
  private rideSegments(round: number, firstSegment: number): number {
    const { alightTimes, alightedNodes, alightSegments, egressDurations, arrivalLimits } = this.labels;
    const timesByNode = alightTimes.rounds[round];
    let arrivingSegment = NO_INDEX;
    for (let segment = firstSegment; segment < this.segments.length; segment++) {
      const { line, runIndex, boardingPosition, lastPosition } = this.segments[segment];
      for (let position = boardingPosition + 1; position <= lastPosition; position++) {
        const time = getArrival(line, runIndex, position);
        if (time >= arrivalLimits[round]) break;
        const node = line.nodes[position];
        if (time >= timesByNode[node] || !line.canAlight[position]) continue;
        alightTimes.lower(round, node, time);
        alightedNodes.add(node);
        alightSegments[node] = segment;
        if (time + egressDurations[node] >= arrivalLimits[round]) continue;
        this.lowerArrivalLimits(round, time + egressDurations[node]);
        arrivingSegment = segment;
      }
    }
    return arrivingSegment;
  }

  private relaxTransfers(round: number): void {
    const { firstIndexes, toNodes, durations } = this.query.transfers;
    const { alightedNodes, alightSegments } = this.labels;
    const alightTimes = this.labels.alightTimes.rounds[round];
    const readyTimes = this.labels.readyTimes.rounds[round];
    const arrivalLimit = this.labels.arrivalLimits[round + 1];
    for (let index = 0; index < alightedNodes.size; index++) {
      const fromNode = alightedNodes.values[index];
      if (alightTimes[fromNode] >= arrivalLimit) continue;
      for (let transfer = firstIndexes[fromNode]; transfer < firstIndexes[fromNode + 1]; transfer++) {
        const time = alightTimes[fromNode] + durations[transfer];
        if (time < readyTimes[toNodes[transfer]])
          this.markReady(round, toNodes[transfer], time, alightSegments[fromNode]);
      }
    }
  }

  private markReady(round: number, node: number, time: number, previousSegment: number): void {
    const { readyTimes, readyNodes, readySegments } = this.labels;
    readyTimes.lower(round, node, time);
    readyNodes.add(node);
    readySegments[node] = previousSegment;
  }

  private lowerArrivalLimits(round: number, time: number): void {
    const { arrivalLimits } = this.labels;
    for (let index = round; index < arrivalLimits.length; index++)
      arrivalLimits[index] = Math.min(arrivalLimits[index], time);
  }

  private recordArrival(round: number, startTime: number, lastSegment: number): void {
    const runs: LineRun[] = [];
    for (let segment = lastSegment; segment !== NO_INDEX; segment = this.segments[segment].previousSegment) {
      runs.unshift(this.segments[segment]);
    }
    this.sequences.push({ startTime, arrivalTime: this.labels.arrivalLimits[round], runs });
  }
}
