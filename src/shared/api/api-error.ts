import { onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { z } from 'zod';

import { DOMAIN_RULES } from './generated/domain-rules';

const problemSchema = z.object({ code: z.string() });

/** Travellers' wording by problem `code`. */
export type ProblemMessages = Readonly<Record<string, string>>;

export const COMMON_PROBLEM_MESSAGES = {
  outside_region: 'Start and end must be inside the region',
  points_too_close: `Start and end must be at least ${DOMAIN_RULES.journey.minSeparationM} m apart`,
  time_out_of_range: `Choose a time between 1 hour ago and ${DOMAIN_RULES.journey.maxFutureDays} days ahead`,
  unknown_stop: 'That stop is no longer in the timetable. Please choose it again.',
  not_found: "We couldn't find that. It may have been removed.",
  rate_limited: 'Too many tries. Please wait a few minutes, then try again.',
} satisfies ProblemMessages;

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** A 4xx response: the same request would be refused again, so it is not retried. */
export function isClientError(error: unknown): boolean {
  const status = getErrorStatus(error) ?? 0;
  return status >= 400 && status < 500;
}

export function getProblemCode(error: unknown): string | undefined {
  return isAxiosError(error) ? problemSchema.safeParse(error.response?.data).data?.code : undefined;
}

/** The traveller's wording for any failure. `featureMessages` add to and override the common ones. */
export function getErrorMessage(error: unknown, featureMessages: ProblemMessages = {}): string {
  const messages: ProblemMessages = { ...COMMON_PROBLEM_MESSAGES, ...featureMessages };
  const message = messages[getProblemCode(error) ?? ''];
  if (message) return message;
  if (isClientError(error)) return "Something in that request isn't right. Please check it and try again.";
  if (!isAxiosError(error)) return 'Something went wrong. Please try again.';
  if (!onlineManager.isOnline()) return "You're offline. Try again when you have a signal.";
  return "We couldn't reach Hereabouts just now. Please try again.";
}
