import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { parseReportModel } from "../../stores/Report/reportActions";
import { useVoyageRecords } from "../Voyage/useVoyageRecords";

/** Loads the active voyage's report. `report` is null if none has been generated. */
export function useStoredReport() {
  const reportStore = useVoyageRecords().report;
  const storedReport = useStore(reportStore, ({ value }) => value);
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">(storedReport ? "loaded" : "loading");

  useEffect(() => {
    if (status !== "loading") return;
    reportStore.loadValue().then(
      () => setStatus("loaded"),
      () => setStatus("failed"),
    );
  }, [reportStore, status]);

  const report = useMemo(() => storedReport && parseReportModel(storedReport), [storedReport]);
  return { report, status, retryLoading: () => setStatus("loading") };
}
