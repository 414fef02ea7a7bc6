import { sql } from 'kysely';
import type { Database } from '../../src/database/connection.js';

/** The names of the tables that have `text` in any column of any row, ignoring case. */
export async function findTablesContaining(database: Database, text: string) {
  const tableNames = [];
  for (const { name } of await database.introspection.getTables()) {
    const { rows } = await sql`
      select 1 from ${sql.table(name)} as record where strpos(lower(record::text), lower(${text})) > 0
    `.execute(database);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}
