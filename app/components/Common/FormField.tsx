import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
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

const styles = StyleSheet.create({
  field: { gap: 6 },
  text: { flex: 1 },
});
