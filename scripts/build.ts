import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, statSync, writeFileSync } from 'node:fs';

const INPUTS = [
  'package-lock.json',
  'scripts/*',
  '{apps,packages}/*/src/**',
  'apps/app/{*.*,assets/**,offline/*,public/*.*}',
];
const STAMP = 'apps/cli/dist/built-from';

function inputsHash(): string {
  const hash = createHash('sha256');
  for (const path of globSync(INPUTS, { exclude: ['**/*.tsbuildinfo'] }).sort()) {
    if (statSync(path).isFile()) hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
}

const inputs = inputsHash();
if (!existsSync('apps/app/dist/index.html') || !existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== inputs) {
  console.log('Building the app. The first time takes a minute or two…');
  execSync('npm run -s export:web -w apps/app', { stdio: 'inherit' });
  execSync('npm run -s build:cli', { stdio: 'inherit' });
  writeFileSync(STAMP, inputs);
}
