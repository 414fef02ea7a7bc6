import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table api_keys (
      name text primary key,
      key_hash text not null unique,
      created_at timestamptz not null default now()
    );

    create table feed_posts (
      id text primary key,
      text text not null,
      url text,
      posted_at timestamptz not null,
      route_numbers text[] not null,
      stop_ids text[] not null,
      starts_at timestamptz,
      ends_at timestamptz,
      withdrawn_at timestamptz
    );
    create index feed_posts_posted_at on feed_posts (posted_at desc);

    create table car_club_snapshots (
      is_singleton boolean primary key default true check (is_singleton),
      vehicles jsonb not null,
      received_at timestamptz not null
    );
  `.execute(database);
}
