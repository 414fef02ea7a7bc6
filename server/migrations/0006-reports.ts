import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The stop's name and position are copied, so that a report outlives its stop.
    create table reports (
      id uuid primary key,
      user_id uuid references users,
      stop_id text not null,
      stop_name text not null,
      lat double precision not null,
      lon double precision not null,
      category text not null,
      description text not null,
      status text not null
        check (status in ('submitted', 'acknowledged', 'scheduled', 'resolved', 'rejected')),
      version integer not null default 1,
      created_at timestamptz not null,
      submitted_at timestamptz
    );
    create index on reports (user_id, created_at);
    create index on reports (stop_id);
    create index on reports (status, submitted_at);

    create table report_photos (
      id uuid primary key default gen_random_uuid(),
      report_id uuid not null references reports on delete cascade,
      photo_index integer not null,
      image bytea not null,
      thumbnail bytea not null,
      unique (report_id, photo_index)
    );

    create table report_status_changes (
      id integer generated always as identity primary key,
      report_id uuid not null references reports on delete cascade,
      status text not null,
      note text,
      officer_email text,
      changed_at timestamptz not null
    );
    create index on report_status_changes (report_id);
  `.execute(database);
}
