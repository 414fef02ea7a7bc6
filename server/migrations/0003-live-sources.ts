import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The latest GTFS-Realtime message of each source. feed is '' when the source does not name one.
    create table live_sources (
      api_key_name text not null,
      feed text not null,
      message bytea not null,
      generated_at timestamptz not null,
      revision integer not null default 1,
      primary key (api_key_name, feed)
    );
  `.execute(database);
}
