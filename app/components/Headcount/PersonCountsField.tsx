import { useFormState, useWatch, type Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { RADII } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import type { HeadcountFormValues } from "../../domain/Headcount/headcountForm";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import type { PersonCounts } from "../../types/checklist";
import { AppText } from "../Common/AppText";
import { FormField } from "../Common/FormField";
import { Touchable } from "../Common/Touchable";

interface PersonCountsFieldProps {
  control: Control<HeadcountFormValues>;
  /** The count that the keypad edits. */
  selectedName: keyof PersonCounts;
  onSelect(name: keyof PersonCounts): void;
}

const COUNT_FIELDS = [
  { name: "passengerCount", label: "Passengers", flex: 3 },
  { name: "staffCount", label: "Staff", flex: 2 },
  { name: "crewCount", label: "Crew", flex: 2 },
] as const;

export function PersonCountsField({ control, selectedName, onSelect }: PersonCountsFieldProps) {
  const styles = useThemedStyles(createStyles);
  const values = useWatch({ control });
  const { errors } = useFormState({ control });
  const error = errors.passengerCount ?? errors.staffCount ?? errors.crewCount;

  return (
    <FormField
      label={values.direction === "out" ? "Who went ashore?" : "Who came back?"}
      error={error?.message}
    >
      <View role="radiogroup" style={styles.group}>
        {COUNT_FIELDS.map(({ name, label, flex }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? "onFill" : "text";
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={label}
              aria-valuetext={String(values[name])}
              aria-checked={isSelected}
              haptic="light"
              onPress={() => onSelect(name)}
              style={[styles.count, isSelected && styles.selectedCount, { flex }]}
            >
              <AppText variant="header" color={color} isTabular numberOfLines={1} adjustsFontSizeToFit>
                {values[name]}
              </AppText>
              <AppText variant="chip" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}

const createStyles = ({ colors, borderWidth }: Theme) =>
  StyleSheet.create({
    group: { flexDirection: "row", gap: 8 },
    count: {
      alignItems: "center",
      paddingVertical: 10,
      borderWidth,
      borderColor: colors.border,
      borderRadius: RADII.card,
    },
    selectedCount: { borderColor: colors.dark, backgroundColor: colors.dark },
  });
