import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { counted } from '../rules/words';
import { MAX_COLUMNS, MAX_ROWS, MAX_UNPACKED_MB, SheetError, checkGridSize, exceeds, tidy, type Sheet } from './sheet';

/** Sizes are added up before anything is unpacked, and no part is unpacked past the size that it declares. */
function unpack(bytes: Uint8Array): Unzipped {
  let total = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      total += Math.max(size, originalSize);
      if (exceeds(total, MAX_UNPACKED_MB))
        throw new SheetError(`This workbook unpacks to more than ${MAX_UNPACKED_MB} MB. Save only this match's sheet.`);
      return true;
    },
  });
}

const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>]*(?<!\/)>/g;
const columnNumber = (letters: string) => [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

const MAX_CELLS = 2 * MAX_ROWS * MAX_COLUMNS;

/** The reader fills each sheet's whole rectangle, so a few far-off cells in a tiny file would take gigabytes. */
function checkExtent(parts: Unzipped): void {
  let cells = 0;
  for (const part of Object.values(parts)) {
    let [rows, columns] = [0, 0];
    for (const [, letters = '', row] of strFromU8(part).matchAll(FILLED_CELL)) {
      rows = Math.max(rows, Number(row));
      columns = Math.max(columns, columnNumber(letters));
      checkGridSize(rows, columns);
    }
    cells += rows * columns;
    if (cells > MAX_CELLS)
      throw new SheetError(
        `This workbook spans more than ${counted(MAX_CELLS, 'cell')}. Save only this match's sheet.`,
      );
  }
}

function cellText(value: unknown): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  // Spreadsheets show 15 digits, and keep the noise of their sums beyond them.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return typeof value === 'string' || typeof value === 'boolean' ? tidy(String(value)) : '';
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = unpack(bytes);
    checkExtent(parts);
    // Given compressed parts, the reader would start workers, which the staff site's security policy forbids.
    const sheets = await readXlsxFile(zipSync(parts, { level: 0 }).buffer);
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((cells) => cells.map(cellText)) }));
  } catch (cause) {
    if (cause instanceof SheetError) throw cause;
    throw new SheetError('This file is damaged, or is not an .xlsx workbook. Save it again as .xlsx or CSV.', {
      cause,
    });
  }
}
