import { formatShortDate } from "../../domain/Time/formatTime";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import type { ReportModel, ReportWarning } from "../../types/reportModel";
import { joinParts } from "../../utils/formatText";
import { Banner } from "../Common/Banner";
import { ReportRow } from "./ReportRow";
import { ReportSectionCard } from "./ReportSectionCard";

interface WarningsCardProps {
  report: ReportModel;
}

/** Each warning opens the screen on which it is corrected. */
export function WarningsCard({ report: { warnings, checklists } }: WarningsCardProps) {
  const navigation = useAppNavigation();

  function openCorrection({ runId, date }: ReportWarning): void {
    if (runId === undefined) navigation.navigate("Schedule", { date });
    else navigation.navigate("ChecklistRun", { runId });
  }

  if (warnings.length === 0) {
    return (
      checklists.length > 0 && (
        <Banner tone="success" icon="shield-checkmark" title="Every checklist is complete" />
      )
    );
  }

  return (
    <ReportSectionCard
      icon="warning"
      tone="warning"
      title="Needs attention"
      items={warnings}
      renderRow={(warning) => (
        <ReportRow
          overline={joinParts(formatShortDate(warning.date), warning.name)}
          title={warning.title}
          detail={warning.message}
          onPress={() => openCorrection(warning)}
        />
      )}
    />
  );
}
