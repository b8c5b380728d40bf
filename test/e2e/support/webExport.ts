import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expoExport, REPOSITORY } from '../../../dev/server/expoCli';

export const WEB_FOLDER = join(REPOSITORY, 'dev/dist');

const STAMP = join(WEB_FOLDER, 'sources.sha256');
const SOURCES = [
  'app/src',
  'app/assets',
  'domain/src',
  'dev/client',
  'dev/app.json',
  'dev/controls.ts',
  'dev/index.ts',
  'dev/testLogins.ts',
  'package-lock.json',
];

const filesUnder = (path: string): string[] =>
  statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesUnder(join(path, name))) : [path];

function hashSources() {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((source) => filesUnder(join(REPOSITORY, source)))) {
    if (!/\.test\.tsx?$/.test(file)) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Exports the dev entry for the web, unless the last export was made from the same sources. */
export default async function exportWebApp() {
  const sources = hashSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;
  console.log('Exporting the web app…');
  await expoExport('dev', WEB_FOLDER, ['--platform', 'web', '--no-minify']);
  writeFileSync(STAMP, sources);
}
