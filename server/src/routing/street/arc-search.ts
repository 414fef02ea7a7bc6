import FlatQueue from 'flatqueue';

import { memoizeByObject } from '../../collections/maps.js';
import { type Costs, getArcCount, type TurnTable } from './street-graph.js';

/** A point on a passable arc. `cost` is that of joining or leaving the network there. */
export interface ArcPosition {
  arc: number;
  fraction: number;
  cost: number;
}

/** The part of an arc that a route covers. */
export interface ArcSpan {
  arc: number;
  startFraction: number;
  endFraction: number;
}

export interface ArcRoute {
  cost: number;
  spans: ArcSpan[];
}

export interface SearchQuery {
  costs: Costs;
  origins: ArcPosition[];
  /** Without destinations, the search explores everything within `maxCost`. */
  destinations?: ArcPosition[];
  maxCost?: number;
  /** A consistent lower bound on the cost from the start of `arc` to the destinations. */
  estimateCost?: (arc: number) => number;
}

const estimateZero = () => 0;

/**
 * A* over arcs rather than junctions, so that turns can have costs. The buffers are reused, so a
 * result must be read before the next `run`.
 */
class ArcSearch {
  /** The lowest known cost of entering each arc at its start. */
  private readonly entryCosts: Float64Array;
  /** The previous arc, or `~originIndex` for an arc entered from an origin. */
  private readonly predecessors: Int32Array;
  private readonly settledArcs: Uint8Array;
  private readonly reachedArcs: Uint32Array;
  private reachedCount = 0;
  private readonly queue = new FlatQueue();
  private origins: ArcPosition[] = [];
  private arcCosts: Float32Array = new Float32Array();

  constructor(private readonly turns: TurnTable) {
    const arcCount = getArcCount(turns);
    this.entryCosts = new Float64Array(arcCount).fill(Infinity);
    this.predecessors = new Int32Array(arcCount);
    this.settledArcs = new Uint8Array(arcCount);
    this.reachedArcs = new Uint32Array(arcCount);
  }

  run(query: SearchQuery): void {
    const { costs, origins, destinations = [], maxCost = Infinity, estimateCost = estimateZero } = query;
    const { queue, entryCosts, settledArcs } = this;
    const { arcCosts } = costs;
    this.reset(origins, arcCosts);

    origins.forEach(({ arc, fraction, cost }, originIndex) => {
      this.relaxTurns(costs, estimateCost, arc, cost + arcCosts[arc] * (1 - fraction), ~originIndex);
    });

    let costLimit = Math.min(maxCost, ...destinations.map((end) => this.getTotalCost(end)));
    while ((queue.peekValue() ?? Infinity) < costLimit) {
      const arc = queue.pop() as number;
      if (settledArcs[arc]) continue;
      settledArcs[arc] = 1;
      for (const destination of destinations) {
        if (destination.arc === arc) costLimit = Math.min(costLimit, this.getTotalCost(destination));
      }
      this.relaxTurns(costs, estimateCost, arc, entryCosts[arc] + arcCosts[arc], arc);
    }
  }

  /** Runs the query and returns its cheapest route, or undefined if there is none within `maxCost`. */
  findRoute(query: SearchQuery & { destinations: ArcPosition[] }): ArcRoute | undefined {
    this.run(query);
    const totalCosts = query.destinations.map((destination) => this.getTotalCost(destination));
    const cost = Math.min(...totalCosts);
    if (cost === Infinity || cost > (query.maxCost ?? Infinity)) return undefined;
    return { cost, spans: this.traceSpans(query.destinations[totalCosts.indexOf(cost)]) };
  }

  getEntryCost(arc: number): number {
    return this.entryCosts[arc];
  }

  /** The cost of reaching a point on a passable arc. Exact if it is within the last `maxCost`. */
  getCost(arc: number, fraction: number): number {
    let cost = this.entryCosts[arc] + this.arcCosts[arc] * fraction;
    for (const origin of this.origins) cost = Math.min(cost, this.getDirectCost(origin, arc, fraction));
    return cost;
  }

  private getTotalCost({ arc, fraction, cost }: ArcPosition): number {
    return this.getCost(arc, fraction) + cost;
  }

  /** The cost from `origin` to a point further along the same arc. */
  private getDirectCost(origin: ArcPosition, arc: number, fraction: number): number {
    if (origin.arc !== arc || origin.fraction > fraction) return Infinity;
    return origin.cost + this.arcCosts[arc] * (fraction - origin.fraction);
  }

  private reset(origins: ArcPosition[], arcCosts: Float32Array): void {
    for (let index = 0; index < this.reachedCount; index++) {
      this.entryCosts[this.reachedArcs[index]] = Infinity;
      this.settledArcs[this.reachedArcs[index]] = 0;
    }
    this.reachedCount = 0;
    this.queue.clear();
    this.origins = origins;
    this.arcCosts = arcCosts;
  }

  private relaxTurns(
    { turnCosts }: Costs,
    estimateCost: (arc: number) => number,
    arc: number,
    exitCost: number,
    predecessor: number,
  ): void {
    const { firstTurns, turnArcs } = this.turns;
    const { entryCosts } = this;
    for (let turn = firstTurns[arc]; turn < firstTurns[arc + 1]; turn++) {
      const nextArc = turnArcs[turn];
      const cost = exitCost + turnCosts[turn];
      if (cost >= entryCosts[nextArc] || this.settledArcs[nextArc]) continue;
      if (entryCosts[nextArc] === Infinity) this.reachedArcs[this.reachedCount++] = nextArc;
      entryCosts[nextArc] = cost;
      this.predecessors[nextArc] = predecessor;
      this.queue.push(nextArc, cost + estimateCost(nextArc));
    }
  }

  private traceSpans({ arc, fraction }: ArcPosition): ArcSpan[] {
    const cost = this.getCost(arc, fraction);
    const directOrigin = this.origins.find((origin) => this.getDirectCost(origin, arc, fraction) === cost);
    if (directOrigin) return [{ arc, startFraction: directOrigin.fraction, endFraction: fraction }];

    const spans = [{ arc, startFraction: 0, endFraction: fraction }];
    let predecessor = this.predecessors[arc];
    for (; predecessor >= 0; predecessor = this.predecessors[predecessor]) {
      spans.push({ arc: predecessor, startFraction: 0, endFraction: 1 });
    }
    const origin = this.origins[~predecessor];
    spans.push({ arc: origin.arc, startFraction: origin.fraction, endFraction: 1 });
    return spans.reverse();
  }
}

/** Searches are synchronous, so one set of buffers serves every request on a graph. */
export const getArcSearch = memoizeByObject((turns: TurnTable) => new ArcSearch(turns));
