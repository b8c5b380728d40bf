import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY = fileURLToPath(new URL('../..', import.meta.url));

/** `app` is the production entry, `dev` the one with stand-ins. */
export type ExpoProject = 'app' | 'dev';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo without its account, version and telemetry calls, so that it needs no internet. */
export const spawnExpo = (project: ExpoProject, args: string[], { env, stdio }: SpawnOptions) =>
  spawn(process.execPath, [CLI, ...args], {
    cwd: join(REPOSITORY, project),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio,
  });

export async function expoExport(project: ExpoProject, folder: string, args: string[]): Promise<void> {
  const workers = String(Math.ceil(availableParallelism() / 2));
  const expo = spawnExpo(project, ['export', '--output-dir', folder, '--max-workers', workers, ...args], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error(`Expo could not export ${project}/`);
}
