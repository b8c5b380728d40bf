import { cp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { bundle } from './bundle';

const here = (path: string) => join(import.meta.dirname, path);

const { out, web } = parseArgs({
  options: {
    out: { type: 'string', default: here('../dist') },
    web: { type: 'string', default: here('../app/dist') },
  },
}).values;

for (const part of ['server', 'migrations', 'web'])
  await rm(join(out, part), { recursive: true, force: true });

await bundle([here('src/main.ts'), here('src/skipReceipts.ts')], join(out, 'server'));
await cp(here('migrations'), join(out, 'migrations'), { recursive: true });
await cp(web, join(out, 'web'), { recursive: true });
await writeFile(join(out, 'server/package.json'), JSON.stringify({ type: 'module' }));
