import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { RADII } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import type { AnswerOption } from "../../types/identification";
import { AppText } from "../Common/AppText";
import { TileGrid } from "../Common/TileGrid";
import { SpeciesImage } from "../Species/SpeciesImage";
import { OptionCard } from "./OptionCard";

interface PictureOptionsProps<Value extends string> {
  options: (AnswerOption<Value> & { speciesId: string; isThumbnail?: boolean })[];
  selectedValue: Value | undefined;
  onSelect(value: Value): void;
}

const PICTURE_HEIGHT = 104;

export function PictureOptions<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: PictureOptionsProps<Value>) {
  const { speciesBackground } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup">
      <TileGrid>
        {options.map(({ value, label, speciesId, isThumbnail }) => (
          <OptionCard
            key={value}
            role="radio"
            label={label}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
            style={styles.option}
          >
            {isThumbnail ? (
              <LinearGradient colors={speciesBackground} style={styles.picture}>
                <SpeciesImage isThumbnail speciesId={speciesId} style={styles.closeUp} />
              </LinearGradient>
            ) : (
              <SpeciesImage speciesId={speciesId} style={styles.picture} />
            )}
            <View style={styles.label}>
              <AppText variant="label" align="center">
                {label}
              </AppText>
            </View>
          </OptionCard>
        ))}
      </TileGrid>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    option: { flexGrow: 1, flexBasis: "40%" },
    picture: {
      height: PICTURE_HEIGHT,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADII.control,
    },
    closeUp: {
      width: PICTURE_HEIGHT - 8,
      height: PICTURE_HEIGHT - 8,
      borderRadius: RADII.round,
      borderWidth: 3,
      borderColor: theme.colors.card,
      ...theme.outline,
    },
    label: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 4, paddingTop: 8, paddingBottom: 4 },
  });
