import { findExportedTaxon } from "../../content/nameSighting";
import { hasDayRecords } from "../../domain/Book/hasDayRecords";
import { buildJourneyStatistics } from "../../domain/Journey/buildJourneyStatistics";
import { listVisitedSites } from "../../domain/Report/listReportRows";
import { formatDate, formatDateRange } from "../../domain/Time/formatTime";
import { splitIntoChunks } from "../../utils/collections";
import { formatNumber, joinParts } from "../../utils/formatText";
import { html, type Html, type HtmlContent } from "../../utils/html";
import { renderDocument, renderFigures, renderMap } from "../Pdf/renderDocument";
import type { BookContent } from "./bookContent";
import { BOOK_STYLES } from "./bookStyles";
import { renderBookDay } from "./renderBookDay";
import { renderSpeciesFigure } from "./renderSpeciesFigure";

const ROUTE_MAP_SIZE = { width: 660, height: 770 };
const SPECIES_PER_ROW = 5;
/** A longer voyage name is set smaller, so that it fits the cover. */
const MAX_LARGE_TITLE_LENGTH = 32;

function renderCover({ voyage, coverUri }: BookContent): Html {
  return html`<section class="cover page">
    <img src="${coverUri}" alt="" />
    <div>
      <p class="overline">My journey</p>
      <h1 class="${voyage.name.length > MAX_LARGE_TITLE_LENGTH && "long"}">${voyage.name}</h1>
      <p>${joinParts(voyage.shipName, formatDateRange(voyage))}</p>
    </div>
  </section>`;
}

function renderOverview({ journey, units }: BookContent): Html {
  const { days } = journey;
  const trackDays = days.flatMap(({ trackDay }) => trackDay ?? []);
  const sites = listVisitedSites(days.flatMap(({ landings }) => landings));
  const figures = renderFigures(Object.values(buildJourneyStatistics(journey, units)));
  const hasMap = trackDays.length + sites.length > 0;
  return html`<section class="${hasMap && "page"}">
    <p class="overline">The voyage</p>
    <h2>At a glance</h2>
    ${figures} ${hasMap && renderMap({ ...ROUTE_MAP_SIZE, trackDays, sites, units })}
  </section>`;
}

function renderSpeciesList(book: BookContent): HtmlContent {
  const { days, tally } = book.journey;
  if (tally.species.length === 0) return false;
  const figures = tally.species.map(({ speciesId, count }) => {
    const firstDay = days.find((day) => day.tally.species.some((entry) => entry.speciesId === speciesId));
    const summary = joinParts(
      `${formatNumber(count)} seen`,
      firstDay && `first on ${formatDate(firstDay.date, "d MMM")}`,
    );
    const details = html`<p class="secondary italic">${findExportedTaxon(speciesId)?.scientificName}</p>
      <p>${summary}</p>`;
    return renderSpeciesFigure(book, speciesId, details);
  });
  const rows = splitIntoChunks(figures, SPECIES_PER_ROW).map(
    (row) => html`<div class="unbroken"><div class="species columns">${row}</div></div>`,
  );
  return html`<section class="new-page">
    <p class="overline">Wildlife</p>
    <h2>${tally.species.length} species seen</h2>
    ${rows}
  </section>`;
}

export function renderBookHtml(book: BookContent): string {
  return renderDocument(book.voyage.name, BOOK_STYLES, [
    renderCover(book),
    renderOverview(book),
    book.journey.days.filter(hasDayRecords).map((day) => renderBookDay(book, day)),
    renderSpeciesList(book),
  ]);
}
