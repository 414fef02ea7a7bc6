import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { assertReleaseSettings } from '../../config/release-settings';

const directory = mkdtempSync(path.join(tmpdir(), 'hereabouts-release-'));
const environment = { EXPO_PUBLIC_API_URL: 'https://travel.council.example', REGION_DIRECTORY: directory };

function writeName(fileName: string, name: string) {
  writeFileSync(path.join(directory, fileName), JSON.stringify({ name }));
}

beforeEach(() => ['region.json', 'manifest.json'].forEach((fileName) => writeName(fileName, 'Testbury')));
afterAll(() => rmSync(directory, { recursive: true }));

test('accepts an HTTPS address and the map of the region', () => {
  expect(() => assertReleaseSettings(environment, directory)).not.toThrow();
});

test.each([undefined, 'http://travel.council.example'])('refuses the API address %s', (apiUrl) => {
  expect(() => assertReleaseSettings({ ...environment, EXPO_PUBLIC_API_URL: apiUrl }, directory)).toThrow('https://');
});

test('refuses a build without REGION_DIRECTORY', () => {
  expect(() => assertReleaseSettings({ ...environment, REGION_DIRECTORY: undefined }, directory)).toThrow(
    'REGION_DIRECTORY',
  );
});

test("refuses another region's map", () => {
  writeName('manifest.json', 'Wrenbridge');

  expect(() => assertReleaseSettings(environment, directory)).toThrow('does not hold the map of Testbury');
});
