import { expect, it } from 'vitest';
import { safeFileName } from './file-name.ts';

it.each([
  ['0012 2026-03-04 Åhléns & Co', '0012 2026-03-04 Åhléns & Co.pdf'],
  ['../../etc/passwd', 'etc passwd.pdf'],
  ['0001 2026-03-04 Anna Berg 811218-9876', '0001 2026-03-04 Anna Berg.pdf'],
  ['Berg 198112189876 firma', 'Berg firma.pdf'],
  ['a\u202egpj.exe', 'a gpj exe.pdf'],
  ['CON', '_CON.pdf'],
  ['???', '_.pdf'],
  ['x'.repeat(500), `${'x'.repeat(80)}.pdf`],
])('%j is a safe file name', (stem, name) => {
  expect(safeFileName(stem, 'pdf')).toBe(name);
});
