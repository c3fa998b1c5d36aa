import { zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { readTable } from './readTable.js';

it('refuses a workbook that unpacks to over 50 MiB', async () => {
  const archive = zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(51 * 1024 * 1024) }, { level: 1 });
  await expect(readTable(Buffer.from(archive))).rejects.toMatchObject({ code: 'import_limit_exceeded' });
});
