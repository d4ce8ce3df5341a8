import Papa from "papaparse";

/** Pass coordinates as numbers: a string with a leading minus is escaped as a formula. */
type CsvCell = string | number | undefined;
export type CsvColumns<Item> = Record<string, (item: Item) => CsvCell>;

/** Excel reads a file as UTF-8 only if it starts with this. */
export const BYTE_ORDER_MARK = "\ufeff";

// papaparse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Returns one line with its terminator. Text that a spreadsheet would run gets a leading apostrophe. */
export function formatCsvRow(cells: CsvCell[]): string {
  return `${Papa.unparse([cells], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Returns a header row of the keys of `columns`, and one row per item. */
export function formatCsv<Item>(items: readonly Item[], columns: CsvColumns<Item>): string {
  const cellGetters = Object.values(columns);
  const rows = items.map((item) => cellGetters.map((getCell) => getCell(item)));
  return [Object.keys(columns), ...rows].map(formatCsvRow).join("");
}
