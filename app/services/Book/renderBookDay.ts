import { getSightingName } from "../../content/speciesCatalog";
import { listDayPhotos } from "../../domain/Book/selectBookPhotos";
import { formatDistance } from "../../domain/Geo/formatGeo";
import type { JourneyDay } from "../../domain/Journey/buildJourney";
import { formatDayTitle } from "../../domain/Journey/formatDayTitle";
import { listVisitedSites } from "../../domain/Report/listReportRows";
import { formatDayHeading } from "../../domain/Time/formatTime";
import { toShipTime } from "../../domain/Time/shipTime";
import { splitIntoChunks } from "../../utils/collections";
import { formatCount, formatNumber, joinParts } from "../../utils/formatText";
import { html, renderLines, type Html, type HtmlContent } from "../../utils/html";
import { renderMap } from "../Pdf/renderDocument";
import type { BookContent } from "./bookContent";
import { renderSpeciesFigure } from "./renderSpeciesFigure";

const DAY_MAP_SIZE = { width: 380, height: 230 };
const ILLUSTRATED_SPECIES_COUNT = 4;
const PHOTOS_PER_ROW = 2;

function renderDayHeader(book: BookContent, day: JourneyDay): Html {
  const { units } = book;
  const trackDays = day.trackDay ? [day.trackDay] : [];
  const sites = listVisitedSites(day.landings);
  const hasMap = trackDays.length + sites.length > 0;
  const summary = joinParts(
    day.distanceM > 0 && `${formatDistance(day.distanceM, units)} sailed`,
    day.landings.length > 0 && formatCount(day.landings.length, "landing"),
    day.sightings.length > 0 && formatCount(day.sightings.length, "sighting"),
  );
  const speciesFigures = day.tally.species
    .slice(0, ILLUSTRATED_SPECIES_COUNT)
    .map(({ speciesId, count }) => renderSpeciesFigure(book, speciesId, html`×&nbsp;${formatNumber(count)}`));

  return html`<header class="unbroken">
    <div class="columns">
      <div>
        <p class="overline">${formatDayHeading(book.voyage, day.date)}</p>
        <h3>${formatDayTitle(day, book.sites)}</h3>
        <p class="secondary">${summary}</p>
        <div class="tally columns">${speciesFigures}</div>
      </div>
      <div>${hasMap && renderMap({ ...DAY_MAP_SIZE, trackDays, sites, units })}</div>
    </div>
  </header>`;
}

/** Lists what the header has no picture for. */
function renderOtherSightings({ tally, sightings }: JourneyDay): HtmlContent {
  const unidentifiedSightings = sightings.filter(({ speciesId }) => speciesId === undefined);
  const entries = [...tally.species.slice(ILLUSTRATED_SPECIES_COUNT), ...unidentifiedSightings].map(
    (entry) => `${getSightingName(entry)}\u00a0×\u00a0${formatNumber(entry.count)}`,
  );
  return (
    entries.length > 0 &&
    html`<p class="day-note secondary"><strong>Also seen:</strong> ${entries.join(", ")}</p>`
  );
}

/** The notes that no photo's caption prints, earliest first. */
function renderSightingNotes(
  { voyage }: BookContent,
  day: JourneyDay,
  photos: BookContent["photos"],
): Html[] {
  const captionedIds = new Set(photos.map(({ sighting }) => sighting.id));
  return [...day.sightings].reverse().flatMap((sighting) => {
    if (!sighting.note || captionedIds.has(sighting.id)) return [];
    const label = joinParts(getSightingName(sighting), toShipTime(voyage.utcOffsets, sighting.observedAt));
    return html`<p class="day-note unbroken">
      <strong>${label}</strong><br />${renderLines(sighting.note)}
    </p>`;
  });
}

function renderPhotoRows({ voyage }: BookContent, photos: BookContent["photos"]): Html[] {
  const figures = photos.map(({ uri, sighting }, index) => {
    const isFirstOfSighting = photos[index - 1]?.sighting !== sighting;
    const time = toShipTime(voyage.utcOffsets, sighting.observedAt);
    return html`<figure>
      <img src="${uri}" alt="" />
      <figcaption>
        <strong>${getSightingName(sighting)}</strong> · ${time}
        <p class="secondary">${isFirstOfSighting && renderLines(sighting.note ?? "")}</p>
      </figcaption>
    </figure>`;
  });
  return splitIntoChunks(figures, PHOTOS_PER_ROW).map(
    (row) =>
      html`<div class="unbroken">
        <div class="photos columns">${row}</div>
      </div>`,
  );
}

/** The heading, the text and the first photos stay on one page. */
export function renderBookDay(book: BookContent, day: JourneyDay): Html {
  const photos = book.photos.filter(({ date }) => date === day.date);
  const omittedCount = listDayPhotos(day).length - photos.length;
  const omissionNote = `${formatCount(omittedCount, "photo")} from this day not printed`;
  const [firstPhotoRow, ...otherPhotoRows] = renderPhotoRows(book, photos);
  const opening = [
    renderDayHeader(book, day),
    renderOtherSightings(day),
    day.diaryText.trim() && html`<p class="diary">${renderLines(day.diaryText)}</p>`,
    renderSightingNotes(book, day, photos),
    firstPhotoRow,
  ];
  return html`<section class="day">
    <div class="unbroken">${opening}</div>
    ${otherPhotoRows} ${omittedCount > 0 && html`<p class="day-note secondary italic">${omissionNote}</p>`}
  </section>`;
}
