import { Icon } from "../components/Common/Icon";
import { Screen } from "../components/Common/Screen";
import { PlanItemList } from "../components/Plan/PlanItemList";
import { ScannerSection } from "../components/Plan/ScannerSection";
import { ScanRefusal } from "../components/Plan/ScanRefusal";
import { Viewfinder } from "../components/Plan/Viewfinder";
import { ImportPreviewModal } from "../components/Sync/ImportPreviewModal";
import { formatShortDate } from "../domain/Time/formatTime";
import { useOpenImportedPlan } from "../hooks/Plan/useOpenImportedPlan";
import { usePlanScanner } from "../hooks/Plan/usePlanScanner";

export function PlanScannerScreen() {
  const { frames, hasForeignCode, result, receiveCode, restartScan } = usePlanScanner();
  const openImportedPlan = useOpenImportedPlan();

  return (
    <Screen title="Scan Plan" subtitle="No signal needed">
      {!result && <ScannerSection frames={frames} hasForeignCode={hasForeignCode} onScan={receiveCode} />}
      {result?.status === "refused" && <ScanRefusal problem={result.problem} onRetry={restartScan} />}
      {result?.status === "ready" && (
        <>
          <Viewfinder preview={<Icon name="checkmark-circle" size={72} color="onFill" />} />
          <ImportPreviewModal
            title={`Plan for ${formatShortDate(result.date)}`}
            pendingImport={result.pendingImport}
            onImported={(voyageId) => openImportedPlan(voyageId, result.date)}
            onClose={restartScan}
          >
            <PlanItemList entries={result.pendingImport.source.payload.records.schedule} />
          </ImportPreviewModal>
        </>
      )}
    </Screen>
  );
}
