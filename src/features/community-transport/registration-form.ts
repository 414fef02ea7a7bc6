import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import type { Schema } from '@/shared/api/types';

const { maxNameLength, maxAddressLength, maxMobilityNeedsLength } = DOMAIN_RULES.profile;
const UK_CALLING_CODE = '44';

/** For +44, the `min` metadata has the same digit patterns as the `max` metadata that the server uses. */
function parseUkPhoneNumber(text: string) {
  const phone = parsePhoneNumberFromString(text, { defaultCountry: 'GB', extract: false });
  return phone?.isValid() && phone.countryCallingCode === UK_CALLING_CODE ? phone : undefined;
}

function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer`);
}

export const registrationFormSchema = z.object({
  name: createTextSchema(maxNameLength).min(1, 'Enter your name'),
  phone: z.string().trim().refine(parseUkPhoneNumber, 'Enter a valid UK phone number'),
  homeAddress: createTextSchema(maxAddressLength).min(1, 'Enter your home address'),
  workAddress: createTextSchema(maxAddressLength).min(1, 'Enter your workplace address'),
  mobilityNeeds: createTextSchema(maxMobilityNeedsLength),
});

export function createRegistrationDefaults(profile: Schema<'UserProfile'>): z.input<typeof registrationFormSchema> {
  return {
    name: profile.name ?? '',
    phone: parseUkPhoneNumber(profile.phone ?? '')?.formatNational() ?? '',
    homeAddress: profile.homeAddress ?? '',
    workAddress: profile.workAddress ?? '',
    mobilityNeeds: profile.mobilityNeeds ?? '',
  };
}
