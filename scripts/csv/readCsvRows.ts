import { readFileSync } from "node:fs";

import Papa from "papaparse";
import type { z } from "zod";

const DELIMITERS = [",", ";", "\t", "|"];

function normalizeHeading(heading: string): string {
  return heading.toLowerCase().replace(/[\s_-]/g, "");
}

function readUtf8Text(filePath: string): string {
  const bytes = readFileSync(filePath);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes).replace(/\r\n?/g, "\n");
  } catch (cause) {
    throw new Error(`${filePath} is not UTF-8 text. Save it as "CSV UTF-8".`, { cause });
  }
}

/** The header is the first row that has every one of `requiredColumns` under any delimiter. */
function parseTable(filePath: string, requiredColumns: readonly string[]) {
  const text = readUtf8Text(filePath);
  for (const delimiter of DELIMITERS) {
    const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter });
    const headerIndex = rows.findIndex((row) =>
      requiredColumns.every((column) => row.map(normalizeHeading).includes(normalizeHeading(column))),
    );
    if (headerIndex < 0) continue;
    // A broken quote absorbs the rows after it, so skipping one row would not be enough.
    if (errors[0]) throw new Error(`${filePath} row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
    return { rows, headerIndex };
  }
  throw new Error(`${filePath} has no header row with the columns ${requiredColumns.join(", ")}.`);
}

/** Returns the rows of a CSV file that satisfy `schema`, and reports the others. An empty cell is undefined. */
export function readCsvRows<Schema extends z.ZodObject<Record<string, z.ZodType>>>(
  filePath: string,
  schema: Schema,
  onInvalidRow: (rowLabel: string, reason: string) => void,
): z.output<Schema>[] {
  const columns = Object.keys(schema.shape);
  const requiredColumns = columns.filter((column) => !schema.shape[column]?.safeParse(undefined).success);
  const { rows, headerIndex } = parseTable(filePath, requiredColumns);
  const headings = (rows[headerIndex] ?? []).map(normalizeHeading);

  return rows.flatMap((row, rowIndex) => {
    const cellCount = row.findLastIndex((cell) => cell.trim() !== "") + 1;
    if (rowIndex <= headerIndex || cellCount === 0) return [];
    const rejectRow = (reason: string) => {
      onInvalidRow(`${filePath} row ${rowIndex + 1}`, reason);
      return [];
    };
    if (cellCount > headings.length) return rejectRow(`${cellCount} cells under ${headings.length} columns`);

    const cells = Object.fromEntries(
      columns.map((column) => [column, row[headings.indexOf(normalizeHeading(column))]?.trim() || undefined]),
    );
    const result = schema.safeParse(cells);
    if (result.success) return [result.data];
    const reasons = result.error.issues.map(({ path: [column], message }) =>
      typeof column === "string" ? `${column} "${cells[column] ?? ""}": ${message}` : message,
    );
    return rejectRow(reasons.join("; "));
  });
}
