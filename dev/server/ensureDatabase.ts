import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

async function runOn(url: URL, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 5000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Creates the database that the address names, if its PostgreSQL lacks it. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  try {
    await runOn(url, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
    const name = decodeURIComponent(url.pathname.slice(1));
    url.pathname = 'postgres';
    await runOn(url, `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`);
  }
}
