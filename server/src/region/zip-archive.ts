import { readFile, stat } from 'node:fs/promises';
import { crc32, createInflateRaw } from 'node:zlib';
import yauzl from 'yauzl';
import { getErrorMessage } from '../errors.js';
import { RegionFileError } from './region-file-error.js';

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
const STORED_METHOD = 0;
const CHUNK_BYTES = 512 * 1024;

/**
 * Passes an archive's files to `readEntries`. The limits apply to the declared sizes, before
 * anything is expanded; reading fails if an entry exceeds its declared size.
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
    .then((archive) => yauzl.fromBufferPromise(removeTrailingBytes(archive)))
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

async function listEntries(zipFile: yauzl.ZipFile): Promise<yauzl.Entry[]> {
  const entries: yauzl.Entry[] = [];
  for await (const entry of zipFile.eachEntry()) entries.push(entry);
  return entries;
}

function isContentFile({ fileName }: yauzl.Entry): boolean {
  return !fileName.endsWith('/') && !fileName.startsWith('__MACOSX/');
}

async function* readEntryChunks(zipFile: yauzl.ZipFile, entry: yauzl.Entry, displayName: string) {
  let checksum = 0;
  let byteCount = 0;
  try {
    for await (const chunk of await openEntryStream(zipFile, entry)) {
      checksum = crc32(chunk, checksum);
      byteCount += chunk.length;
      if (byteCount > entry.uncompressedSize)
        throw new Error(`it exceeds its declared ${entry.uncompressedSize} bytes`);
      yield chunk;
    }
    if (checksum !== entry.crc32) throw new Error('CRC-32 mismatch; the archive is corrupt');
  } catch (error) {
    throw new RegionFileError(`${displayName}/${entry.fileName}`, `cannot be expanded: ${getErrorMessage(error)}`);
  }
}

async function openEntryStream(zipFile: yauzl.ZipFile, entry: yauzl.Entry): Promise<AsyncIterable<Buffer>> {
  if (!entry.canDecodeFileData()) throw new Error('it is encrypted, or compressed with a method other than Deflate');
  const stream = await zipFile.openReadStreamPromise(entry, { decodeFileData: false });
  // yauzl's own inflater works in 16 kB chunks, each of which costs a round trip to the thread pool.
  return entry.compressionMethod === STORED_METHOD ? stream : stream.pipe(createInflateRaw({ chunkSize: CHUNK_BYTES }));
}
