import { ScrollView, StyleSheet, View } from "react-native";

import { RADII, SPACING } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import type { Confirmation } from "../../contexts/OverlayContext";
import { useBackButton } from "../../hooks/Common/useBackButton";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { EntryAnimation } from "./EntryAnimation";

interface ConfirmationModalProps extends Confirmation {
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmationModal(props: ConfirmationModalProps) {
  const { title, message, content, confirmLabel, cancelLabel = "Cancel", isDestructive, onAnswer } = props;
  const styles = useThemedStyles(createStyles);
  const cancelAction = () => onAnswer(false);
  useBackButton(cancelAction);

  return (
    <View role="alertdialog" aria-modal onAccessibilityEscape={cancelAction} style={styles.backdrop}>
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <EntryAnimation style={styles.dialog}>
          <AppText role="heading" variant="statistic">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
          {content}
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? "danger" : "filled"}
              onPress={() => onAnswer(true)}
            />
            <Button label={cancelLabel} variant="neutral" onPress={cancelAction} />
          </View>
        </EntryAnimation>
      </ScrollView>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    backdrop: { position: "absolute", inset: 0, backgroundColor: theme.colors.backdrop },
    scrollContent: {
      flexGrow: 1,
      justifyContent: "center",
      paddingHorizontal: SPACING.section,
      paddingVertical: 56,
    },
    dialog: { gap: SPACING.gap, padding: 24, borderRadius: RADII.sheet, backgroundColor: theme.colors.card },
    buttons: { gap: 8, marginTop: 8 },
  });
