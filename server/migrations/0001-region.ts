import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table region_imports (
      version uuid not null,
      format_version integer not null,
      imported_at timestamptz not null
    );
    create unique index region_imports_singleton on region_imports ((true));

    create table region_parts (
      name text primary key,
      content bytea not null
    );
    -- The content is compressed already.
    alter table region_parts alter content set storage external;
  `.execute(database);
}
