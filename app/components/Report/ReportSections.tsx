import { SCHEDULE_STATUS_LABELS, SCHEDULE_TYPE_LABELS } from "../../constants/scheduleLabels";
import {
  describeChecks,
  describeDuplicates,
  describeHeadcount,
  formatActivityTimes,
  formatActivityTitle,
  formatVisitTimes,
} from "../../domain/Report/describeReport";
import { listCancellations, listSkippedChecks } from "../../domain/Report/listReportRows";
import { formatShortDate } from "../../domain/Time/formatTime";
import type { ReportActivity, ReportChecklist, ReportModel, SpeciesTotal } from "../../types/reportModel";
import { formatCount, formatNumber, joinParts } from "../../utils/formatText";
import { SpeciesThumbnail } from "../Species/SpeciesThumbnail";
import { ReportRow } from "./ReportRow";
import { ReportSectionCard } from "./ReportSectionCard";
import { RouteCard } from "./RouteCard";

interface ReportSectionsProps {
  report: ReportModel;
}

function renderChecklistRow({
  date,
  time,
  name,
  isCompleted,
  tickedCount,
  skippedCount,
  openRequiredCount,
}: ReportChecklist) {
  return (
    <ReportRow
      overline={joinParts(formatShortDate(date), time, isCompleted ? "Completed" : "Open")}
      title={name}
      detail={joinParts(
        `${tickedCount} ticked`,
        `${skippedCount} skipped`,
        openRequiredCount > 0 && `${openRequiredCount} left`,
      )}
    />
  );
}

function renderSpeciesRow({ speciesId, commonName, sightingCount, totalCount }: SpeciesTotal) {
  return (
    <ReportRow
      picture={<SpeciesThumbnail speciesId={speciesId} size={48} />}
      title={commonName}
      detail={joinParts(speciesId === undefined && "Unidentified", formatCount(sightingCount, "sighting"))}
      value={formatNumber(totalCount)}
    />
  );
}

function renderActivityRow(activity: ReportActivity, detail: string) {
  const overline = joinParts(formatShortDate(activity.date), formatActivityTimes(activity));
  return <ReportRow overline={overline} title={formatActivityTitle(activity)} detail={detail} />;
}

/** The report's sections, in the order of the PDF. */
export function ReportSections({ report }: ReportSectionsProps) {
  return (
    <>
      <RouteCard report={report} />
      <ReportSectionCard
        icon="footsteps"
        title="Landings"
        items={report.landings}
        renderRow={(landing) => (
          <ReportRow
            overline={joinParts(formatShortDate(landing.date), formatVisitTimes(report, landing))}
            title={landing.name}
            detail={landing.headcount ? describeHeadcount(landing.headcount) : "No headcount"}
          />
        )}
      />
      <ReportSectionCard
        icon="close-circle"
        title="Cancellations"
        items={listCancellations(report)}
        renderRow={(cancellation) => renderActivityRow(cancellation, cancellation.reason)}
      />
      <ReportSectionCard
        icon="shield-checkmark"
        title="Checklists"
        note={describeChecks(report)}
        items={report.checklists}
        renderRow={renderChecklistRow}
      />
      <ReportSectionCard
        icon="play-skip-forward"
        title="Skipped checks"
        items={listSkippedChecks(report)}
        renderRow={({ checklist, text, skipReason, guideName }) => (
          <ReportRow
            overline={joinParts(formatShortDate(checklist.date), checklist.name)}
            title={text}
            detail={joinParts(skipReason, guideName)}
          />
        )}
      />
      <ReportSectionCard
        icon="paw"
        title="Species"
        count={report.totals.speciesCount}
        note={describeDuplicates(report)}
        items={report.species}
        renderRow={renderSpeciesRow}
      />
      <ReportSectionCard
        icon="calendar"
        title="Schedule as run"
        items={report.schedule}
        renderRow={(activity) =>
          renderActivityRow(
            activity,
            joinParts(SCHEDULE_TYPE_LABELS[activity.type], SCHEDULE_STATUS_LABELS[activity.status]),
          )
        }
      />
    </>
  );
}
