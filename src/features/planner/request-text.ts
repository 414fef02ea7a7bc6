import { CURRENT_LOCATION_LABEL } from '@/features/places';
import { joinParts } from '@/shared/text/join-parts';
import { formatTimeOmittingToday } from '@/shared/time/format-time';

import type { JourneyRequest } from './types';

type RequestTime = Pick<JourneyRequest, 'when' | 'whenType'>;

/** "Leave now", "Depart 09:00" or "Arrive by 09:00 tomorrow". */
export function formatTimeChoice({ when, whenType }: RequestTime, nowMs: number): string {
  if (!when) return 'Leave now';
  return `${whenType === 'arrive' ? 'Arrive by' : 'Depart'} ${formatTimeOmittingToday(when, nowMs)}`;
}

/** The end of a stop's label that tells it from the stop across the road, which reads badly after "To" or "From". */
const STOP_DIRECTION_SUFFIX = /(, | \()(towards .+|drop-off only\)?)$/;

function formatInlineLabel(label: string): string {
  return label === CURRENT_LOCATION_LABEL ? label.toLowerCase() : label.replace(STOP_DIRECTION_SUFFIX, '');
}

export function formatRequestTitle({ to }: JourneyRequest): string {
  return `To ${formatInlineLabel(to.label)}`;
}

/** "From current location · leaving now". */
export function formatRequestSubtitle(request: JourneyRequest, nowMs: number): string {
  const { mode, from, when, whenType, stepFree, walkingPace } = request;
  const origin = `From ${formatInlineLabel(from.label)}`;
  if (mode === 'cycle') return joinParts(origin, 'by bike');
  const time = when
    ? `${whenType === 'arrive' ? 'arriving by' : 'leaving'} ${formatTimeOmittingToday(when, nowMs)}`
    : 'leaving now';
  return joinParts(origin, time, stepFree && 'step-free', walkingPace === 'slow' && 'slower walk');
}
