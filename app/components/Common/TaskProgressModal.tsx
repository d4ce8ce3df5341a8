import { ActivityIndicator, StyleSheet, View } from "react-native";

import { RADII, SPACING } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import type { TaskProgress } from "../../contexts/OverlayContext";
import { useTheme } from "../../contexts/ThemeContext";
import { useBackButton } from "../../hooks/Common/useBackButton";
import { useBottomPadding } from "../../hooks/Common/useBottomPadding";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { ProgressBar } from "./ProgressBar";
import { Row } from "./Row";

/** Not a SheetModal: that can stay open if it unmounts before its animation starts, as after a short task. */
export function TaskProgressModal({ title, percentage, onCancel }: TaskProgress) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const bottomPadding = useBottomPadding();
  useBackButton(onCancel);

  return (
    <View role="dialog" aria-modal onAccessibilityEscape={onCancel} style={styles.backdrop}>
      <View style={[styles.sheet, bottomPadding]}>
        <Row>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <AppText role="heading" variant="cardTitle" style={styles.title}>
            {title}
          </AppText>
          <AppText aria-hidden isTabular variant="label" color="textSecondary">
            {percentage}%
          </AppText>
        </Row>
        <ProgressBar fraction={percentage / 100} label={title} />
        <Button label="Cancel" variant="neutral" onPress={onCancel} />
      </View>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    backdrop: {
      position: "absolute",
      inset: 0,
      justifyContent: "flex-end",
      backgroundColor: theme.colors.backdrop,
    },
    sheet: {
      gap: SPACING.gutter,
      padding: SPACING.section,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: theme.colors.card,
    },
    title: { flex: 1 },
  });
