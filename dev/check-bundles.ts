/** Exports the iOS and Android release bundles of the sample region, and checks what they contain. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const REGION_DIRECTORY = path.resolve('.cache/bundle-check/region');
const OUTPUT_DIRECTORY = path.resolve('.cache/bundle-check/export');
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|server|node_modules\/(maplibre-gl|react-native-web))\//;

function runCommand(command: string, commandArguments: string[]): void {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_PUBLIC_API_URL: 'https://api.council.example',
    REGION_DIRECTORY,
  };
  execFileSync(command, commandArguments, { env, stdio: ['ignore', 'ignore', 'inherit'] });
}

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundlePath = path.join(directory, readdirSync(directory).find((name) => !name.endsWith('.map')) ?? '');
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };

  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/App.tsx, so its paths cannot be checked`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${developmentSources.join(', ')}`);
  }
  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${sources.length} modules, ${sizeMb} MB, no development code`);
}

runCommand('npm', ['--prefix', 'server', 'run', 'sample-region', '--', REGION_DIRECTORY]);
runCommand('npm', ['--prefix', 'server', 'run', 'cli', '--', 'build-map', REGION_DIRECTORY, 'assets/region']);
// Hermes has no compiler for Linux on Arm.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runCommand('npx', [
  'expo',
  'export',
  '-p',
  'ios',
  '-p',
  'android',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
  ...bytecodeArguments,
]);
['ios', 'android'].forEach(checkBundle);
