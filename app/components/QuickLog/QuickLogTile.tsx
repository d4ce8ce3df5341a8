import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useServices } from "../../contexts/AppContext";
import { useTheme } from "../../contexts/ThemeContext";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import type { Species } from "../../types/species";
import { formatNumber, joinParts } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Touchable } from "../Common/Touchable";
import { SpeciesImage } from "../Species/SpeciesImage";

interface QuickLogTileProps {
  species: Species;
  todayCount: number;
  /** The tile of the sighting that Undo would remove. */
  isLatest: boolean;
  hasUnsavedSighting: boolean;
  width: number;
  onLog(speciesId: string, count: number): void;
  onOpenCount(speciesId: string): void;
}

const ACCESSIBILITY_ACTIONS = [{ name: "longpress", label: "Enter a count" }];

/** Memoised, so that a tap renders only the tiles that change. The callbacks must be stable. */
export const QuickLogTile = memo(function QuickLogTile(props: QuickLogTileProps) {
  const { species, todayCount, isLatest, hasUnsavedSighting, width, onLog, onOpenCount } = props;
  const { hapticFeedback } = useServices();
  const { isOutdoor } = useTheme();
  const styles = useThemedStyles(createStyles);

  function openCount() {
    hapticFeedback.playPattern("light");
    onOpenCount(species.id);
  }

  return (
    <Touchable
      testID="quick-log-tile"
      aria-label={species.commonName}
      aria-valuetext={joinParts(`${todayCount} today`, hasUnsavedSighting && "not saved")}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      haptic="medium"
      onPress={() => onLog(species.id, 1)}
      onLongPress={openCount}
      onAccessibilityAction={openCount}
      style={[styles.tile, { width }, isLatest && styles.latestTile, hasUnsavedSighting && styles.failedTile]}
    >
      <View style={styles.imageFrame}>
        <SpeciesImage isThumbnail speciesId={species.id} style={styles.image} />
      </View>
      <View style={styles.name}>
        <AppText variant="chip" align={isOutdoor ? "left" : "center"}>
          {species.commonName}
        </AppText>
      </View>
      <View style={styles.badges}>
        {todayCount > 0 && (
          <View style={styles.badge}>
            <AppText variant={isOutdoor ? "cardTitle" : "chip"} color="onFill" isTabular>
              {formatNumber(todayCount)}
            </AppText>
          </View>
        )}
        {hasUnsavedSighting && (
          <View style={[styles.badge, styles.failureBadge]}>
            <AppText variant="chip" color="onFill">
              Not saved
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
});

const createStyles = ({ colors, elevation, isOutdoor }: Theme) =>
  StyleSheet.create({
    tile: { borderRadius: RADII.card, backgroundColor: colors.card, ...elevation },
    // An outline takes no space, so the grid does not move.
    latestTile: { outlineWidth: 3, outlineStyle: "solid", outlineColor: colors.primary },
    failedTile: { outlineWidth: 4, outlineStyle: "solid", outlineColor: colors.danger },
    // Outdoors the image is smaller, so that the count is beside it and not over it.
    imageFrame: isOutdoor
      ? { width: 64, marginTop: 6, marginLeft: 6, borderRadius: 9, overflow: "hidden" }
      : {
          aspectRatio: 1.25,
          borderTopLeftRadius: RADII.card,
          borderTopRightRadius: RADII.card,
          overflow: "hidden",
        },
    image: { width: "100%", aspectRatio: 1 },
    name: {
      flexGrow: 1,
      minHeight: 42,
      justifyContent: "center",
      paddingVertical: 4,
      paddingHorizontal: isOutdoor ? 6 : 4,
    },
    badges: { position: "absolute", top: 4, right: 4, alignItems: "flex-end", gap: 4 },
    badge: {
      minWidth: isOutdoor ? 38 : 26,
      alignItems: "center",
      paddingHorizontal: 7,
      paddingVertical: 3,
      borderRadius: RADII.round,
      backgroundColor: colors.dark,
    },
    failureBadge: { backgroundColor: colors.dangerText },
  });
