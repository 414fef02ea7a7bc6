import { formatDistance, formatSpokenDistance } from '@/shared/geo/format-distance';
import { joinSpokenParts, joinWithAnd } from '@/shared/text/join-parts';
import { formatDuration, formatSpokenDuration } from '@/shared/time/format-time';

import type { CycleProfile, JourneyOption } from '../types';

/** A shorter stretch of pushing or of busy road is not worth mentioning. */
const MIN_MENTIONED_DISTANCE_M = 50;

export const CYCLE_PROFILES: Record<CycleProfile, { label: string; description: string }> = {
  quickest: { label: 'Quickest', description: 'The shortest time, even on busy roads.' },
  balanced: { label: 'Balanced', description: 'Avoids busy roads unless the way round is long.' },
  quietest: { label: 'Quietest', description: 'Cycle paths and quiet streets wherever possible.' },
};

const PROFILE_ORDER = Object.keys(CYCLE_PROFILES) as CycleProfile[];

export const CYCLE_PROFILE_OPTIONS = PROFILE_ORDER.map((value) => ({ value, label: CYCLE_PROFILES[value].label }));

export function findProfileOption(options: JourneyOption[], profile: CycleProfile): JourneyOption | undefined {
  return options.find((option) => option.cycleProfiles?.includes(profile));
}

/** "Quietest", "Balanced and Quietest", or "Quickest, Balanced and Quietest". */
export function formatProfileNames({ cycleProfiles = [] }: JourneyOption): string {
  return joinWithAnd(cycleProfiles.map((profile) => CYCLE_PROFILES[profile].label));
}

export function getCycleDistanceM(option: JourneyOption): number {
  return option.distanceM ?? option.legs.reduce((sum, leg) => sum + leg.distanceM, 0);
}

export type RoadClass = 'trafficFree' | 'quiet' | 'busy';

const ROAD_CLASS_LABELS: Record<RoadClass, string> = {
  trafficFree: 'Traffic-free',
  quiet: 'Quiet streets',
  busy: 'Busy',
};

/** Whole percentages that add up to 100; the largest share absorbs the rounding. */
export function listRoadShares({ roadMix }: JourneyOption) {
  const totalM = roadMix ? roadMix.trafficFreeM + roadMix.quietM + roadMix.busyM : 0;
  if (!roadMix || totalM === 0) return [];
  const shares = (['trafficFree', 'quiet', 'busy'] as const).map((roadClass) => ({
    roadClass,
    label: ROAD_CLASS_LABELS[roadClass],
    percent: Math.round((100 * roadMix[`${roadClass}M`]) / totalM),
  }));
  const largestShare = shares.reduce((largest, share) => (share.percent > largest.percent ? share : largest));
  largestShare.percent += 100 - shares.reduce((sum, share) => sum + share.percent, 0);
  return shares;
}

/** What the route costs or gains against the others. */
function formatComparison(option: JourneyOption, options: JourneyOption[]): string {
  const quickest = findProfileOption(options, 'quickest');
  if (options.length === 1) return 'The quickest way is also the quietest.';
  if (!quickest || quickest === option) return CYCLE_PROFILES.quickest.description;

  const extraMinutes = option.durationMin - quickest.durationMin;
  const savedBusyM = (quickest.roadMix?.busyM ?? 0) - (option.roadMix?.busyM ?? 0);
  const time =
    extraMinutes > 0 ? `${formatDuration(extraMinutes)} longer than Quickest` : 'About the same time as Quickest';
  return savedBusyM >= MIN_MENTIONED_DISTANCE_M
    ? `${time}, with ${formatDistance(savedBusyM)} less on busy roads.`
    : `${time}.`;
}

/** The comparison with the other routes, and any pushing. */
export function formatRouteNote(option: JourneyOption, options: JourneyOption[]): string {
  const comparison = formatComparison(option, options);
  return option.walkM >= MIN_MENTIONED_DISTANCE_M
    ? `${comparison} You'll push for ${formatDistance(option.walkM)}.`
    : comparison;
}

export function formatSpokenFigures(option: JourneyOption): string {
  return joinSpokenParts(
    formatSpokenDuration(option.durationMin),
    formatSpokenDistance(getCycleDistanceM(option)),
    option.climbM !== undefined && `${option.climbM} metres of climb`,
  );
}

export function formatSpokenRoadMix(option: JourneyOption): string {
  return joinSpokenParts(...listRoadShares(option).map(({ label, percent }) => `${label} ${percent}%`));
}
