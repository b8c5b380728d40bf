import { createPool } from '@takhti/server/db/database';
import { createLogger } from '@takhti/server/logger';
import { migrate } from '@takhti/server/migrate';
import { hash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/takhti';
const MIGRATIONS = new URL('../../server/migrations/', import.meta.url);

export interface TestDatabase {
  name: string;
  url: string;
  /** Runs one statement on a connection of its own. */
  query(text: string, values?: unknown[]): Promise<pg.QueryResultRow[]>;
  /** The tables in which any row holds this text, the job queue's included. */
  tablesHolding(text: string): Promise<string[]>;
  /** Cuts the server's connections, and refuses new ones until `work` is done. */
  whileDown(work: () => Promise<unknown>): Promise<void>;
  drop(): Promise<void>;
}

const urlOf = (name: string) => Object.assign(new URL(SERVER_URL), { pathname: name }).href;

async function connectedTo<Result>(name: string, work: (client: pg.Client) => Promise<Result>) {
  const client = new pg.Client(urlOf(name));
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

async function tablesHolding(client: pg.Client, text: string): Promise<string[]> {
  const { rows: tables } = await client.query('select schemaname, relname from pg_stat_user_tables');
  const holding = [];
  for (const { schemaname, relname } of tables) {
    const found = await client.query(
      `select from ${schemaname}.${relname} t where strpos(cast(t as text), $1) > 0`,
      [text],
    );
    if (found.rowCount) holding.push(relname);
  }
  return holding.sort();
}

/** A copy of another database, to which nothing may be connected. `template0` gives an empty one. */
export async function copyDatabase(template: string): Promise<TestDatabase> {
  const name = `takhti_test_${randomBytes(6).toString('hex')}`;
  await connectedTo('postgres', (admin) => admin.query(`create database ${name} template ${template}`));
  return {
    name,
    url: urlOf(name),
    query: (text, values) => connectedTo(name, async (client) => (await client.query(text, values)).rows),
    tablesHolding: (text) => connectedTo(name, (client) => tablesHolding(client, text)),
    whileDown: (work) =>
      connectedTo('postgres', async (admin) => {
        await admin.query(`alter database ${name} allow_connections false`);
        await admin.query(
          `select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and application_name = 'takhti'`,
          [name],
        );
        await work().finally(() => admin.query(`alter database ${name} allow_connections true`));
      }),
    async drop() {
      await connectedTo('postgres', (admin) => admin.query(`drop database if exists ${name} with (force)`));
    },
  };
}

/** Named after the migrations, and only once they are all in, so that runs can share a PostgreSQL. */
function migratedTemplate(key = '', fill?: (url: string) => Promise<void>): Promise<string> {
  const files = readdirSync(MIGRATIONS).filter((file) => file.endsWith('.sql'));
  const contents = [...files, 'meta/_journal.json'].map((file) => readFileSync(new URL(file, MIGRATIONS)));
  const name = `takhti_template_${hash('sha256', Buffer.concat([...contents, Buffer.from(key)])).slice(0, 12)}`;
  return connectedTo('postgres', async (admin) => {
    await admin.query('select pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await admin.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return name;
    const draft = await copyDatabase('template0');
    try {
      const logger = createLogger('silent');
      const pool = createPool(draft.url, logger);
      await migrate(pool, logger).finally(() => pool.end());
      await fill?.(draft.url);
      await admin.query(`alter database ${draft.name} rename to ${name}`);
    } finally {
      await draft.drop();
    }
    return name;
  });
}

let template: Promise<string> | undefined;

/** A migrated, empty database on the PostgreSQL that DATABASE_URL names. */
export const createDatabase = async (): Promise<TestDatabase> =>
  copyDatabase(await (template ??= migratedTemplate()));

/** A copy of a database that `fill` is run on once for each `key`. It must close its connections. */
export const createFilledDatabase = async (
  key: string,
  fill: (url: string) => Promise<void>,
): Promise<TestDatabase> => copyDatabase(await migratedTemplate(key, fill));
