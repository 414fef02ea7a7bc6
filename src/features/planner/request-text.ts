import { CURRENT_LOCATION_LABEL } from '@/features/places';
import { joinParts } from '@/shared/text/join-parts';
import { formatInlineDate, formatTime } from '@/shared/time/format-time';
import { getLondonDate } from '@/shared/time/london-time';

import type { JourneyRequest } from './types';

type RequestTime = Pick<JourneyRequest, 'when' | 'whenType'>;

/** "09:00", or "09:00 tomorrow". */
function formatWhen(when: string, nowMs: number): string {
  const date = getLondonDate(when);
  return date === getLondonDate(nowMs) ? formatTime(when) : `${formatTime(when)} ${formatInlineDate(date, nowMs)}`;
}

/** "Leave now", "Depart 09:00" or "Arrive by 09:00 tomorrow". */
export function formatTimeChoice({ when, whenType }: RequestTime, nowMs: number): string {
  if (!when) return 'Leave now';
  return `${whenType === 'arrive' ? 'Arrive by' : 'Depart'} ${formatWhen(when, nowMs)}`;
}

function formatInlineLabel(label: string): string {
  return label === CURRENT_LOCATION_LABEL ? label.toLowerCase() : label;
}

export function formatRequestTitle({ to }: JourneyRequest): string {
  return `To ${formatInlineLabel(to.label)}`;
}

/** "From current location · leaving now". */
export function formatRequestSubtitle(request: JourneyRequest, nowMs: number): string {
  const { mode, from, when, whenType, stepFree, walkingPace } = request;
  const origin = `From ${formatInlineLabel(from.label)}`;
  if (mode === 'cycle') return joinParts(origin, 'by bike');
  const time = when ? `${whenType === 'arrive' ? 'arriving by' : 'leaving'} ${formatWhen(when, nowMs)}` : 'leaving now';
  return joinParts(origin, time, stepFree && 'step-free', walkingPace === 'slow' && 'slower walk');
}
