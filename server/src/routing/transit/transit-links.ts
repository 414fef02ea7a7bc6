import type { StreetGraph } from '../street/street-graph.js';
import { buildWalkTargets, type WalkProfile, type WalkTargets } from '../street/walking.js';
import { buildPatternGeometries, type PatternGeometry } from './pattern-geometry.js';
import type { Footpaths } from './routing-rules.js';
import { StopWalkFinder } from './stop-walks.js';
import type { Timetable } from './timetable.js';

/** What joins the timetable to the streets. It is built at import, and is plain data that survives `v8.serialize`. */
export interface TransitLinks {
  walkTargets: Record<WalkProfile, WalkTargets>;
  footpaths: Record<WalkProfile, Footpaths>;
  patternGeometries: PatternGeometry[];
}

export function buildTransitLinks(timetable: Timetable, graph: StreetGraph): TransitLinks {
  const walk = buildWalkTargets(graph, 'walk', timetable.stops);
  const stepFree = buildWalkTargets(graph, 'stepFree', timetable.stops);
  return {
    walkTargets: { walk, stepFree },
    footpaths: {
      walk: new StopWalkFinder(timetable, graph, walk).buildFootpaths(),
      stepFree: new StopWalkFinder(timetable, graph, stepFree).buildFootpaths(),
    },
    patternGeometries: buildPatternGeometries(timetable, graph),
  };
}
