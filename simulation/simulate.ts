import { parseArgs } from 'node:util';
import { runSeed } from './mixed.ts';

const { values } = parseArgs({
  options: { 'first-seed': { type: 'string', default: '1' }, seeds: { type: 'string', default: '300' } },
});
const first = Number(values['first-seed']);
const seeds = Number(values.seeds);
let failed = 0;

for (let done = 1; done <= seeds; done++) {
  await runSeed(first + done - 1).catch((error: unknown) => {
    failed += 1;
    console.error(error);
  });
  if (done % 500 === 0 && done < seeds) console.log(`${done} of ${seeds} seeds`);
}
console.log(`${seeds - failed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
