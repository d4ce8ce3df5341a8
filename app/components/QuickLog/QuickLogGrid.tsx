import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { SPACING } from "../../constants/layout";
import { countAnimals } from "../../domain/Sightings/selectSightings";
import { useScaledWindowWidth } from "../../hooks/Common/useScaledWindowWidth";
import { useQuickLogSpecies } from "../../hooks/QuickLog/useQuickLogSpecies";
import type { QuickLogStore } from "../../stores/Sightings/createQuickLogStore";
import type { Sighting } from "../../types/sighting";
import { groupByKey } from "../../utils/collections";
import { QuickLogTile } from "./QuickLogTile";

interface QuickLogGridProps {
  quickLog: QuickLogStore;
  todaySightings: readonly Sighting[];
  onOpenCount(speciesId: string): void;
}

const TILE_GAP = 10;
/** The scaled window width below which a long word no longer fits a third of a row. */
const MIN_THREE_COLUMN_WIDTH = 325;

export function QuickLogGrid({ quickLog, todaySightings, onOpenCount }: QuickLogGridProps) {
  const tileSpecies = useQuickLogSpecies();
  const { undoableSightings, unsavedSightings } = useStore(quickLog);
  const scaledWidth = useScaledWindowWidth();
  const { width } = useWindowDimensions();
  const columnCount = scaledWidth < MIN_THREE_COLUMN_WIDTH ? 2 : 3;
  const tileWidth = Math.floor((width - 2 * SPACING.gutter - (columnCount - 1) * TILE_GAP) / columnCount);
  const sightingsBySpeciesId = groupByKey(todaySightings, ({ speciesId }) => speciesId);

  return (
    <View style={styles.grid}>
      {tileSpecies.map((species) => (
        <QuickLogTile
          key={species.id}
          species={species}
          todayCount={countAnimals(sightingsBySpeciesId.get(species.id))}
          isLatest={undoableSightings.at(-1)?.speciesId === species.id}
          hasUnsavedSighting={unsavedSightings.some(({ speciesId }) => speciesId === species.id)}
          width={tileWidth}
          onLog={quickLog.logSighting}
          onOpenCount={onOpenCount}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", rowGap: TILE_GAP },
});
