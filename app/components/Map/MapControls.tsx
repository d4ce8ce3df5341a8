import { StyleSheet, View, type ViewProps } from "react-native";

import { RADII, SPACING, TOUCH_TARGETS } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { Divider } from "../Common/Divider";
import { Icon } from "../Common/Icon";
import { IconButton } from "../Common/IconButton";
import { Touchable } from "../Common/Touchable";

interface MapControlsProps {
  isFollowing: boolean;
  /** The height of the map above its cards. */
  availableHeight: number;
  onToggleFollowing(): void;
  onFitVoyage(): void;
  onOpenLayers(): void;
  onZoom(zoomChange: number): void;
  onLayout: ViewProps["onLayout"];
}

const ZOOM_BUTTON_WIDTH = 56;
/** Below this height the zoom buttons stand beside the others. */
const MIN_SINGLE_COLUMN_HEIGHT = 330;

export function MapControls({
  isFollowing,
  availableHeight,
  onToggleFollowing,
  onFitVoyage,
  onOpenLayers,
  onZoom,
  onLayout,
}: MapControlsProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View
      onLayout={onLayout}
      style={[styles.controls, availableHeight < MIN_SINGLE_COLUMN_HEIGHT && styles.twoColumns]}
    >
      <View style={styles.roundButtons}>
        <Touchable
          role="switch"
          aria-label="Follow the ship"
          aria-checked={isFollowing}
          haptic="light"
          onPress={onToggleFollowing}
          style={[styles.surface, styles.followButton, isFollowing && styles.activeButton]}
        >
          <Icon name="locate" size={24} color={isFollowing ? "onFill" : "primary"} />
        </Touchable>
        <IconButton icon="scan" label="Show the whole voyage" variant="floating" onPress={onFitVoyage} />
        <IconButton icon="layers" label="Map layers and key" variant="floating" onPress={onOpenLayers} />
      </View>
      <View style={styles.surface}>
        <Touchable aria-label="Zoom in" haptic="light" onPress={() => onZoom(1)} style={styles.zoomButton}>
          <Icon name="add" size={30} />
        </Touchable>
        <Divider />
        <Touchable aria-label="Zoom out" haptic="light" onPress={() => onZoom(-1)} style={styles.zoomButton}>
          <Icon name="remove" size={30} />
        </Touchable>
      </View>
    </View>
  );
}

const CENTERED = { alignItems: "center", justifyContent: "center" } as const;

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    controls: {
      position: "absolute",
      top: 0,
      right: 0,
      paddingTop: SPACING.gap,
      paddingRight: SPACING.gap,
      alignItems: "center",
      gap: 10,
      pointerEvents: "box-none",
    },
    twoColumns: { flexDirection: "row-reverse", alignItems: "flex-start" },
    roundButtons: { gap: 8, pointerEvents: "box-none" },
    surface: {
      borderRadius: RADII.round,
      backgroundColor: theme.colors.card,
      ...theme.elevation,
      boxShadow: theme.floatingShadow,
    },
    followButton: { ...CENTERED, width: TOUCH_TARGETS.standard, height: TOUCH_TARGETS.standard },
    activeButton: { backgroundColor: theme.colors.primary },
    zoomButton: { ...CENTERED, width: ZOOM_BUTTON_WIDTH, height: TOUCH_TARGETS.gloved },
  });
