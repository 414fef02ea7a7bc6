import type { Pattern, Timetable } from '../../routing/transit/timetable.js';

export interface Direction {
  name: string;
  patterns: Pattern[];
}

/** Splits a route's patterns into one or two named directions. */
export function groupByDirection(timetable: Timetable, patterns: Pattern[]): Direction[] {
  const getStopNames = (pattern: Pattern) => pattern.stopIndexes.map((stopIndex) => timetable.stops[stopIndex].name);
  const groups = [0, 1].map((directionId) => patterns.filter((pattern) => pattern.directionId === directionId));
  return groups
    .filter((group) => group.length > 0)
    .map((group) => ({ name: formatDirectionName(getStopNames(findMainPattern(group))), patterns: group }));
}

/** The pattern with the most stop times. */
function findMainPattern(patterns: Pattern[]): Pattern {
  const countStopTimes = (pattern: Pattern) => pattern.tripIndexes.length * pattern.stopIndexes.length;
  return patterns.reduce((main, pattern) => (countStopTimes(pattern) > countStopTimes(main) ? pattern : main));
}

function formatDirectionName(stopNames: string[]): string {
  const [firstName, lastName] = [stopNames[0], stopNames[stopNames.length - 1]];
  if (firstName !== lastName) return `${firstName} to ${lastName}`;
  return `${firstName} circular via ${stopNames[Math.ceil((stopNames.length - 1) / 3)]}`;
}
