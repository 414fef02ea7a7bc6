import { getOrInsert } from '../../collections/maps.js';
import type { Stop } from '../../modules/stops/schemas.js';
import { NO_INDEX, type Timetable } from '../../routing/transit/timetable.js';
import type { NaptanStop } from '../spreadsheets/read-naptan.js';
import { removeStationSuffix } from '../tidy-name.js';

const routeNumberCollator = new Intl.Collator('en-GB', { numeric: true });

/**
 * Returns the timetable's stops as travellers know them, inside the region or not. Rail platforms are
 * merged into their station; the stands of a bus station stay separate.
 */
export function listTimetableStops(timetable: Timetable, naptanStops: Map<string, NaptanStop> | undefined): Stop[] {
  const routeIndexesByStop = timetable.stops.map(() => new Set<number>());
  for (const { routeIndex, stopIndexes } of timetable.patterns) {
    for (const stopIndex of stopIndexes) routeIndexesByStop[stopIndex].add(routeIndex);
  }
  const listRoutes = (stopIndexes: number[]) =>
    [...new Set(stopIndexes.flatMap((stopIndex) => [...routeIndexesByStop[stopIndex]]))]
      .map((routeIndex) => timetable.routes[routeIndex])
      .sort((first, second) => routeNumberCollator.compare(first.number, second.number));
  const isServedByTrain = (stopIndex: number) =>
    [...routeIndexesByStop[stopIndex]].some((routeIndex) => timetable.routes[routeIndex].mode === 'train');

  const parentIndexes = new Set(timetable.stops.map((stop) => stop.parentIndex));
  const railParentIndexes = new Set(
    timetable.stops.filter((_, stopIndex) => isServedByTrain(stopIndex)).map((stop) => stop.parentIndex),
  );
  const boardingIndexesByStop = new Map<number, number[]>();
  timetable.stops.forEach(({ parentIndex }, stopIndex) => {
    const isServed = routeIndexesByStop[stopIndex].size > 0;
    if (parentIndexes.has(stopIndex) && !isServed) return;
    const isPlatform =
      parentIndex !== NO_INDEX && railParentIndexes.has(parentIndex) && (isServedByTrain(stopIndex) || !isServed);
    getOrInsert(boardingIndexesByStop, isPlatform ? parentIndex : stopIndex, () => []).push(stopIndex);
  });

  return [...boardingIndexesByStop].map(([stopIndex, boardingIndexes]) => {
    const { id, code, name, lat, lon, platformCode } = timetable.stops[stopIndex];
    const routes = listRoutes(boardingIndexes);
    // With no trip to show its mode, only the name tells a station from a bus stop.
    const isStation = routes.length > 0 ? boardingIndexes.some(isServedByTrain) : removeStationSuffix(name) !== name;
    const naptanStop = naptanStops?.get(id);
    return {
      id,
      code: code || (naptanStop?.code ?? ''),
      name,
      lat,
      lon,
      type: isStation ? 'station' : 'bus',
      routeIds: routes.map((route) => route.id),
      boardingStopIds: boardingIndexes.map((boardingIndex) => timetable.stops[boardingIndex].id),
      indicator: naptanStop?.indicator ?? (platformCode && !isStation ? `Stand ${platformCode}` : undefined),
      bearing: naptanStop?.bearing,
      street: naptanStop?.street,
      locality: naptanStop?.locality,
    };
  });
}
