import { describe, expect, test } from 'vitest';
import { buildRegionData } from '../../../src/region/build-region.js';
import { MAX_TEXT_FILE_BYTES } from '../../../src/region/text-file.js';
import { REGION_INFO, writeRegionDirectory, type Files } from '../../support/region-directory.js';
import { SPREADSHEETS } from './sample-spreadsheets.js';

async function readSpreadsheets(files: Files = {}) {
  const { data, findings } = await buildRegionData(
    await writeRegionDirectory({ files: { ...SPREADSHEETS, ...files } }),
  );
  return { stops: data.stops, vehicles: data.vehicles, contacts: data.contacts, findings: findings.toArray() };
}

function replaceInFile(name: keyof typeof SPREADSHEETS, search: string, replacement: string) {
  return { [name]: SPREADSHEETS[name].replace(search, replacement) };
}

test('reads the cars', async () => {
  expect((await readSpreadsheets()).vehicles).toEqual([
    { id: 'car1', model: 'Citroën C3', bayName: 'Market Square', lat: 52.001, lon: -1.501, available: true },
    { id: 'car2', model: 'Kia Niro', bayName: 'Library', lat: 52.011, lon: -1.499, available: false },
  ]);
});

test('reads the contacts in order, omitting blank values', async () => {
  expect((await readSpreadsheets()).contacts).toEqual([
    {
      id: '1',
      group: 'Travel',
      name: 'Bus passes',
      phone: '01632 960001',
      email: 'passes@council.example',
      hours: 'Weekdays',
    },
    { id: '2', group: 'Highways', name: 'Street lighting', email: 'lights@council.example' },
  ]);
});

test('keeps a group together when its name is typed in another case', async () => {
  const { contacts } = await readSpreadsheets(replaceInFile('contacts.csv', 'Highways', 'TRAVEL'));

  expect(contacts.map(({ group }) => group)).toEqual(['Travel', 'Travel']);
});

describe('files as spreadsheet programs save them', () => {
  const mapRows = (text: string, mapCells: (cells: string[]) => string[]) =>
    text.replace(/.+/g, (line) => mapCells(line.split(',')).join(','));

  test.each<[string, (text: string) => string]>([
    ['a byte-order mark', (text) => `\uFEFF${text}`],
    ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['semicolons', (text) => text.replaceAll(',', ';')],
    ['semicolons and decimal commas', (text) => text.replaceAll(',', ';').replace(/(\d)\.(\d)/g, '$1,$2')],
    ['tabs', (text) => text.replaceAll(',', '\t')],
    [
      'headers in capitals with spaces',
      (text) => text.replace(/.+/, (header) => header.toUpperCase().replaceAll('_', ' ')),
    ],
    ['a line break inside a header', (text) => text.replace('bay_name', '"Bay\nname"')],
    ['columns in another order', (text) => mapRows(text, (cells) => cells.reverse())],
    ['blank rows', (text) => text.replaceAll('\n', '\n\n,,,\n')],
    ['a title row', (text) => `Council data, "draft" 2027\n\n${text}`],
    ['stray spaces', (text) => mapRows(text, (cells) => cells.map((cell) => ` ${cell}\u00A0 `))],
    ['spaces around quoted values', (text) => mapRows(text, (cells) => cells.map((cell) => ` "${cell}" `))],
    ['empty columns on the right', (text) => text.replaceAll('\n', ',,\n')],
    ['TRUE and FALSE', (text) => text.replace(/\bYes\b/g, 'TRUE').replace(/\bNo\b/g, 'FALSE')],
    ['1 and 0', (text) => text.replace(/\bYes\b/g, '1').replace(/\bNo\b/g, '0')],
    ['a thousands separator', (text) => text.replace('1200', '"1,200"')],
  ])('give the same result with %s', async (_, rewrite) => {
    const files = Object.fromEntries(Object.entries(SPREADSHEETS).map(([name, text]) => [name, rewrite(text)]));

    expect(await readSpreadsheets(files)).toEqual(await readSpreadsheets());
  });

  test('restores the leading 0 of a phone number saved as a number', async () => {
    const { contacts } = await readSpreadsheets(replaceInFile('contacts.csv', '01632 960001', '2079460001'));

    expect(contacts[0].phone).toBe('020 7946 0001');
  });
});

describe('warnings', () => {
  test('names a misspelt column', async () => {
    const { findings } = await readSpreadsheets(replaceInFile('car-club.csv', 'available', 'availible'));

    expect(findings).toMatchObject([{ kind: 'warning', description: expect.stringContaining('"availible"') }]);
  });

  test('names a misnamed file', async () => {
    expect((await readSpreadsheets({ 'carclub.xlsx': '' })).findings).toMatchObject([
      { kind: 'warning', fileName: 'carclub.xlsx' },
    ]);
  });
});

test.each<[string, Files]>([
  [
    'car-club.csv row 2: the text is not UTF-8',
    { 'car-club.csv': Buffer.from(SPREADSHEETS['car-club.csv'], 'latin1') },
  ],
  [
    'contacts.csv row 1: the text is not UTF-8',
    { 'contacts.csv': Buffer.from(`\uFEFF${SPREADSHEETS['contacts.csv']}`, 'utf16le') },
  ],
  [
    'car-club.csv row 2: lat "-1.501" with lon "52.001" has latitude and longitude swapped',
    replaceInFile('car-club.csv', 'lat,lon', 'lon,lat'),
  ],
  [
    'car-club.csv row 2: lat "52.001" with lon "1.501" is outside the region',
    replaceInFile('car-club.csv', '-1.501', '1.501'),
  ],
  ['probably British National Grid', replaceInFile('car-club.csv', '52.001,-1.501', '256000,434000')],
  ['car-club.csv row 3: id "car1" repeats row 2', replaceInFile('car-club.csv', 'car2', 'car1')],
  ['car-club.csv row 2: available "Maybe" is not Yes or No', replaceInFile('car-club.csv', 'Yes', 'Maybe')],
  [
    'car-club.csv row 2: model "#REF!" is a spreadsheet formula error',
    replaceInFile('car-club.csv', 'Citroën C3', '#REF!'),
  ],
  [
    'car-club.csv: no header row with the required column bay_name',
    replaceInFile('car-club.csv', 'bay_name', 'location'),
  ],
  ['car-club.csv row 1: the header has two lat columns', replaceInFile('car-club.csv', 'available', 'Latitude')],
  [
    'contacts.csv row 2: has more values than the header has columns',
    replaceInFile('contacts.csv', 'Weekdays', 'Mon, Tue'),
  ],
  ['contacts.csv row 3: has an unclosed or misplaced quote', replaceInFile('contacts.csv', 'Street', '"Street')],
  ['contacts.csv row 4: name "" is empty', { 'contacts.csv': 'Contacts\r\n\r\ngroup,name\r\nTravel,' }],
  [
    'contacts.csv row 2: phone "1.63296E+09" is not one phone number',
    replaceInFile('contacts.csv', '01632 960001', '1.63296E+09'),
  ],
  [
    'contacts.csv row 3: email "lights" is not an e-mail address',
    replaceInFile('contacts.csv', 'lights@council.example', 'lights'),
  ],
  [
    'contacts.csv row 3: name "Street lighting" has neither a phone nor an email',
    replaceInFile('contacts.csv', 'lights@council.example', ''),
  ],
  [
    'park-and-ride.csv row 2: spaces "1.200" is not a whole number',
    replaceInFile('park-and-ride.csv', '1200', '1.200'),
  ],
  ['park-and-ride.csv row 2: stop_ids "B Q" has an unknown stop id', replaceInFile('park-and-ride.csv', 'B C', 'B Q')],
  [
    'station-facilities.csv row 2: stop_id "TBY" is an unknown stop id',
    replaceInFile('station-facilities.csv', 'STN', 'TBY'),
  ],
  [
    'station-facilities.csv row 2: stop_id "A" is the bus stop "Market"',
    replaceInFile('station-facilities.csv', 'STN', 'A'),
  ],
  [
    'naptan-stops.csv row 2: ATCOCode "2.3E+11" was rounded by a spreadsheet',
    replaceInFile('naptan-stops.csv', '\nA,', '\n2.3E+11,'),
  ],
  [
    'region.json: carClubBookingUrl is required',
    { 'region.json': JSON.stringify({ ...REGION_INFO, carClubBookingUrl: undefined }) },
  ],
])('refuses with: %s', async (message, files) => {
  await expect(readSpreadsheets(files)).rejects.toThrow(message);
});

test('refuses a file above the size limit', async () => {
  await expect(readSpreadsheets({ 'contacts.csv': Buffer.alloc(MAX_TEXT_FILE_BYTES + 1) })).rejects.toThrow(
    'exceeds the limit',
  );
});
