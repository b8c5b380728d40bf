import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';

export const run = promisify(execFile);

export const WEB_PAGE = '<!doctype html><title>Takhti</title>';
export const WEB_BUNDLE = `index-${'0'.repeat(32)}.js`;

/** The production build in a folder outside the checkout, around a two-file web app. */
export async function buildProduction() {
  const folder = await mkdtemp(join(tmpdir(), 'takhti-'));
  const [out, web] = [join(folder, 'dist'), join(folder, 'export')];
  await mkdir(web);
  await writeFile(join(web, 'index.html'), WEB_PAGE);
  await writeFile(join(web, WEB_BUNDLE), 'void 0;'.repeat(1000));
  const script = join(import.meta.dirname, '../../server/build.ts');
  await run(process.execPath, ['--import', 'tsx', script, '--out', out, '--web', web]);

  return {
    remove: () => rm(folder, { recursive: true }),

    runToEnd: (env: Record<string, string>, ...command: string[]) =>
      run(process.execPath, command, { cwd: out, env }),

    /** A server process, which is killed when the test ends. */
    async start(databaseUrl: string, port = '0') {
      const env = {
        DATABASE_URL: databaseUrl,
        GOOGLE_CLIENT_IDS: 'test.apps.googleusercontent.com',
        PORT: port,
      };
      const child = spawn(process.execPath, ['server/main.js'], {
        cwd: out,
        env,
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const exited = once(child, 'close').then(([code, signal]) => code ?? signal);
      const stop = (signal: NodeJS.Signals) => (child.kill(signal), exited);
      onTestFinished(async () => void (await stop('SIGKILL')));

      const lines = createInterface(child.stdout);
      const logs = (message: string) =>
        new Promise<{ url: string }>((resolve, reject) => {
          lines.on('line', (line) => line.includes(message) && resolve(JSON.parse(line)));
          exited.then((code) =>
            reject(new Error(`The server ended with ${code} before it logged "${message}"`)),
          );
        });
      return { url: (await logs('Listening')).url, logs, stop };
    },
  };
}
