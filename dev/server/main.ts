// npm run dev
import { users } from '@takhti/server/db/schema/accounts';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { addDemoInstitute } from '../demo/addDemoInstitute';
import { startDevServer } from './devServer';
import { ensureDatabase } from './ensureDatabase';
import { spawnExpo } from './expoCli';
import { freePortFrom } from './freePort';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/takhti';
const LOOPBACK = '127.0.0.1';

const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
// Anybody who reaches this server can sign in as anybody, so it leaves loopback only when asked.
const { host } = parseArgs({ options: { host: { type: 'string', default: LOOPBACK } } }).values;

await ensureDatabase(databaseUrl).catch((error: NodeJS.ErrnoException) => {
  const where = process.env.DATABASE_URL ? 'DATABASE_URL' : DEFAULT_DATABASE_URL;
  console.error(
    `Cannot use PostgreSQL at ${where} (${error.message || error.code}). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/takhti.`,
  );
  process.exit(1);
});

// On a server of its own, with no worker, so that no job sees the clock while it steps through the past.
const seeding = await startDevServer({ databaseUrl });
if ((await seeding.context.db.$count(users)) === 0) {
  console.log('Adding the demo institute…');
  await addDemoInstitute(seeding);
}
await seeding.close();

const appPort = await freePortFrom(8081, host);
const server = await startDevServer({
  databaseUrl,
  host,
  port: await freePortFrom(3000, host),
  allowedOrigins: [host, 'localhost'].map((name) => `http://${name}:${appPort}`),
  worker: true,
});

const local = host === LOOPBACK;
console.log(`
  Takhti        http://${local ? 'localhost' : host}:${appPort}/app/   (the first load builds the app, and takes a minute)
  Caught mail   ${server.url}/dev/mail
  API           ${server.url}

  Choose "Sign in as the owner" for the demo institute. Ctrl+C stops everything.
`);

const noDisplay = process.platform === 'linux' && !process.env.DISPLAY && !process.env.WAYLAND_DISPLAY;
const expo = spawnExpo(
  'dev',
  ['start', '--web', '--port', String(appPort), local ? '--localhost' : '--lan'],
  {
    stdio: 'inherit',
    env: {
      EXPO_PUBLIC_DEV_API_URL: server.url,
      ...(!local && { REACT_NATIVE_PACKAGER_HOSTNAME: host }),
      ...(noDisplay && { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' }),
    },
  },
);
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

const [exitCode] = await once(expo, 'exit');
await server.close();
process.exitCode = exitCode ?? 0;
