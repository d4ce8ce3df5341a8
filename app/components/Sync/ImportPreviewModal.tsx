import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/layout";
import { SAVE_ERROR_MESSAGE } from "../../constants/messages";
import { useServices, useStores } from "../../contexts/AppContext";
import { formatDateRange, formatShipDate } from "../../domain/Time/formatTime";
import { toShipTime } from "../../domain/Time/shipTime";
import { useCancellableTask } from "../../hooks/Common/useCancellableTask";
import type { PendingImport } from "../../stores/Sync/prepareImport";
import type { ImportSource } from "../../types/sync";
import { joinParts } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Banner } from "../Common/Banner";
import { Button } from "../Common/Button";
import { ScreenFooter } from "../Common/ScreenFooter";
import { SheetModal } from "../Common/SheetModal";
import { ImportChoices } from "./ImportChoices";
import { ImportCounts } from "./ImportCounts";
import { KIND_LABELS } from "./syncLabels";

interface ImportPreviewModalProps {
  pendingImport: PendingImport;
  /** By default, the kind of file. */
  title?: string;
  /** Shown below the counts. */
  children?: ReactNode;
  /** Receives the id of the voyage that the records went into. */
  onImported(voyageId: string): void;
  onClose(): void;
}

function describeSource({ payload: { voyage, exportedAt }, part }: ImportSource): string {
  const dateText = formatShipDate(voyage.utcOffsets, exportedAt, "d MMM");
  return joinParts(
    formatDateRange(voyage),
    `Shared ${dateText}, ${toShipTime(voyage.utcOffsets, exportedAt)}`,
    part && part.count > 1 && `Part ${part.number} of ${part.count}`,
  );
}

/** Shows what an import would change, and applies it on confirmation. */
export function ImportPreviewModal({
  pendingImport,
  title,
  children,
  onImported,
  onClose,
}: ImportPreviewModalProps) {
  const { source, defaultOptions, previewImport, applyImport } = pendingImport;
  const { hapticFeedback } = useServices();
  const { guide } = useStores();
  const [options, setOptions] = useState(defaultOptions);
  const { rows, voyageChanges, hasChanges, needsGuideMode } = useMemo(
    () => previewImport(options),
    [previewImport, options],
  );
  const importAction = useCancellableTask(
    "Importing",
    async (task) => {
      await applyImport(options, task);
      hapticFeedback.playPattern("success");
      onImported(options.voyageId);
    },
    { failureToast: null },
  );

  // The counts were computed for guide mode, and an import would now skip the guide records.
  useEffect(() => guide.subscribeToLock(onClose), [guide, onClose]);

  return (
    <SheetModal isFullHeight title={title ?? KIND_LABELS[source.payload.kind].name} onClose={onClose}>
      <BottomSheetScrollView contentContainerStyle={styles.content}>
        <View>
          <AppText variant="cardTitle">{source.payload.voyage.name}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {describeSource(source)}
          </AppText>
        </View>
        <ImportChoices pendingImport={pendingImport} options={options} onChange={setOptions} />
        {voyageChanges.length > 0 && (
          <Banner
            tone="secondary"
            icon="boat"
            title="Your voyage will be updated"
            message={voyageChanges.join("\n")}
          />
        )}
        {needsGuideMode && (
          <Banner
            icon="lock-closed"
            title="Guide records will be skipped"
            message="To include them, unlock Guide on Home and import again."
          />
        )}
        {!hasChanges && !needsGuideMode && (
          <Banner
            tone="success"
            icon="checkmark-circle"
            title="Nothing new"
            message="This phone is already up to date."
          />
        )}
        {rows.length > 0 && <ImportCounts rows={rows} />}
        {children}
      </BottomSheetScrollView>
      <ScreenFooter>
        {importAction.hasFailed && (
          <Banner
            tone="danger"
            title="The import didn't finish"
            message={`Your records are safe. ${SAVE_ERROR_MESSAGE}`}
          />
        )}
        {/* Without a visible change, an import can still link the voyages and store deletions to pass on. */}
        <Button
          label={hasChanges ? "Import" : "Done"}
          icon={hasChanges ? "download-outline" : undefined}
          onPress={importAction.runAction}
        />
      </ScreenFooter>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gutter, paddingHorizontal: SPACING.section, paddingBottom: SPACING.gutter },
});
