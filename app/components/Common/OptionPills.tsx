import { ScrollView, StyleSheet, View } from "react-native";

import { RADII, SPACING, TOUCH_TARGETS } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface OptionPillsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** Wraps within a form, instead of scrolling from edge to edge of the screen. */
  isWrapping?: boolean;
  onChange(value: Value): void;
}

/** A single choice among a few options, such as a filter. */
export function OptionPills<Value>({ options, value, isWrapping, onChange }: OptionPillsProps<Value>) {
  const styles = useThemedStyles(createStyles);
  const pills = options.map((option) => {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={option.label}
        role="radio"
        aria-checked={isSelected}
        haptic="light"
        onPress={() => onChange(option.value)}
        style={styles.target}
      >
        <View style={[styles.pill, isSelected && styles.selectedPill]}>
          <AppText variant="label" color={isSelected ? "onFill" : "text"}>
            {option.label}
          </AppText>
        </View>
      </Touchable>
    );
  });

  if (isWrapping) {
    return (
      <View role="radiogroup" style={styles.wrappingContent}>
        {pills}
      </View>
    );
  }
  return (
    <View role="radiogroup">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollingContent}
      >
        {pills}
      </ScrollView>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    wrappingContent: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
    scrollingContent: { gap: 8, paddingHorizontal: SPACING.gutter },
    target: { maxWidth: "100%", minHeight: TOUCH_TARGETS.standard, justifyContent: "center" },
    pill: {
      paddingHorizontal: 16,
      paddingVertical: theme.isOutdoor ? 7 : 9,
      borderRadius: RADII.round,
      backgroundColor: theme.colors.control,
      ...theme.outline,
    },
    selectedPill: { backgroundColor: theme.colors.primary },
  });
