import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from '../logger.js';
import { CONNECTION_TIMEOUT_MS, type Database } from './connection.js';

const POSTGRES_CHANNEL = 'hereabouts';
const RETRY_DELAY_MS = 1000;
const KEEP_ALIVE_DELAY_MS = 30_000;

export type NotificationTopic = 'region' | 'live';

/** Tells every replica that `topic` changed. Inside a transaction, it is delivered on commit. */
export async function publishNotification(database: Database, topic: NotificationTopic): Promise<void> {
  await sql`select pg_notify(${POSTGRES_CHANNEL}, ${topic})`.execute(database);
}

/** Holds one LISTEN connection and restores it when it is lost. */
export class NotificationListener {
  private readonly subscriptions: { topic: NotificationTopic; reload: () => Promise<void> }[] = [];
  private client: pg.Client | undefined;
  private isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  /** `reload` also runs after a reconnection, when notifications may have been missed, and is retried if it rejects. */
  subscribe(topic: NotificationTopic, reload: () => Promise<void>): void {
    this.subscriptions.push({ topic, reload });
  }

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    this.client = client;
    client.on('error', (error) => this.logger.warn({ err: error }, 'notification connection failed'));
    client.on('notification', ({ payload }) => {
      for (const { topic, reload } of this.subscriptions) if (topic === payload) this.runWithRetry(reload);
    });
    await client.connect();
    await client.query(`listen ${POSTGRES_CHANNEL}`);
    client.once('end', () => this.runWithRetry(() => this.reconnect()));
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.client?.end();
  }

  private async reconnect(): Promise<void> {
    await this.connect();
    for (const { reload } of this.subscriptions) this.runWithRetry(reload);
  }

  private runWithRetry(task: () => Promise<void>): void {
    if (this.isClosed) return;
    task().catch((error: unknown) => {
      if (this.isClosed) return;
      this.logger.warn({ err: error }, `notification task failed; retrying in ${RETRY_DELAY_MS} ms`);
      setTimeout(() => this.runWithRetry(task), RETRY_DELAY_MS).unref();
    });
  }
}
