/** Builds the browser preview as static files and serves them, so that tests do not depend on a running Metro. */
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import express from 'express';

import { PREVIEW_URL } from './environment';

const OUTPUT_DIRECTORY = path.resolve('.cache/preview');

function runTool(modulePath: string, toolArguments: string[]) {
  execFileSync(process.execPath, [require.resolve(modulePath), ...toolArguments], {
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      NATIVEWIND_OS: 'web',
      BROWSERSLIST_IGNORE_OLD_DATA: '1',
    },
    stdio: 'pipe',
  });
}

function buildPreview() {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  cpSync('dev/public', OUTPUT_DIRECTORY, { recursive: true });

  runTool('expo/bin/cli', [
    'export:embed',
    '--entry-file=dev/preview.tsx',
    '--platform=web',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${path.join(OUTPUT_DIRECTORY, 'preview.js')}`,
    `--sourcemap-output=${path.join(OUTPUT_DIRECTORY, 'preview.js.map')}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ]);
  // `export:embed` emits no CSS.
  runTool('tailwindcss/lib/cli.js', ['--input', 'global.css', '--output', path.join(OUTPUT_DIRECTORY, 'tailwind.css')]);

  const htmlPath = path.join(OUTPUT_DIRECTORY, 'index.html');
  const staticTags = '<link rel="stylesheet" href="/tailwind.css" /><script src="/preview.js" defer></script>';
  writeFileSync(htmlPath, readFileSync(htmlPath, 'utf8').replace(/<script .*<\/script>/, staticTags));
}

buildPreview();
const { hostname, port } = new URL(PREVIEW_URL);
express().use(express.static(OUTPUT_DIRECTORY)).listen(Number(port), hostname);
