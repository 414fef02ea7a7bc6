import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { getOrInsert } from '../../collections/maps.js';
import type { Contact } from '../../modules/contacts/schemas.js';
import type { Findings } from '../findings.js';
import { readSpreadsheet } from './read-spreadsheet.js';
import type { SpreadsheetRow } from './spreadsheet-row.js';

const FORMAT = {
  fileName: 'contacts.csv',
  requiredColumns: ['group', 'name'],
  optionalColumns: ['phone', 'email', 'hours'],
} as const;

/** Such as 101 and 116 123. */
const SHORT_CODE = /^\d{3} ?\d{0,3}$/;

export async function readContacts(directory: string, findings: Findings): Promise<Contact[]> {
  const rows = (await readSpreadsheet(directory, FORMAT, findings)) ?? [];
  const groupsByLowerCase = new Map<string, string>();
  return rows.map((row, index) => {
    const group = row.getRequiredText('group');
    const contact = {
      id: String(index + 1),
      group: getOrInsert(groupsByLowerCase, group.toLowerCase(), () => group),
      name: row.getRequiredText('name'),
      phone: parsePhone(row, findings),
      email: row.getText('email'),
      hours: row.getText('hours'),
    };
    if (contact.email && !z.email().safeParse(contact.email).success) row.reject('email', 'is not an e-mail address');
    if (!contact.phone && !contact.email) row.reject('name', 'has neither a phone nor an email');
    return contact;
  });
}

function parsePhone(
  row: Pick<SpreadsheetRow<'phone'>, 'getText' | 'reject' | 'rowNumber'>,
  findings: Findings,
): string | undefined {
  const text = row.getText('phone');
  if (text === undefined || SHORT_CODE.test(text)) return text;

  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry: 'GB', extract: false });
  if (!phoneNumber?.isPossible()) return row.reject('phone', 'is not one phone number with its area code');
  if (!/^[1-9]\d+$/.test(text)) return text;

  const description = 'phone numbers saved as numbers, with their leading 0 restored';
  findings.add('repaired', FORMAT.fileName, description, `row ${row.rowNumber}`);
  return phoneNumber.formatNational();
}
