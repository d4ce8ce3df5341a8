import { StyleSheet, View } from "react-native";

import { RADII, SPACING, TOUCH_TARGETS } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { AppText } from "../Common/AppText";
import { FormField } from "../Common/FormField";
import { Icon } from "../Common/Icon";
import { Touchable } from "../Common/Touchable";

interface ChoiceListProps<Value> {
  question: string;
  options: readonly { value: Value; label: string; hint: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice among options that each need a line of explanation. */
export function ChoiceList<Value>({ question, options, value, onChange }: ChoiceListProps<Value>) {
  const styles = useThemedStyles(createStyles);
  return (
    <FormField label={question}>
      <View role="radiogroup" aria-label={question} style={styles.options}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              accessibilityHint={option.hint}
              aria-checked={isSelected}
              haptic="light"
              onPress={() => onChange(option.value)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Icon
                name={isSelected ? "radio-button-on" : "radio-button-off"}
                size={22}
                color={isSelected ? "primary" : "placeholder"}
              />
              <View style={styles.text}>
                <AppText variant="label">{option.label}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {option.hint}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    options: { gap: 8 },
    option: {
      minHeight: TOUCH_TARGETS.field,
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.gap,
      paddingHorizontal: SPACING.gap,
      paddingVertical: 8,
      borderRadius: RADII.control,
      borderWidth: theme.borderWidth,
      borderColor: theme.colors.border,
    },
    selectedOption: { borderColor: theme.colors.primary, backgroundColor: theme.tones.primary.background },
    text: { flex: 1 },
  });
