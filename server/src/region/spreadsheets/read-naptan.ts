import { stopSchema, type Stop } from '../../modules/stops/schemas.js';
import type { Findings } from '../findings.js';
import { tidyName } from '../tidy-name.js';
import { readSpreadsheet } from './read-spreadsheet.js';

export const NAPTAN_FILE_NAME = 'naptan-stops.csv';

export type NaptanStop = Partial<Pick<Stop, 'code' | 'indicator' | 'bearing' | 'street' | 'locality'>>;

const FORMAT = {
  fileName: NAPTAN_FILE_NAME,
  requiredColumns: ['ATCOCode'],
  optionalColumns: ['NaptanCode', 'Indicator', 'Bearing', 'Street', 'LocalityName'],
  hasOtherColumns: true,
} as const;

const PLACEHOLDER = /^(\W+|n\/a|none|unknown|not in use)$/i;
const INDICATOR_EXPANSIONS: [RegExp, string][] = [
  [/^opp\b\.?/i, 'opposite'],
  [/^o\/s\b/i, 'outside'],
  [/^nr\b\.?/i, 'near'],
  [/^adj\b\.?/i, 'adjacent'],
];

/** Returns the stops by ATCO code, which UK feeds use as `stop_id`, or undefined if the file is absent. */
export async function readNaptan(directory: string, findings: Findings): Promise<Map<string, NaptanStop> | undefined> {
  const rows = await readSpreadsheet(directory, FORMAT, findings);
  if (!rows) return undefined;

  const stopsByAtcoCode = new Map<string, NaptanStop>();
  for (const row of rows) {
    const atcoCode = row.getRequiredText('ATCOCode');
    if (/^\d[.,]\d+E\+\d+$/i.test(atcoCode)) {
      row.reject('ATCOCode', 'was rounded by a spreadsheet program; use the file as downloaded');
    }
    stopsByAtcoCode.set(atcoCode, {
      code: row.getText('NaptanCode'),
      indicator: expandIndicator(parseName(row.getText('Indicator'))),
      bearing: stopSchema.shape.bearing.safeParse(row.getText('Bearing')?.toUpperCase()).data,
      street: parseName(row.getText('Street')),
      locality: parseName(row.getText('LocalityName')),
    });
  }
  return stopsByAtcoCode;
}

function parseName(text: string | undefined): string | undefined {
  return text === undefined || PLACEHOLDER.test(text) ? undefined : tidyName(text);
}

function expandIndicator(indicator: string | undefined): string | undefined {
  return INDICATOR_EXPANSIONS.reduce((text, [pattern, word]) => text?.replace(pattern, word), indicator);
}
