import { StyleSheet } from "react-native";

import { useServices } from "../../contexts/AppContext";
import { useOverlays } from "../../contexts/OverlayContext";
import { useTheme } from "../../contexts/ThemeContext";
import { useCancellableTask } from "../../hooks/Common/useCancellableTask";
import { useSetting } from "../../hooks/Common/useSetting";
import type { ReportFreshness } from "../../hooks/Report/useReportFreshness";
import { shareReportPdf, shareReportZip } from "../../services/Report/shareReport";
import type { ReportModel } from "../../types/reportModel";
import { Button } from "../Common/Button";
import { Row } from "../Common/Row";

interface ShareReportButtonsProps {
  report: ReportModel;
  freshness: ReportFreshness;
}

type ReportFormat = "pdf" | "zip";

const STALE_CONFIRMATION = {
  title: "This report is out of date",
  message: "Generate it again to include the latest records.",
  confirmLabel: "Share anyway",
};

export function ShareReportButtons({ report, freshness }: ShareReportButtonsProps) {
  const services = useServices();
  const units = useSetting("units");
  const { isOutdoor } = useTheme();
  const { confirmAction } = useOverlays();
  const sharing = useCancellableTask("Preparing the report", (task, format: ReportFormat) =>
    format === "pdf" ? shareReportPdf(services, report, units, task) : shareReportZip(services, report, task),
  );

  async function shareReport(format: ReportFormat): Promise<void> {
    if (freshness !== "recordsChanged" || (await confirmAction(STALE_CONFIRMATION)))
      await sharing.runAction(format);
  }

  return (
    <Row>
      <Button
        label="Share zip"
        icon={isOutdoor ? undefined : "archive-outline"}
        variant="outlined"
        onPress={() => shareReport("zip")}
        style={styles.button}
      />
      <Button
        label="Share PDF"
        icon={isOutdoor ? undefined : "share-outline"}
        onPress={() => shareReport("pdf")}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: "stretch" },
});
