import { StyleSheet, View } from "react-native";

import { RADII, TOUCH_TARGETS } from "../../constants/layout";
import { BODY_COLOR_SWATCHES, type Theme } from "../../constants/theme";
import { COLOR_LABELS, MAX_COLOR_COUNT } from "../../content/identificationQuestions";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { BODY_COLORS, type BodyColor } from "../../types/identification";
import { AppText } from "../Common/AppText";
import { TileGrid } from "../Common/TileGrid";
import { OptionCard } from "./OptionCard";

interface ColorOptionsProps {
  selectedColors: BodyColor[];
  onChange(colors: BodyColor[]): void;
}

/** A choice beyond `MAX_COLOR_COUNT` replaces the earliest one. */
export function ColorOptions({ selectedColors, onChange }: ColorOptionsProps) {
  const styles = useThemedStyles(createStyles);

  function toggleColor(color: BodyColor) {
    if (selectedColors.includes(color)) onChange(selectedColors.filter((selected) => selected !== color));
    else onChange([...selectedColors, color].slice(-MAX_COLOR_COUNT));
  }

  return (
    <TileGrid>
      {BODY_COLORS.map((color) => (
        <OptionCard
          key={color}
          role="checkbox"
          label={COLOR_LABELS[color]}
          isSelected={selectedColors.includes(color)}
          onPress={() => toggleColor(color)}
          style={styles.option}
        >
          <View style={[styles.swatch, { backgroundColor: BODY_COLOR_SWATCHES[color] }]} />
          <AppText variant="label" style={styles.label}>
            {COLOR_LABELS[color]}
          </AppText>
        </OptionCard>
      ))}
    </TileGrid>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    option: {
      flexGrow: 1,
      flexBasis: "40%",
      minHeight: TOUCH_TARGETS.gloved + 8,
      flexDirection: "row",
      alignItems: "center",
      gap: 10,
      paddingLeft: 8,
    },
    swatch: {
      width: 44,
      height: 44,
      borderRadius: RADII.round,
      borderWidth: 1,
      borderColor: theme.colors.border,
      ...theme.outline,
    },
    label: { flex: 1 },
  });
