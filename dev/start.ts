/** `npm run dev`: starts the development server, then Metro. When either exits, so does the other. */
import { fork, spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

const METRO_PORT = process.env.METRO_PORT ?? '8081';
const API_PORT = process.env.PORT ?? '4000';
const API_HOST = process.env.HOST ?? '127.0.0.1';
const rootDirectory = path.join(__dirname, '..');
const childProcesses: ChildProcess[] = [];

function stopChildProcesses(): void {
  for (const child of childProcesses) child.kill('SIGTERM');
}

function superviseProcess(child: ChildProcess): ChildProcess {
  childProcesses.push(child);
  return child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildProcesses();
  });
}

/** With HOST=0.0.0.0, a phone reaches the API at this machine's address on the local network. */
function getApiUrl(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const networkAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
  return `http://${API_HOST === '0.0.0.0' ? (networkAddress ?? '127.0.0.1') : API_HOST}:${API_PORT}`;
}

function startApi(): ChildProcess {
  return fork('dev/main.ts', ['--map-output-directory', path.join(rootDirectory, 'assets/region')], {
    cwd: path.join(rootDirectory, 'server'),
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
}

function startMetro(): ChildProcess {
  console.log(`Preview      http://localhost:${METRO_PORT}\n`);
  const expoArguments = [require.resolve('expo/bin/cli'), 'start', '--dev-client', '--port', METRO_PORT];
  return spawn(process.execPath, expoArguments, {
    cwd: rootDirectory,
    stdio: 'inherit',
    env: {
      EXPO_PUBLIC_API_URL: getApiUrl(),
      EXPO_PUBLIC_FOLDER: 'dev/public',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
    },
  });
}

if (!existsSync(path.join(rootDirectory, 'server/node_modules'))) {
  console.error("The server's packages are not installed. Run: npm ci --prefix server");
  process.exit(1);
}

process.on('SIGINT', stopChildProcesses).on('SIGTERM', stopChildProcesses);
superviseProcess(startApi()).once('message', () => superviseProcess(startMetro()));
