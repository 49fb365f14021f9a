// Generates both phone projects, checks what they ask of the user, and removes them again.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

const PROJECTS = ['ios', 'android'];
const existed = PROJECTS.filter((folder) => existsSync(folder));
// Prebuild adds scripts of its own to this file.
const manifest = readFileSync('package.json');

try {
  execFileSync(process.execPath, ['scripts/expo.mjs', 'prebuild', '--no-install'], { stdio: 'inherit' });
  const plist = readFileSync(globSync('ios/*/Info.plist')[0], 'utf8');
  assert.match(plist, /NSCameraUsageDescription/);
  assert.match(plist, /NSPhotoLibraryUsageDescription/);
  const android = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
  assert.match(android, /android:allowBackup="false"/);
  assert.match(android, /SYSTEM_ALERT_WINDOW" tools:node="remove"/);
} finally {
  writeFileSync('package.json', manifest);
  for (const folder of PROJECTS) if (!existed.includes(folder)) rmSync(folder, { recursive: true, force: true });
}
