import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique check (email = lower(email)),
      created_at timestamptz not null
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table one_time_codes (
      email text not null,
      purpose text not null,
      salt bytea not null,
      code_hash bytea not null,
      attempt_count integer not null,
      expires_at timestamptz not null,
      primary key (email, purpose)
    );

    -- The columns and their order are those that rate-limiter-flexible requires.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table mail_outbox (
      id integer generated always as identity primary key,
      user_id uuid not null references users on delete cascade,
      subject text not null,
      text text not null,
      html text not null,
      attempt_count integer not null default 0,
      next_attempt_at timestamptz not null
    );
    create index on mail_outbox (user_id);
  `.execute(database);
}
