import { useStores } from "../../contexts/AppContext";
import { useOverlays } from "../../contexts/OverlayContext";
import { REFUSAL_TITLE } from "../../domain/Sync/importRefusal";
import { useFileImport } from "../../hooks/Sync/useFileImport";
import { Banner } from "../Common/Banner";
import { GradientTile } from "../Common/GradientTile";
import { SectionTitle } from "../Common/SectionTitle";
import { ImportPreviewModal } from "./ImportPreviewModal";

export function ImportSection() {
  const { voyages } = useStores();
  const { showToast } = useOverlays();
  const { pendingImport, refusal, chooseFile, closePreview } = useFileImport();

  function finishImport(voyageId: string): void {
    const isActive = voyages.getState().activeVoyage?.id === voyageId;
    closePreview();
    showToast({
      title: "Import finished",
      message: isActive ? undefined : "Open that voyage under Voyages in Settings.",
    });
  }

  return (
    <>
      <SectionTitle icon="download" title="Import" />
      <GradientTile
        layout="wide"
        gradient="blue"
        icon="folder-open"
        title="Import a file"
        subtitle="A sync file or a journey file"
        onPress={chooseFile}
      />
      {refusal && <Banner tone="danger" title={REFUSAL_TITLE} message={refusal.explanation} />}
      {pendingImport && (
        <ImportPreviewModal pendingImport={pendingImport} onImported={finishImport} onClose={closePreview} />
      )}
    </>
  );
}
