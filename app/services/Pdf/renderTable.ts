import { STANDARD_THEME } from "../../constants/theme";
import { sumValues } from "../../utils/collections";
import { html, renderLines, type Html } from "../../utils/html";

export interface TableColumn<Row> {
  heading: string;
  widthPercent: number;
  cellClass?: "number" | "strong" | "italic";
  getText(row: Row): string;
  isHighlighted?(row: Row): boolean;
}

const { colors, tones } = STANDARD_THEME;

const CHARACTERS_PER_PAGE_WIDTH = 100;
const ROW_PADDING_LINES = 0.7;
/** About a third of a page, which bounds the space that a block leaves empty when it moves to the next page. */
const MAX_BLOCK_LINES = 20;

/**
 * WebKit, which prints on iOS, neither repeats a table's header on a new page nor keeps a row whole. A table
 * is therefore a series of unbroken blocks with a header each. Chromium does both, so there the blocks rejoin.
 */
export const TABLE_STYLES = `
  .table, table { width: 100%; table-layout: fixed; border-spacing: 0; }
  .table-block, thead, tr { break-inside: avoid; }
  @supports not (-webkit-touch-callout: none) {
    .table { display: table; }
    .table-block, table { display: contents; }
    .table-block + .table-block thead { display: none; }
    /* Reserves room for the header and the first row below the caption. */
    caption { padding-bottom: 90px; margin-bottom: -90px; }
  }
  caption { text-align: left; break-inside: avoid; }
  th, td { padding: 5px 6px; text-align: left; vertical-align: top; }
  th { font-size: 9.5px; vertical-align: bottom; color: ${colors.textSecondary}; background: ${colors.control}; }
  td { border-bottom: 1px solid ${colors.border}; }
  .number { text-align: right; font-variant-numeric: tabular-nums; }
  th.italic { font-style: normal; }
  td.strong { font-weight: 600; }
  td.highlighted { font-weight: 600; color: ${tones.warning.text}; background: ${tones.warning.background}; }
`;

function estimateLineCount<Row>(row: Row, columns: readonly TableColumn<Row>[]): number {
  const cellLineCounts = columns.map(({ widthPercent, getText }) => {
    const lineLength = (CHARACTERS_PER_PAGE_WIDTH * widthPercent) / 100;
    return sumValues(getText(row).split("\n"), (line) => Math.max(1, Math.ceil(line.length / lineLength)));
  });
  return Math.max(...cellLineCounts) + ROW_PADDING_LINES;
}

function splitIntoBlocks<Row>(rows: readonly Row[], columns: readonly TableColumn<Row>[]): Row[][] {
  const blocks: Row[][] = [];
  let freeLineCount = 0;
  for (const row of rows) {
    const lineCount = estimateLineCount(row, columns);
    if (lineCount > freeLineCount) {
      blocks.push([]);
      freeLineCount = MAX_BLOCK_LINES;
    }
    blocks.at(-1)?.push(row);
    freeLineCount -= lineCount;
  }
  return blocks;
}

function renderRow<Row>(row: Row, columns: readonly TableColumn<Row>[]): Html {
  const cells = columns.map(({ cellClass, getText, isHighlighted }) => {
    const classNames = [cellClass, isHighlighted?.(row) && "highlighted"].filter(Boolean).join(" ");
    return html`<td class="${classNames}">${renderLines(getText(row))}</td>`;
  });
  return html`<tr>
    ${cells}
  </tr>`;
}

/** `caption` is part of the first block, so it never ends a page. */
export function renderTable<Row>(
  caption: Html,
  rows: readonly Row[],
  columns: readonly TableColumn<Row>[],
): Html {
  const headings = columns.map(
    ({ heading, widthPercent, cellClass }) =>
      html`<th class="${cellClass}" style="width: ${widthPercent}%">${heading}</th>`,
  );
  const blocks = splitIntoBlocks(rows, columns).map(
    (blockRows, index) =>
      html`<div class="table-block">
        <table>
          ${
            index === 0 &&
            html`<caption>
              ${caption}
            </caption>`
          }
          <thead>
            <tr>
              ${headings}
            </tr>
          </thead>
          <tbody>
            ${blockRows.map((row) => renderRow(row, columns))}
          </tbody>
        </table>
      </div>`,
  );
  return html`<div class="table">${blocks}</div>`;
}
