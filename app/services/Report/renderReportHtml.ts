import { STANDARD_THEME } from "../../constants/theme";
import { getSiteMagnification } from "../../domain/Map/renderRouteSvg";
import { describeRoute, formatGenerationTime, listKeyFigures } from "../../domain/Report/describeReport";
import { listVisitedSites } from "../../domain/Report/listReportRows";
import { toTrackDay } from "../../domain/Report/reportRoute";
import { formatDateRange, formatUtcOffsets } from "../../domain/Time/formatTime";
import type { ReportModel } from "../../types/reportModel";
import type { Units } from "../../types/settings";
import { joinParts } from "../../utils/formatText";
import { html, type Html } from "../../utils/html";
import { renderDocument, renderFigures, renderMap } from "../Pdf/renderDocument";
import { TABLE_STYLES } from "../Pdf/renderTable";
import { renderSection } from "./renderReportSection";
import {
  renderCancellations,
  renderChecklists,
  renderLandings,
  renderSchedule,
  renderSkippedChecks,
  renderSpecies,
  renderWarnings,
} from "./reportTables";

const { colors } = STANDARD_THEME;

const FULL_MAP_SIZE = { width: 730, height: 400 };
const HALF_MAP_SIZE = { width: 360, height: 360 };
const MIN_SITE_MAGNIFICATION = 2;

const REPORT_STYLES = `
  header { padding-bottom: 14px; border-bottom: 3px solid ${colors.primary}; }
  h1 { margin: 4px 0; font-size: 28px; line-height: 1.15; letter-spacing: -0.5px; color: ${colors.dark}; }
  h2 { font-size: 15px; color: ${colors.dark}; }
  .subtitle { margin-bottom: 4px; font-size: 14px; font-weight: 600; }
  .figures { gap: 6px; margin-top: 16px; }
  .figure { padding: 10px 2px; border-radius: 10px; text-align: center; color: ${colors.textSecondary}; background: ${colors.page}; }
  .figure strong { display: block; font-size: 19px; color: ${colors.primaryText}; }
  section { margin-top: 22px; }
  .section-heading { padding-bottom: 7px; }
  .empty { padding: 7px 0; border-top: 1px solid ${colors.border}; }
`;

function renderTitleBlock(report: ReportModel): Html {
  const { voyage } = report;
  const timeNote = `All times are ship time (${formatUtcOffsets(voyage.utcOffsets)})`;
  return html`<header>
    <p class="overline">Trip report</p>
    <h1>${voyage.name}</h1>
    <p class="subtitle">${joinParts(voyage.shipName, formatDateRange(voyage))}</p>
    <p class="secondary">${joinParts(`${formatGenerationTime(report)} with Iceblink`, timeNote)}</p>
  </header>`;
}

/** Landing sites crowd together on a map of the whole crossing, so they can get a second, closer map. */
function renderRouteMaps({ route, landings }: ReportModel, units: Units): Html | undefined {
  const trackDays = route.map(toTrackDay);
  const sites = listVisitedSites(landings);
  const content = { trackDays, sites, units };
  if (trackDays.length === 0 && sites.length === 0) return undefined;
  if (getSiteMagnification(HALF_MAP_SIZE, trackDays, sites) < MIN_SITE_MAGNIFICATION)
    return renderMap({ ...content, ...FULL_MAP_SIZE });
  return html`<div class="columns">
    <div>${renderMap({ ...content, ...HALF_MAP_SIZE })}</div>
    <div>${renderMap({ ...content, ...HALF_MAP_SIZE, focus: sites })}</div>
  </div>`;
}

export function renderReportHtml(report: ReportModel, units: Units): string {
  return renderDocument(`Trip report: ${report.voyage.name}`, TABLE_STYLES + REPORT_STYLES, [
    renderTitleBlock(report),
    renderFigures(listKeyFigures(report, units)),
    report.warnings.length > 0 && renderWarnings(report),
    renderSection({ title: "Route", note: describeRoute(report, units) }, renderRouteMaps(report, units)),
    renderLandings(report),
    renderCancellations(report),
    renderChecklists(report),
    renderSkippedChecks(report),
    renderSpecies(report),
    renderSchedule(report),
  ]);
}
