import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "../../constants/layout";
import { SIZE_EXAMPLES } from "../../content/identificationExamples";
import { KIND_QUESTIONS } from "../../content/identificationQuestions";
import type { SizeClass, SpeciesKind } from "../../types/identification";
import { AppText } from "../Common/AppText";
import { SpeciesImage } from "../Species/SpeciesImage";
import { OptionCard } from "./OptionCard";

interface SizeOptionsProps {
  kind: SpeciesKind;
  selectedSize: SizeClass | undefined;
  onSelect(size: SizeClass): void;
}

/** The scale of each option's picture relative to the next larger option's. */
const SCALE_RATIO = 0.76;

export function SizeOptions({ kind, selectedSize, onSelect }: SizeOptionsProps) {
  const { sizes } = KIND_QUESTIONS[kind];
  return (
    <View role="radiogroup" style={styles.options}>
      {sizes.map(({ value, label, hint }, index) => (
        <OptionCard
          key={value}
          role="radio"
          label={label}
          hint={hint}
          isSelected={value === selectedSize}
          onPress={() => onSelect(value)}
          style={styles.option}
        >
          <SpeciesImage
            speciesId={SIZE_EXAMPLES[kind][value]}
            scale={SCALE_RATIO ** (sizes.length - 1 - index)}
            style={styles.picture}
          />
          <View style={styles.text}>
            <AppText variant="cardTitle">{label}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {hint}
            </AppText>
          </View>
        </OptionCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.gap },
  option: { flexDirection: "row", gap: SPACING.gap },
  picture: { width: 112, minHeight: 80, borderRadius: RADII.control },
  text: { flex: 1, justifyContent: "center", gap: 2, paddingVertical: 4, paddingRight: 8 },
});
