import { STANDARD_THEME } from "../../constants/theme";
import type { DayPlan } from "../../domain/Plan/planFrames";
import { renderQrSvg } from "../../domain/Plan/renderQrSvg";
import { isLiveRecord } from "../../domain/Records/syncFields";
import { formatCancellation, formatEndTime } from "../../domain/Schedule/scheduleText";
import { formatDayHeading, formatShipDate } from "../../domain/Time/formatTime";
import { toShipTime } from "../../domain/Time/shipTime";
import type { ScheduleItem } from "../../types/schedule";
import { joinParts } from "../../utils/formatText";
import { html, renderLines, type Html } from "../../utils/html";
import { renderDocument } from "../Pdf/renderDocument";

const { colors } = STANDARD_THEME;

// The codes are far apart, because on Android expo-camera reports one code per video frame.
const STYLES = `
  h1 { font-size: 28px; }
  h2 { font-size: 16px; }
  table { width: 100%; margin: 12px 0 16px; border-collapse: collapse; border-top: 2px solid ${colors.primary}; }
  td { padding: 3px 0; border-bottom: 1px solid ${colors.border}; vertical-align: baseline; }
  td strong { margin-right: 8px; font-size: 14px; }
  .time { width: 64px; font-size: 15px; font-weight: 700; color: ${colors.primaryText}; }
  .cancelled strong { text-decoration: line-through; }
  .codes { display: flex; flex-wrap: wrap; column-gap: 12%; margin-top: 6px; text-align: center; }
  .codes figure { width: 25%; }
  .codes svg { border-radius: 0; }
`;

function renderItem(item: ScheduleItem): Html {
  return html`<tr class="unbroken ${item.status}">
    <td class="time">${item.time}</td>
    <td>
      <strong>${item.title}</strong> ${formatCancellation(item) || formatEndTime(item)}
      ${item.notes && html`<p class="secondary">${renderLines(item.notes)}</p>`}
    </td>
  </tr>`;
}

function renderCode(code: string, index: number, codes: readonly string[]): Html {
  const svg: Html = { markup: renderQrSvg(code) };
  return html`<figure class="unbroken">
    ${svg}
    <figcaption>${index + 1} of ${codes.length}</figcaption>
  </figure>`;
}

/** The notice-board page: the day's programme above its `codes`. */
export function renderPlanHtml({ date, payload }: DayPlan, codes: readonly string[]): string {
  const { voyage, records, exportedAt } = payload;
  const heading = formatDayHeading(voyage, date);
  const issueDate = formatShipDate(voyage.utcOffsets, exportedAt);
  const body = html`
    <p class="overline">${joinParts(voyage.name, voyage.shipName)}</p>
    <h1>${heading}</h1>
    <p class="secondary">
      Issued ${toShipTime(voyage.utcOffsets, exportedAt)}, ${issueDate}. All times are ship time.
    </p>
    <table>
      ${records.schedule.filter(isLiveRecord<ScheduleItem>).map(renderItem)}
    </table>
    <section class="unbroken">
      <h2>Take this plan with you</h2>
      <p class="secondary">
        In Iceblink, tap “Scan the day's plan” and point your phone at each code, in any order.
      </p>
      <div class="codes">${codes.map(renderCode)}</div>
    </section>
  `;
  return renderDocument(heading, STYLES, body);
}
