import { isUtf8 } from 'node:buffer';
import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { getErrorMessage } from '../errors.js';
import { RegionFileError } from './region-file-error.js';

export const MAX_TEXT_FILE_BYTES = 32 * 1024 * 1024;
export const NOT_UTF8_REASON = 'the text is not UTF-8; save it as UTF-8 (in Excel, as "CSV UTF-8")';

/** Returns undefined if the file does not exist. */
export async function readTextFile(directory: string, fileName: string): Promise<string | undefined> {
  const filePath = path.join(directory, fileName);
  if (!existsSync(filePath)) return undefined;

  const stats = await stat(filePath);
  if (!stats.isFile()) throw new RegionFileError(fileName, 'expected a file, found a directory');
  if (stats.size > MAX_TEXT_FILE_BYTES) {
    throw new RegionFileError(fileName, `${stats.size} bytes exceeds the limit of ${MAX_TEXT_FILE_BYTES}`);
  }
  const bytes = await readFile(filePath);
  if (!isUtf8(bytes)) throw new RegionFileError(fileName, NOT_UTF8_REASON, findInvalidLineNumber(bytes));
  // TextDecoder drops a byte-order mark.
  return new TextDecoder().decode(bytes);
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

function findInvalidLineNumber(bytes: Buffer): number {
  const text = bytes.toString('utf8');
  return text.slice(0, text.indexOf('\uFFFD')).split('\n').length;
}
