/** Digits of our own making, such as "8.00" or a western longitude, which are written as they are. */
interface CsvNumber {
  number: string;
}

export type CsvCell = string | CsvNumber;

export const BYTE_ORDER_MARK = '\uFEFF';

/** Keeps a spreadsheet from running text as a formula. */
export function inertText(text: string): string {
  return /^[=+\-@\t\r]/.test(text) ? `'${text}` : text;
}

function writeCell(cell: CsvCell): string {
  if (typeof cell !== 'string') return cell.number;
  const text = inertText(cell);
  return /[",\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

export function writeCsv(rows: CsvCell[][]): string {
  return rows.map((row) => `${row.map(writeCell).join(',')}\r\n`).join('');
}
