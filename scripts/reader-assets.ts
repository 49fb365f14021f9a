import { fileURLToPath } from 'node:url';
import { buildAssets } from '@bookkeeping/reader/node/build-assets';

const target = process.argv[2];
if (target !== 'web' && target !== 'native') {
  console.error('Usage: node scripts/reader-assets.ts web|native');
  process.exit(1);
}

const built = await buildAssets(target, fileURLToPath(new URL('../apps/app/public/reader', import.meta.url)));
console.log(built ? `Built the reader's ${target} assets.` : `The reader's ${target} assets are up to date.`);
