import { EMPTY_SECTION_TEXT } from "../../domain/Report/describeReport";
import { html, type Html } from "../../utils/html";
import { renderTable, type TableColumn } from "../Pdf/renderTable";

interface SectionHeading {
  title: string;
  note?: string;
}

function renderHeading({ title, note }: SectionHeading): Html {
  return html`<div class="section-heading">
    <h2>${title}</h2>
    <p class="secondary">${note}</p>
  </div>`;
}

/** A section that stays on one page. Without `content` it says that nothing was recorded. */
export function renderSection(heading: SectionHeading, content?: Html): Html {
  const body = content ?? html`<p class="empty secondary">${EMPTY_SECTION_TEXT}</p>`;
  return html`<section class="unbroken">${renderHeading(heading)}${body}</section>`;
}

export function renderTableSection<Row>(
  heading: SectionHeading,
  rows: readonly Row[],
  columns: readonly TableColumn<NoInfer<Row>>[],
): Html {
  if (rows.length === 0) return renderSection({ title: heading.title });
  return html`<section>${renderTable(renderHeading(heading), rows, columns)}</section>`;
}
