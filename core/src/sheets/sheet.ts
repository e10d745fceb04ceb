/** A grid of tidied text. Row 1 is `rows[0]`, and empty rows keep their places. */
export interface Sheet {
  name: string;
  rows: string[][];
}

/** A file that cannot be read at all. The message names the cause. */
export class SheetError extends Error {}

const MB = 1024 * 1024;
export const MAX_FILE_MB = 2;
export const MAX_UNPACKED_MB = 20;
export const MAX_ROWS = 5000;
export const MAX_COLUMNS = 200;

export const exceeds = (bytes: number, megabytes: number): boolean => bytes > megabytes * MB;

/** Call it with a file's size before reading the file. */
export function checkFileSize(bytes: number): void {
  if (exceeds(bytes, MAX_FILE_MB))
    throw new SheetError(`A file can be at most ${MAX_FILE_MB} MB. Save only this match's rows, and try again.`);
}

export function checkGridSize(rows: number, columns: number): void {
  if (rows > MAX_ROWS || columns > MAX_COLUMNS)
    throw new SheetError(
      `A sheet can have at most ${MAX_ROWS.toLocaleString('en-US')} rows and ${MAX_COLUMNS} columns. Save only this match's rows, and try again.`,
    );
}

/** Drops what cannot be seen, and makes every run of spaces or line breaks one space. */
export const tidy = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[\0\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** Rows of bare separators and ruled lines count as empty too. */
export const isEmptyRow = (cells: readonly string[] = []): boolean => !cells.some((cell) => /[\p{L}\p{N}]/u.test(cell));

/** A column as spreadsheets name it: A, B, … Z, AA. */
export const columnLetter = (index: number): string =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
