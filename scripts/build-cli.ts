import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

const OUT = 'apps/cli/dist';

await rm(OUT, { recursive: true, force: true });
await build({
  entryPoints: { main: 'apps/cli/src/main.ts' },
  outdir: OUT,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node24',
  // These find their own models and binaries on disk, so an installed copy needs them as packages.
  external: Object.keys(manifest.dependencies),
  banner: {
    js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
  },
  logLevel: 'warning',
});
