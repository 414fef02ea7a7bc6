import type { ProblemMessages } from '@/shared/api/api-error';

export const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.com';

export const SIGN_IN_MESSAGES = {
  invalid_code: 'Code not valid',
  validation_failed: INVALID_EMAIL_MESSAGE,
  mail_unavailable: "We couldn't send the e-mail just now. Please try again.",
  rate_limited: 'Too many tries. Please try again later.',
} satisfies ProblemMessages;
