import path from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { readZipArchive, type ZipLimits } from '../../src/region/zip-archive.js';
import { createZip, writeDirectory } from '../support/region-directory.js';

const LIMITS = { maxArchiveBytes: 10_000, maxEntryCount: 2, maxExpandedBytes: 5000 };
const CRC_OFFSET = 16;
const EXPANDED_SIZE_OFFSET = 24;

async function readTexts(archive: Buffer, limits: Partial<ZipLimits> = {}) {
  const zipPath = path.join(await writeDirectory({ 'feed.zip': archive }), 'feed.zip');
  return readZipArchive(
    zipPath,
    'feed.zip',
    (entries) => Promise.all(entries.map((entry) => text(entry.readChunks()))),
    { ...LIMITS, ...limits },
  );
}

/** Returns an archive whose central directory declares `value` at `fieldOffset`. */
async function createMisdeclaredZip(fieldOffset: number, value: number) {
  const archive = await createZip({ 'a.txt': 'x'.repeat(100_000) });
  const recordStart = archive.indexOf('PK\x01\x02');
  archive.writeUInt32LE(value, recordStart + fieldOffset);
  return archive;
}

test('ignores bytes appended to the archive', async () => {
  const archive = Buffer.concat([await createZip({ 'a.txt': 'text' }), Buffer.from('<html></html>')]);

  expect(await readTexts(archive)).toEqual(['text']);
});

test('ignores the metadata files that macOS adds', async () => {
  expect(await readTexts(await createZip({ 'a.txt': 'text', '__MACOSX/._a.txt': 'metadata' }))).toEqual(['text']);
});

test('refuses an archive that is too large', async () => {
  await expect(readTexts(Buffer.alloc(10_001))).rejects.toThrow('feed.zip: 10001 bytes exceeds the limit of 10000');
});

test('refuses an archive with too many entries', async () => {
  await expect(readTexts(await createZip({ a: '', b: '', c: '' }))).rejects.toThrow('3 entries exceeds the limit of 2');
});

test('refuses an archive that expands beyond the limit', async () => {
  await expect(readTexts(await createZip({ a: 'x'.repeat(5001) }))).rejects.toThrow(
    '5001 expanded bytes exceeds the limit of 5000',
  );
});

test('stops expanding an entry that understates its size', async () => {
  await expect(readTexts(await createMisdeclaredZip(EXPANDED_SIZE_OFFSET, 10))).rejects.toThrow(
    'exceeds its declared 10 bytes',
  );
});

test('refuses an entry whose checksum is wrong', async () => {
  const archive = await createMisdeclaredZip(CRC_OFFSET, 1);

  await expect(readTexts(archive, { maxExpandedBytes: Infinity })).rejects.toThrow(
    'feed.zip/a.txt: cannot be expanded: CRC-32 mismatch',
  );
});

test('refuses a truncated download', async () => {
  const archive = await createZip({ 'a.txt': 'text' });

  await expect(readTexts(archive.subarray(0, 40))).rejects.toThrow('feed.zip: not a readable zip archive');
});
