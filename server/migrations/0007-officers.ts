import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table officers (
      email text primary key check (email = lower(email))
    );

    create table officer_sessions (
      token_hash text primary key,
      email text not null references officers on delete cascade,
      expires_at timestamptz not null
    );
  `.execute(database);
}
