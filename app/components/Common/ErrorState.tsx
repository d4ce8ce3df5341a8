import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";

interface ErrorStateProps {
  title: string;
  message: string;
  retryLabel?: string;
  onRetry(): void;
}

export function ErrorState({ title, message, retryLabel = "Retry", onRetry }: ErrorStateProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.container}>
      <View style={styles.iconFrame}>
        <Icon name="warning" size={40} />
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      <Button label={retryLabel} icon="refresh" onPress={onRetry} style={styles.button} />
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.gap, padding: 32 },
    iconFrame: {
      padding: 24,
      borderRadius: RADII.round,
      backgroundColor: theme.tones.primary.background,
      ...theme.outline,
    },
    button: { alignSelf: "stretch", marginTop: SPACING.gap },
  });
