import { existsSync } from 'node:fs';
import path from 'node:path';

export const API_URL = process.env.E2E_API_URL ?? 'http://127.0.0.1:4300';
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? 'http://127.0.0.1:4302';

/** The development server's inbox listens on the port after the API's. */
export const INBOX_URL = API_URL.replace(/\d+$/, (port) => String(Number(port) + 1));

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH; install one or set CHROMIUM_PATH`);
  return executablePath;
}
