import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    delete from live_sources where api_key_name not in (select name from api_keys);

    -- A source can be deleted and made again, so a revision is a random id and not a counter.
    alter table live_sources
      add foreign key (api_key_name) references api_keys on delete cascade,
      alter revision drop default,
      alter revision type uuid using gen_random_uuid();
  `.execute(database);
}
