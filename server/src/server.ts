import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { AppContext } from './context.js';
import { OperatorError } from './errors.js';
import { startJobs } from './jobs.js';
import { scheduledJobs } from './scheduled-jobs.js';

/** Longer than the 60 s idle timeout of common load balancers, which otherwise reuse a socket as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Stops accepting connections and resolves once requests and jobs in progress have finished. */
  stop(): Promise<void>;
}

export async function startServer(app: RequestListener, context: AppContext): Promise<RunningServer> {
  const { host, port } = context.config;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).listen(port, host);
  await once(server, 'listening').catch((error: Error) => {
    throw new OperatorError(`Cannot listen on ${host}:${port} (${error.message}). Set HOST or PORT.`);
  });
  const stopJobs = startJobs(scheduledJobs, context);

  async function stop(): Promise<void> {
    // close() ends only the connections that are idle now; a keep-alive connection becomes idle after its response.
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([once(server.close(), 'close'), stopJobs()]);
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }

  return { port: (server.address() as AddressInfo).port, stop };
}

export function waitForShutdownSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}
