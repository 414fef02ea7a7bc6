import { readFile, stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import { getErrorMessage, RegionFileError } from './region-file-error.js';

export interface ZipLimits {
  maxArchiveBytes: number;
  maxEntryCount: number;
  maxExpandedBytes: number;
}

const DEFAULT_LIMITS: ZipLimits = {
  maxArchiveBytes: 512 * 1024 ** 2,
  maxEntryCount: 1000,
  maxExpandedBytes: 2 * 1024 ** 3,
};

export interface ZipEntry {
  /** The path inside the archive. */
  name: string;
  readChunks(): AsyncGenerator<Buffer>;
}

const END_RECORD_SIGNATURE = Buffer.from('PK\x05\x06', 'latin1');
const END_RECORD_BYTES = 22;

const openZipFile = promisify<Buffer, yauzl.Options, yauzl.ZipFile>(yauzl.fromBuffer);

/**
 * Passes an archive's files to `readEntries`. The limits apply to the declared sizes, before
 * anything is expanded; yauzl fails a stream that exceeds its declared size.
 */
export async function readZipArchive<Result>(
  zipPath: string,
  displayName: string,
  readEntries: (entries: ZipEntry[]) => Promise<Result>,
  limits = DEFAULT_LIMITS,
): Promise<Result> {
  function rejectArchive(error: unknown): never {
    throw new RegionFileError(displayName, `not a readable zip archive: ${getErrorMessage(error)}`);
  }
  function checkLimit(quantity: string, value: number, limit: number): void {
    if (value > limit) throw new RegionFileError(displayName, `${value} ${quantity} exceeds the limit of ${limit}`);
  }

  checkLimit('bytes', (await stat(zipPath).catch(rejectArchive)).size, limits.maxArchiveBytes);
  const zipFile = await readFile(zipPath)
    .then((archive) => openZipFile(removeTrailingBytes(archive), { lazyEntries: true }))
    .catch(rejectArchive);
  checkLimit('entries', zipFile.entryCount, limits.maxEntryCount);
  const entries = await listEntries(zipFile).catch(rejectArchive);
  const expandedBytes = entries.reduce((total, entry) => total + entry.uncompressedSize, 0);
  checkLimit('expanded bytes', expandedBytes, limits.maxExpandedBytes);

  return readEntries(
    entries.filter(isContentFile).map((entry) => ({
      name: entry.fileName,
      readChunks: () => readEntryChunks(zipFile, entry, displayName),
    })),
  );
}

/** Some publishers' servers append an HTML page to the download. `unzip` ignores it; yauzl does not. */
function removeTrailingBytes(archive: Buffer): Buffer {
  const recordStart = archive.lastIndexOf(END_RECORD_SIGNATURE, -END_RECORD_BYTES);
  if (recordStart === -1) return archive;
  const recordEnd = recordStart + END_RECORD_BYTES;
  const commentBytes = archive.readUInt16LE(recordEnd - 2);
  return archive.subarray(0, recordEnd + commentBytes);
}

function listEntries(zipFile: yauzl.ZipFile): Promise<yauzl.Entry[]> {
  return new Promise((resolve, reject) => {
    const entries: yauzl.Entry[] = [];
    zipFile.on('entry', (entry: yauzl.Entry) => {
      entries.push(entry);
      zipFile.readEntry();
    });
    zipFile.on('end', () => resolve(entries));
    zipFile.on('error', reject);
    zipFile.readEntry();
  });
}

function isContentFile({ fileName }: yauzl.Entry): boolean {
  return !fileName.endsWith('/') && !fileName.startsWith('__MACOSX/');
}

async function* readEntryChunks(zipFile: yauzl.ZipFile, entry: yauzl.Entry, displayName: string) {
  const entryName = `${displayName}/${entry.fileName}`;
  let checksum = 0;
  try {
    const stream = await promisify<yauzl.Entry, Readable>(zipFile.openReadStream.bind(zipFile))(entry);
    for await (const chunk of stream as AsyncIterable<Buffer>) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
  } catch (error) {
    throw new RegionFileError(entryName, `cannot be expanded: ${getErrorMessage(error)}`);
  }
  if (checksum !== entry.crc32) {
    throw new RegionFileError(entryName, 'CRC-32 mismatch; the archive is corrupt');
  }
}
