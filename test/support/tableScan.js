import { sql } from 'kysely';

// Introspection would also list the tables of other tests' schemas.
async function tableNames(db) {
  const { rows } = await (
    process.env.TEST_DATABASE_URL
      ? sql`select tablename as name from pg_tables where schemaname = current_schema()`
      : sql`select name from sqlite_master where type = 'table'`
  ).execute(db);
  return rows.map(row => row.name);
}

/** The names of the tables that hold any of `texts`, in any letter case. */
export async function tablesHolding(db, texts) {
  const holding = [];
  for (const name of await tableNames(db)) {
    const rows = await db.selectFrom(name).selectAll().execute();
    const content = JSON.stringify(rows).toLowerCase();
    if (texts.some(text => content.includes(text.toLowerCase()))) {
      holding.push(name);
    }
  }
  return holding;
}
