import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { openSheets } from '.';

const workbook = await writeXlsxFile([
  { sheet: 'Notes', data: [['Prices as of Monday']] },
  { sheet: 'Match 1', data: [['Name', 'Sel', 'XI'], [], [' A\u00a0Rao ', 0.1 + 0.2, true]] },
]).toBuffer();

function withFirstSheet(rewrite) {
  const parts = unzipSync(workbook);
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [path]: strToU8(rewrite(strFromU8(parts[path]))) });
}

test('a workbook gives each sheet as the spreadsheet shows it, with rows in their places', async () => {
  expect(await openSheets(workbook)).toEqual([
    { name: 'Notes', rows: [['Prices as of Monday']] },
    {
      name: 'Match 1',
      rows: [
        ['Name', 'Sel', 'XI'],
        ['', '', ''],
        ['A Rao', '0.3', 'true'],
      ],
    },
  ]);
});

test.each([
  ['at most 2 MB', () => new Uint8Array(2 * 1024 * 1024 + 1)],
  ['unpacks to more than 20 MB', () => withFirstSheet((xml) => xml + ' '.repeat(21 * 1024 * 1024))],
  ['at most 5,000 rows and 200 columns', () => withFirstSheet((xml) => xml.replace('r="A1"', 'r="XFD1048576"'))],
  ['at most 5,000 rows', () => strToU8('a,b\n'.repeat(5001))],
  ['damaged', () => workbook.subarray(0, 400)],
  ['Save it as "CSV UTF-8"', () => Buffer.from('Name\nJosé Silva', 'latin1')],
  ['Row 2 has a quotation mark', () => strToU8('Name,Team\n"Rao,North\nSen,South')],
])('a file is refused with "%s"', async (message, make) => {
  await expect(openSheets(make())).rejects.toThrow(message);
});
