import { findPhoneNumbersInText } from 'libphonenumber-js/max';
import type { UserProfile } from './schemas.js';

const REPLACEMENT = '[removed]';

/** Matches `phrase` as whole words, in any case and with any spacing or punctuation between them. */
function createPhrasePattern(phrase: string): RegExp | undefined {
  const words = phrase.match(/[\p{L}\p{N}]+/gu);
  if (!words) return undefined;
  return new RegExp(`(?<![\\p{L}\\p{N}])${words.join('[^\\p{L}\\p{N}]+')}(?![\\p{L}\\p{N}])`, 'giu');
}

/** Removes the profile's values, and every phone number, from text that the traveller typed. */
export function redactPersonalDetails(text: string, profile: UserProfile): string {
  let redactedText = text;
  for (const { startsAt, endsAt } of findPhoneNumbersInText(text, 'GB').toReversed()) {
    redactedText = redactedText.slice(0, startsAt) + REPLACEMENT + redactedText.slice(endsAt);
  }
  // The e-mail address is first because it often contains the name.
  const phrases = [profile.email, profile.homeAddress, profile.workAddress, profile.mobilityNeeds, profile.name];
  for (const phrase of phrases) {
    const pattern = createPhrasePattern(phrase ?? '');
    if (pattern) redactedText = redactedText.replace(pattern, REPLACEMENT);
  }
  return redactedText;
}
