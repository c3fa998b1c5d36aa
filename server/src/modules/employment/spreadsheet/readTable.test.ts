import { zipSync } from 'fflate';
import { expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readTable } from './readTable.js';

const CSV = 'Name,Start date\n"Müller, Zoë",2025-03-04\n';
const EXPECTED_TABLE = { headers: ['Name', 'Start date'], rows: [{ cells: ['Müller, Zoë', '2025-03-04'] }] };

it.each([
  ['a byte-order mark', `\ufeff${CSV}`, 'utf8'],
  ['Windows-1252', CSV, 'latin1'],
  ['UTF-16 with tabs', '\ufeffName\tStart date\r\nMüller, Zoë\t2025-03-04', 'utf16le'],
  ['semicolons under a title row', 'Staff, by name, 2025\n\nName;Start date\nMüller, Zoë;2025-03-04', 'utf8'],
  ['blank rows and padded cells', ' Name ; Start date\n;\n\n  Müller, Zoë ;\u00a02025-03-04 \n ; ', 'utf8'],
  ['a repeated header row', `${CSV}Name,Start date\n`, 'utf8'],
])('reads %s', async (_description, text, encoding) => {
  expect(await readTable(Buffer.from(text, encoding))).toMatchObject(EXPECTED_TABLE);
});

it('reads the XLSX sheet that has recognized headers', async () => {
  const dateCell = { value: new Date('2025-03-04'), format: 'mm/dd/yyyy' };
  const sheets = [
    { sheet: 'Cover', data: [['Harbor Hotel']] },
    { sheet: 'Staff', data: [['Staff list'], ['Name', 'Start date'], ['Müller, Zoë', dateCell]] },
  ];
  expect(await readTable(await writeXlsxFile(sheets).toBuffer())).toMatchObject(EXPECTED_TABLE);
});

it('reads an XLSX duration as hours and minutes', async () => {
  const durationCell = { value: 37.5 / 24, type: Number, format: '[h]:mm:ss' };
  const bytes = await writeXlsxFile([
    ['Name', 'Hours'],
    ['Ben Novak', durationCell],
  ]).toBuffer();
  expect((await readTable(bytes)).rows[0].cells).toEqual(['Ben Novak', '37:30']);
});

it('counts skipped rows in rowNumber', async () => {
  const { rows } = await readTable(Buffer.from('Staff list\n\nName,Team\n\nBen Novak,Bar'));
  expect(rows[0].rowNumber).toBe(5);
});

it.each([
  ['an empty file', '', 'import_file_empty'],
  ['a header row alone', 'Name,Team\n', 'import_file_empty'],
  ['binary data', '\x89PNG\0\0', 'import_file_unreadable'],
  ['a truncated XLSX file', 'PK\x03\x04truncated', 'import_file_unreadable'],
  ['an unclosed quotation mark', 'Name\n"Ben Novak\nMaya Chen', 'import_quote_unclosed'],
  ['10,001 rows', `Name\n${'Ben Novak\n'.repeat(10_001)}`, 'import_limit_exceeded'],
])('rejects %s', async (_description, text, code) => {
  await expect(readTable(Buffer.from(text))).rejects.toMatchObject({ code });
});

it('refuses a workbook that unpacks to over 50 MiB', async () => {
  const archive = zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(51 * 1024 * 1024) }, { level: 1 });
  await expect(readTable(Buffer.from(archive))).rejects.toMatchObject({ code: 'import_limit_exceeded' });
});
