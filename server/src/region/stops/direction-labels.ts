import { getOrInsert } from '../../collections/maps.js';
import { computeDistanceM } from '../../geo/index.js';
import type { Stop } from '../../modules/stops/schemas.js';
import { getHeadsign, type Timetable } from '../../routing/transit/timetable.js';

const COMPASS_LABELS = {
  N: 'northbound',
  NE: 'north-eastbound',
  E: 'eastbound',
  SE: 'south-eastbound',
  S: 'southbound',
  SW: 'south-westbound',
  W: 'westbound',
  NW: 'north-westbound',
};

/** An indicator that is written on the stop itself, such as "Stand A" or "Q3". */
const STAND_INDICATOR = /^((stand|stance|stop|bay|gate|platform) \w{1,3}|[A-Z]\d{0,2})$/i;

/** A coach's next locality can be a suburb of another city, which means nothing here. */
const MAX_LOCALITY_DISTANCE_M = 8000;

/** Where one pattern goes from a stop. */
interface OnwardPath {
  tripCount: number;
  nextLocality: string | undefined;
  headsign: string;
  nextStopName: string | undefined;
}

/** Returns a label for each bus stop of `listedStops`, by id. Stops that share a name never share a label. */
export function buildDirectionLabels(
  listedStops: Stop[],
  stopsById: Map<string, Stop>,
  timetable: Timetable,
): Map<string, string> {
  const busStops = listedStops.filter((stop) => stop.type === 'bus');
  const pathsByStopId = listOnwardPaths(new Set(busStops), stopsById, timetable);

  const namesakesByName = new Map<string, { id: string; labels: string[] }[]>();
  for (const stop of busStops) {
    const labels = listCandidateLabels(stop, pathsByStopId.get(stop.id) ?? []);
    getOrInsert(namesakesByName, stop.name.toLowerCase(), () => []).push({ id: stop.id, labels });
  }
  return new Map([...namesakesByName.values()].flatMap(selectDistinctLabels));
}

function listOnwardPaths(busStops: Set<Stop>, stopsById: Map<string, Stop>, timetable: Timetable) {
  const pathsByStopId = new Map<string, OnwardPath[]>();
  for (const { stopIndexes, canBoard, tripIndexes } of timetable.patterns) {
    const stops = stopIndexes.map((stopIndex) => stopsById.get(timetable.stops[stopIndex].id));
    stops.slice(0, -1).forEach((stop, position) => {
      if (!stop || !busStops.has(stop) || !canBoard[position]) return;
      const laterStops = stops.slice(position + 1);
      getOrInsert(pathsByStopId, stop.id, () => []).push({
        tripCount: tripIndexes.length,
        nextLocality: findNextLocality(stop, laterStops),
        headsign: getHeadsign(timetable, timetable.trips[tripIndexes[0]], position),
        nextStopName: laterStops.find((later) => later?.name !== stop.name)?.name,
      });
    });
  }
  return pathsByStopId;
}

function findNextLocality(stop: Stop, laterStops: (Stop | undefined)[]): string | undefined {
  const nextStop = laterStops.find((later) => later?.locality && later.locality !== stop.locality);
  return nextStop && computeDistanceM(stop, nextStop) <= MAX_LOCALITY_DISTANCE_M ? nextStop.locality : undefined;
}

/** Ordered from most to least helpful. The last contains the id, so it is always distinct. */
function listCandidateLabels(stop: Stop, paths: OnwardPath[]): string[] {
  const destinations = (['nextLocality', 'headsign', 'nextStopName'] as const).map((field) =>
    findMostFrequent(paths, field),
  );
  const towardsLabels = destinations
    .filter((name) => name && name !== stop.name && name !== stop.locality)
    .map((name) => `towards ${name}`);
  const isArrivalOnly = paths.length === 0 && stop.routeIds.length > 0;
  const labels = [
    STAND_INDICATOR.test(stop.indicator ?? '') && stop.indicator?.replace(/^\w{1,3}$/, 'Stand $&'),
    ...towardsLabels,
    isArrivalOnly && 'drop-off only',
    stop.bearing && COMPASS_LABELS[stop.bearing],
    stop.indicator && [towardsLabels.at(0), stop.indicator].filter(Boolean).join(', '),
    stop.code && `stop ${stop.code}`,
    `stop ${stop.id}`,
  ];
  return labels.filter((label): label is string => Boolean(label));
}

function findMostFrequent(paths: OnwardPath[], field: Exclude<keyof OnwardPath, 'tripCount'>): string | undefined {
  const tripCounts = new Map<string | undefined, number>();
  for (const path of paths) tripCounts.set(path[field], (tripCounts.get(path[field]) ?? 0) + path.tripCount);
  return [...tripCounts].sort(([, firstCount], [, secondCount]) => secondCount - firstCount).at(0)?.[0];
}

/** Moves every stop whose label is shared to its next candidate, until none is shared. */
function selectDistinctLabels(namesakes: { id: string; labels: string[] }[]): [string, string][] {
  for (;;) {
    const conflicts = namesakes.filter(
      (stop) =>
        stop.labels.length > 1 && namesakes.some((other) => other !== stop && other.labels[0] === stop.labels[0]),
    );
    if (conflicts.length === 0) return namesakes.map(({ id, labels }) => [id, labels[0]]);
    for (const { labels } of conflicts) labels.shift();
  }
}
