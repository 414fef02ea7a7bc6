import { computeDistanceM } from '../../geo/index.js';
import type { Pattern, Timetable } from '../../routing/transit/timetable.js';

export interface Direction {
  name: string;
  patterns: Pattern[];
}

/** A branch is named when at least this share of a direction's trips ends on it. */
const MIN_BRANCH_SHARE = 0.25;
/** A circular route may end at another stand of the place where it started. */
const MAX_LOOP_GAP_M = 150;
const STAND_SUFFIX = /( \(?Stand ?[A-Z]?\d*\)?)+$/;

/** Splits a route's patterns into one or two named directions. */
export function groupByDirection(timetable: Timetable, patterns: Pattern[]): Direction[] {
  return [0, 1]
    .map((directionId) => patterns.filter((pattern) => pattern.directionId === directionId))
    .filter((group) => group.length > 0)
    .map((group) => ({ name: formatDirectionName(timetable, group), patterns: group }));
}

/** Names a direction after the ends of its busiest pattern and of any major branch. */
function formatDirectionName(timetable: Timetable, patterns: Pattern[]): string {
  const getStops = (pattern: Pattern) => pattern.stopIndexes.map((stopIndex) => timetable.stops[stopIndex]);
  const getStopNames = (pattern: Pattern) => getStops(pattern).map((stop) => stop.name.replace(STAND_SUFFIX, ''));
  const countStopTimes = (pattern: Pattern) => pattern.tripIndexes.length * pattern.stopIndexes.length;
  const mainPattern = patterns.toSorted((a, b) => countStopTimes(b) - countStopTimes(a))[0];
  const [mainStops, mainNames] = [getStops(mainPattern), getStopNames(mainPattern)];
  if (computeDistanceM(mainStops[0], mainStops[mainStops.length - 1]) < MAX_LOOP_GAP_M) {
    return `${mainNames[0]} circular via ${mainNames[Math.ceil((mainNames.length - 1) / 3)]}`;
  }

  const formatEnd = (position: 0 | -1) => {
    const tripEndNames = patterns.flatMap((pattern) =>
      pattern.tripIndexes.map(() => getStopNames(pattern).at(position) ?? ''),
    );
    const branchNames = [...new Set(tripEndNames)].filter(
      (name) =>
        !mainNames.includes(name) &&
        tripEndNames.filter((endName) => endName === name).length >= tripEndNames.length * MIN_BRANCH_SHARE,
    );
    return [mainNames.at(position), ...branchNames.slice(0, 1)].join(' or ');
  };
  return `${formatEnd(0)} to ${formatEnd(-1)}`;
}
