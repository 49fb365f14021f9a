// A phone reads in a web view, which jest lacks. The same reader runs here, in a process of its own.
import { createNodeReader } from '@bookkeeping/reader/node/reader';
import { RECEIPTS } from '../../../test-support/receipts.ts';

const reader = createNodeReader();
const readings = {};
for (const name of ['first', 'second']) {
  const { buffer } = await RECEIPTS[name]();
  readings[name] = { jpeg: buffer.toString('base64'), reading: await reader.read({ name, bytes: buffer }) };
}
await reader.close();
console.log(JSON.stringify(readings));
