import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, stat, utimes } from 'node:fs/promises';
import path from 'node:path';

const CACHE_DIRECTORY = path.join(import.meta.dirname, '../.cache');
const MAX_UNUSED_MS = 7 * 24 * 60 * 60 * 1000;

/** Hashes the names and contents of the files under `directories`. */
export async function computeFingerprint(directories: string[]): Promise<string> {
  const hash = createHash('sha1');
  for (const directory of directories) {
    for (const relativePath of (await readdir(directory, { recursive: true })).sort()) {
      const filePath = path.join(directory, relativePath);
      if ((await stat(filePath)).isFile()) hash.update(relativePath).update(await readFile(filePath));
    }
  }
  return hash.digest('hex').slice(0, 12);
}

/** Returns the cached directory named `key`, calling `build` to fill it when it does not exist. */
export async function buildCachedDirectory(
  key: string,
  build: (directory: string) => Promise<unknown>,
): Promise<string> {
  const directory = path.join(CACHE_DIRECTORY, key);
  if (!existsSync(directory)) {
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await removeUnusedEntries();
    // Building under another name keeps an interrupted build from being taken for a complete one.
    const partialDirectory = await mkdtemp(`${directory}-partial-`);
    await build(partialDirectory);
    if (!existsSync(directory)) await rename(partialDirectory, directory);
  }
  await utimes(directory, new Date(), new Date());
  return directory;
}

async function removeUnusedEntries(): Promise<void> {
  for (const name of await readdir(CACHE_DIRECTORY)) {
    const entryPath = path.join(CACHE_DIRECTORY, name);
    if (Date.now() - (await stat(entryPath)).mtimeMs > MAX_UNUSED_MS) await rm(entryPath, { recursive: true });
  }
}
