import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { getErrorMessage, RegionFileError } from './region-file-error.js';

export const MAX_TEXT_FILE_BYTES = 32 * 1024 * 1024;

/** Returns a function that decodes successive chunks, drops a byte-order mark and refuses other encodings. */
export function createUtf8Decoder(fileName: string) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  return (bytes: Uint8Array | undefined, { isLast }: { isLast: boolean }): string => {
    try {
      return decoder.decode(bytes, { stream: !isLast });
    } catch {
      throw new RegionFileError(fileName, 'the text is not UTF-8; save it as UTF-8 (in Excel, as "CSV UTF-8")');
    }
  };
}

/** Returns undefined if the file does not exist. */
export async function readTextFile(directory: string, fileName: string): Promise<string | undefined> {
  const filePath = path.join(directory, fileName);
  if (!existsSync(filePath)) return undefined;

  const stats = await stat(filePath);
  if (!stats.isFile()) throw new RegionFileError(fileName, 'expected a file, found a directory');
  if (stats.size > MAX_TEXT_FILE_BYTES) {
    throw new RegionFileError(fileName, `${stats.size} bytes exceeds the limit of ${MAX_TEXT_FILE_BYTES}`);
  }
  return createUtf8Decoder(fileName)(await readFile(filePath), { isLast: true });
}

export async function readJsonFile(directory: string, fileName: string): Promise<unknown> {
  const text = await readTextFile(directory, fileName);
  if (text === undefined) throw new RegionFileError(fileName, `required file not found in ${directory}`);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new RegionFileError(fileName, `invalid JSON: ${getErrorMessage(error)}`);
  }
}
