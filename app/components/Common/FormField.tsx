import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { RADII, TOUCH_TARGETS } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useVoiceOverAnnouncement } from "../../hooks/Common/useVoiceOverAnnouncement";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Row";

export interface FormFieldProps {
  label: string;
  /** Short text at the right of the label, such as "Optional" or a character count. */
  annotation?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label above a form control, and its error or hint below. */
export function FormField({ label, annotation, hint, error, children }: FormFieldProps) {
  useVoiceOverAnnouncement(error);

  return (
    <View style={styles.field}>
      <Row>
        <AppText variant="label" style={styles.text}>
          {label}
        </AppText>
        {annotation ? (
          <AppText variant="caption" color="textSecondary">
            {annotation}
          </AppText>
        ) : null}
      </Row>
      {children}
      {error ? (
        <Row gap={6}>
          <Icon name="alert-circle" size={18} color="dangerText" />
          <AppText role="alert" aria-live="polite" variant="chip" color="dangerText" style={styles.text}>
            {error}
          </AppText>
        </Row>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** The frame that text inputs and picker buttons share. */
export function getControlStyle(theme: Theme, state: { isFocused?: boolean; hasError?: boolean } = {}) {
  const restingColor = state.isFocused ? theme.colors.primary : theme.colors.border;
  return {
    minHeight: TOUCH_TARGETS.field,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    borderWidth: theme.borderWidth,
    borderColor: state.hasError ? theme.colors.danger : restingColor,
    backgroundColor: theme.colors.card,
  } satisfies ViewStyle;
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  text: { flex: 1 },
});
