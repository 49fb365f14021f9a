// Makes a web export work offline. Usage: node offline/add-to-export.mjs FOLDER
import { hash } from 'node:crypto';
import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

const folder = resolve(process.argv[2] ?? 'dist');
const WORKER = 'service-worker.js';
const REGISTRATION = '<script src="/register.js" async></script>';

const page = join(folder, 'index.html');
writeFileSync(page, readFileSync(page, 'utf8').replace(REGISTRATION, '').replace('</head>', `${REGISTRATION}</head>`));
copyFileSync(join(import.meta.dirname, 'register.js'), join(folder, 'register.js'));

/** The path as a browser spells it in a request. */
const addressOf = (file) => pathToFileURL(file).pathname.slice(pathToFileURL(folder).pathname.length);

const revisions = readdirSync(folder, { recursive: true, withFileTypes: true })
  .filter((entry) => entry.isFile() && entry.name !== WORKER && !entry.name.endsWith('.map'))
  .map((entry) => join(entry.parentPath, entry.name))
  .sort()
  .map((file) => [addressOf(file), hash('sha256', readFileSync(file)).slice(0, 16)]);
const worker = readFileSync(join(import.meta.dirname, WORKER), 'utf8');
writeFileSync(join(folder, WORKER), `const REVISIONS = ${JSON.stringify(Object.fromEntries(revisions))};\n${worker}`);
