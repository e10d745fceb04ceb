import Papa from 'papaparse';
import { findHeader } from './layout';
import { MAX_COLUMNS, MAX_ROWS, SheetError, checkFileSize, checkGridSize, tidy, type Sheet } from './sheet';

/** Commas come last, because they also stand in names and decimals. */
const SEPARATORS = ['\t', ';', '|', ','] as const;
const ROWS_SAMPLED = 40;

/** Title rows and decimal commas mislead a count of separators, so the one that reveals a header wins. */
function separatorOf(text: string): string {
  const trials = SEPARATORS.map((delimiter) => {
    const rows = Papa.parse<string[]>(text, { delimiter, preview: ROWS_SAMPLED }).data;
    const { known } = findHeader(rows.map((cells) => cells.slice(0, MAX_COLUMNS)));
    return { delimiter, score: known * ROWS_SAMPLED + rows.filter((cells) => cells.length > 1).length };
  });
  return trials.reduce((best, trial) => (trial.score > best.score ? trial : best)).delimiter;
}

/** Reads CSV, TSV, or cells pasted from a spreadsheet. */
export function sheetFromText(raw: string): Sheet {
  checkFileSize(raw.length);
  const text = raw.replace(/\r\n?/g, '\n').trimEnd();
  const delimiter = separatorOf(text);
  // A quote opens a cell only right after the separator, and people type a space there.
  const { data, errors } = Papa.parse<string[]>(
    text.replace(new RegExp(`([${delimiter}]) "(?=[^"\\n${delimiter}])`, 'g'), '$1"'),
    {
      delimiter,
      newline: '\n',
      preview: MAX_ROWS + 1,
    },
  );
  checkGridSize(data.length, Math.max(0, ...data.map((cells) => cells.length)));
  const [error] = errors;
  if (error) throw new SheetError(`Row ${(error.row ?? 0) + 1} has a quotation mark that does not close its cell.`);
  return { name: '', rows: data.map((cells) => cells.map(tidy)) };
}

export function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new SheetError('This file is neither UTF-8 text nor an .xlsx workbook. Save it as "CSV UTF-8" or as .xlsx.');
  }
}

const ZIP_SIGNATURE = [0x50, 0x4b, 3, 4];
export const isWorkbook = (bytes: Uint8Array): boolean => ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);

/** The sheets of an .xlsx workbook, or the one sheet of a text file. */
export async function openSheets(bytes: Uint8Array): Promise<Sheet[]> {
  checkFileSize(bytes.length);
  if (!isWorkbook(bytes)) return [sheetFromText(textOf(bytes))];
  const { readWorkbook } = await import('./workbook');
  return readWorkbook(bytes);
}
