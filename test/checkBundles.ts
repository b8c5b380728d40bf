// Exports the production bundles and fails if any holds a file from dev/, test/ or bench/.
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expoExport, type ExpoProject } from '../dev/server/expoCli';

const NOT_FOR_RELEASE = /^\/(dev|test|bench)\//;

/** The files in a bundle by its source maps, as paths from the repository's root. */
async function bundledFiles(project: ExpoProject, platform: string): Promise<string[]> {
  const folder = mkdtempSync(join(tmpdir(), 'takhti-bundle-'));
  try {
    await expoExport(project, folder, [
      '--platform',
      platform,
      '--source-maps',
      '--no-bytecode',
      '--no-minify',
    ]);
    return readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.js.map'))
      .flatMap((file) => JSON.parse(readFileSync(join(folder, file), 'utf8')).sources);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

async function strayFiles(project: ExpoProject, platform: string): Promise<string[]> {
  const files = await bundledFiles(project, platform);
  if (!files.includes('/app/src/App.tsx'))
    throw new Error(`The ${platform} source map does not list the app`);
  const strays = files.filter((file) => NOT_FOR_RELEASE.test(file));
  console.log(`${project}/ for ${platform}: ${files.length} files, ${strays.length} not for release`);
  return strays;
}

for (const platform of ['android', 'ios', 'web']) {
  const strays = await strayFiles('app', platform);
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
}

// The dev entry is full of stand-ins. A check that finds none there would find none anywhere.
if ((await strayFiles('dev', 'web')).length === 0)
  throw new Error("The check missed the dev entry's stand-ins");
