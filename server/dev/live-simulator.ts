import type { AppContext } from '../src/context.js';
import { buildSimulatedMessages } from './live-simulator-messages.js';

const PUSH_INTERVAL_MS = 30_000;

interface LiveSimulatorOptions {
  apiUrl: string;
  apiKey: string;
  context: Pick<AppContext, 'regionStore' | 'clock' | 'logger'>;
}

/** Stands in for a council's real-time system: pushes GTFS-Realtime messages through the API every 30 seconds. */
export function startLiveSimulator({ apiUrl, apiKey, context }: LiveSimulatorOptions): { stop(): Promise<void> } {
  async function pushMessages(): Promise<void> {
    const now = Math.floor(context.clock.now().getTime() / 1000);
    for (const [feed, message] of buildSimulatedMessages(context.regionStore.getRegion().timetable, now)) {
      const response = await fetch(`${apiUrl}/ingest/trip-updates?feed=${encodeURIComponent(feed)}`, {
        method: 'PUT',
        headers: { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/x-protobuf' },
        body: message,
      });
      const body = await response.text();
      if (!response.ok) throw new Error(`PUT /ingest/trip-updates returned ${response.status}: ${body}`);
    }
  }

  const push = () =>
    pushMessages().catch((error: unknown) => context.logger.warn({ err: error }, 'live simulator push failed'));
  let lastPush = push();
  const timer = setInterval(() => {
    lastPush = push();
  }, PUSH_INTERVAL_MS);
  return {
    async stop() {
      clearInterval(timer);
      await lastPush;
    },
  };
}
