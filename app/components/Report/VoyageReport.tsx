import { ActivityIndicator, StyleSheet } from "react-native";
import { SAVE_ERROR_MESSAGE } from "../../constants/messages";
import { useServices, useStores } from "../../contexts/AppContext";
import { useTheme } from "../../contexts/ThemeContext";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { useReportFreshness } from "../../hooks/Report/useReportFreshness";
import { useStoredReport } from "../../hooks/Report/useStoredReport";
import { useSightings } from "../../hooks/Sightings/useSightings";
import { generateTripReport } from "../../stores/Report/reportActions";
import type { Voyage } from "../../types/voyage";
import { Button } from "../Common/Button";
import { EmptyState } from "../Common/EmptyState";
import { ErrorState } from "../Common/ErrorState";
import { Screen } from "../Common/Screen";
import { OpenExportSection } from "../OpenData/OpenExportSection";
import { DuplicateReviewCard } from "./DuplicateReviewCard";
import { FreshnessBanner } from "./FreshnessBanner";
import { ReportResultCard } from "./ReportResultCard";
import { ReportSections } from "./ReportSections";
import { ShareReportButtons } from "./ShareReportButtons";
import { WarningsCard } from "./WarningsCard";

interface VoyageReportProps {
  voyage: Voyage;
}

const FAILURE_TOAST = { title: "Couldn't generate the report", message: SAVE_ERROR_MESSAGE };

/** The Trip Report screen for `voyage`, which must be the active one. */
export function VoyageReport({ voyage }: VoyageReportProps) {
  const services = useServices();
  const stores = useStores();
  const { colors } = useTheme();
  const sightings = useSightings();
  const { report, status, retryLoading } = useStoredReport();
  const freshness = useReportFreshness(report);
  const generation = useAsyncAction(() => generateTripReport(services, stores), {
    failureToast: FAILURE_TOAST,
  });
  const header = { title: "Trip Report", subtitle: voyage.name };

  if (status !== "loaded") {
    return (
      <Screen {...header}>
        {status === "loading" ? (
          <ActivityIndicator
            aria-label="Opening the report"
            size="large"
            color={colors.primary}
            style={styles.spinner}
          />
        ) : (
          <ErrorState
            title="Couldn't open the report"
            message="Your records are not affected. Try again."
            onRetry={retryLoading}
          />
        )}
      </Screen>
    );
  }

  const generateButton = (
    <Button
      label={report ? "Generate again" : "Generate report"}
      icon={report ? "refresh" : "document-text"}
      variant={report ? "neutral" : "filled"}
      isBusy={generation.isRunning}
      onPress={generation.runAction}
    />
  );

  // The key scrolls a new report to its top.
  return (
    <Screen
      key={report?.generatedAt}
      {...header}
      footer={report ? <ShareReportButtons report={report} freshness={freshness} /> : generateButton}
    >
      {report ? (
        <>
          <FreshnessBanner freshness={freshness}>{generateButton}</FreshnessBanner>
          <ReportResultCard report={report} />
          <WarningsCard report={report} />
        </>
      ) : (
        <EmptyState
          speciesId="emperor-penguin"
          title="The voyage in one tap"
          message="Route, landings, headcounts, checklists and species totals, ready to send to the office."
        />
      )}
      <DuplicateReviewCard />
      {report && <ReportSections report={report} />}
      {report && freshness === "current" && generateButton}
      <OpenExportSection
        voyage={voyage}
        sightings={sightings}
        description="Every sighting now on this phone."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { marginTop: 120 },
});
