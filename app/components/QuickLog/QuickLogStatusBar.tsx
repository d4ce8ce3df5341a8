import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { TOUCH_TARGETS } from "../../constants/layout";
import { getSightingName } from "../../content/speciesCatalog";
import { countAnimals, getSpeciesIds } from "../../domain/Sightings/selectSightings";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import type { QuickLogStore, QuickSighting } from "../../stores/Sightings/createQuickLogStore";
import type { Sighting } from "../../types/sighting";
import { formatCount, formatNumber } from "../../utils/formatText";
import { Button } from "../Common/Button";
import { StatisticStrip } from "../Common/StatisticStrip";
import { Toast } from "../Common/Toast";

interface QuickLogStatusBarProps {
  quickLog: QuickLogStore;
  todaySightings: readonly Sighting[];
}

const UNDO_FAILURE_TOAST = {
  title: "Couldn't undo",
  message: "The sighting is still saved. Delete it in My Sightings.",
};
const TOAST_HEIGHT = 84;

function formatLoggedTitle(sighting: QuickSighting): string {
  return `${formatNumber(sighting.count)} ${getSightingName(sighting)} logged`;
}

/** Shows a failure, Undo or today's totals. Its space is reserved, so Undo never appears over a tile being tapped. */
export function QuickLogStatusBar({ quickLog, todaySightings }: QuickLogStatusBarProps) {
  const { undoableSightings, unsavedSightings } = useStore(quickLog);
  const undo = useAsyncAction(quickLog.undoLatestSighting, { failureToast: UNDO_FAILURE_TOAST });
  const retry = useAsyncAction(quickLog.retryUnsavedSightings, { failureToast: null });
  const latestSighting = undoableSightings.at(-1);
  const failureTitle =
    unsavedSightings.length > 0 ? `${formatCount(unsavedSightings.length, "sighting")} not saved` : null;

  useEffect(() => {
    if (latestSighting) AccessibilityInfo.announceForAccessibility(formatLoggedTitle(latestSighting));
  }, [latestSighting]);

  useEffect(() => {
    if (failureTitle) AccessibilityInfo.announceForAccessibility(failureTitle);
  }, [failureTitle]);

  return (
    <View style={styles.bar}>
      {failureTitle && (
        <Toast
          isError
          title={failureTitle}
          message={retry.hasFailed ? "Still failing. Free some space." : "Storage may be full."}
        >
          <Button label="Retry" variant="neutral" style={styles.button} onPress={retry.runAction} />
        </Toast>
      )}
      {latestSighting && (
        <Toast title={formatLoggedTitle(latestSighting)}>
          <Button label="Undo" variant="neutral" style={styles.button} onPress={undo.runAction} />
        </Toast>
      )}
      {!failureTitle && !latestSighting && (
        <StatisticStrip
          statistics={[
            { value: formatNumber(todaySightings.length), label: "Logged today" },
            { value: formatNumber(getSpeciesIds(todaySightings).size), label: "Species" },
            { value: formatNumber(countAnimals(todaySightings)), label: "Total count" },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TOAST_HEIGHT, justifyContent: "center", gap: 8 },
  button: { minHeight: TOUCH_TARGETS.gloved, minWidth: 80 },
});
