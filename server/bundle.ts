import { build } from 'esbuild';

/** Libraries go into the bundle too, so it runs anywhere with Node alone. */
export const bundle = (entryPoints: string[], outdir: string) =>
  build({
    entryPoints,
    outdir,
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
