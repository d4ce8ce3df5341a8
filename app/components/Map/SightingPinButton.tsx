import { StyleSheet, View } from "react-native";

import { RADII } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { getSightingName } from "../../content/speciesCatalog";
import { useTheme } from "../../contexts/ThemeContext";
import type { SightingPin } from "../../domain/Map/createPinIndex";
import { PIN_BOX } from "../../domain/Map/layOutOverlays";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { formatCount } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Touchable } from "../Common/Touchable";
import { SightingThumbnail } from "../Sightings/SightingThumbnail";

interface SightingPinButtonProps {
  pin: SightingPin;
  isSelected: boolean;
  onPress(): void;
}

const RING_WIDTH = 3;

export function SightingPinButton({ pin, isSelected, onPress }: SightingPinButtonProps) {
  const { colors, isOutdoor } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { coverSighting, sightingCount } = pin;
  const isCluster = sightingCount > 1;
  const label = isCluster
    ? formatCount(sightingCount, "sighting")
    : `Sighting: ${getSightingName(coverSighting)}`;
  const fill = { backgroundColor: isSelected || isOutdoor ? colors.primary : colors.card };

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      haptic="light"
      onPress={onPress}
      style={[styles.pin, isSelected && styles.selectedPin]}
    >
      <View style={[styles.pointer, fill]} />
      <View style={[styles.ring, fill]}>
        <SightingThumbnail sighting={coverSighting} size={PIN_BOX.width - 2 * RING_WIDTH} isRound />
      </View>
      {isCluster && (
        <View style={styles.badge}>
          <AppText
            variant="overline"
            color="onFill"
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.count}
          >
            {sightingCount < 1000 ? sightingCount : `${Math.floor(sightingCount / 1000)}k+`}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    pin: { width: PIN_BOX.width, height: PIN_BOX.height, transformOrigin: "bottom" },
    selectedPin: { transform: [{ scale: 1.2 }] },
    ring: { padding: RING_WIDTH, borderRadius: RADII.round, boxShadow: theme.floatingShadow },
    pointer: {
      position: "absolute",
      bottom: 4,
      alignSelf: "center",
      width: 18,
      height: 18,
      borderRadius: 2,
      boxShadow: theme.floatingShadow,
      transform: [{ rotate: "45deg" }],
    },
    badge: {
      position: "absolute",
      top: -7,
      right: -8,
      minWidth: 21,
      alignItems: "center",
      paddingHorizontal: 4,
      paddingVertical: 1,
      borderRadius: RADII.round,
      borderWidth: 1.5,
      borderColor: theme.colors.card,
      backgroundColor: theme.colors.dark,
    },
    count: { letterSpacing: 0 },
  });
