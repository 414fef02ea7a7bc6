import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import { pingDatabase, type Database } from '../../database/connection.js';
import { defineRoute } from '../../http/route.js';

/** A probe's own timeout is typically a second or two, and the check must answer before it. */
const DATABASE_CHECK_TIMEOUT_MS = 800;

function checkDatabase(database: Database): Promise<boolean> {
  const ping = pingDatabase(database).then(
    () => true,
    () => false,
  );
  return Promise.race([ping, setTimeout(DATABASE_CHECK_TIMEOUT_MS, false, { ref: false })]);
}

const getLiveness = defineRoute({
  method: 'get',
  path: '/health/live',
  operationId: 'getLiveness',
  summary: 'Succeeds while the process is running',
  access: 'public',
  response: z.object({ status: z.string() }),
  handler: () => ({ status: 'live' }),
});

const getReadiness = defineRoute({
  method: 'get',
  path: '/health/ready',
  operationId: 'getReadiness',
  summary: 'Succeeds once a region is loaded; reports whether PostgreSQL is reachable',
  access: 'public',
  response: z.object({ status: z.string(), regionVersion: z.string(), isDatabaseReachable: z.boolean() }),
  handler: async ({ context }) => {
    const regionVersion = context.regionStore.getRegion().version;
    // Replicas share one database and plan from memory, so its outage must not take them all out of rotation.
    const isDatabaseReachable = await checkDatabase(context.database);
    return { status: isDatabaseReachable ? 'ready' : 'degraded', regionVersion, isDatabaseReachable };
  },
});

export const healthRoutes = [getLiveness, getReadiness];
