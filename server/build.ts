import { build } from 'esbuild';
import { cp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

const here = (path: string) => join(import.meta.dirname, path);

const { out, web } = parseArgs({
  options: {
    out: { type: 'string', default: here('../dist') },
    web: { type: 'string', default: here('../app/dist') },
  },
}).values;

for (const part of ['server', 'migrations', 'web'])
  await rm(join(out, part), { recursive: true, force: true });

// Libraries go into the bundle too, so the folder runs anywhere with Node alone.
await build({
  entryPoints: [here('src/main.ts'), here('src/skipReceipts.ts')],
  outdir: join(out, 'server'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // Optional parts of pg and of graphile-worker's config loader, which are never loaded.
  external: ['pg-native', 'typescript'],
  banner: {
    js: `import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);`,
  },
  logLevel: 'warning',
});
await cp(here('migrations'), join(out, 'migrations'), { recursive: true });
await cp(web, join(out, 'web'), { recursive: true });
await writeFile(join(out, 'server/package.json'), JSON.stringify({ type: 'module' }));
