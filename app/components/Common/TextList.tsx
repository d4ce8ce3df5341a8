import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { AppText } from "./AppText";

interface TextListProps {
  lines: readonly string[];
  isNumbered?: boolean;
}

export function TextList({ lines, isNumbered }: TextListProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.list}>
      {lines.map((line, index) => (
        <View key={index} style={[styles.item, isNumbered && styles.numberedItem]}>
          {isNumbered ? (
            <View style={styles.number}>
              <AppText variant="chip" color="onFill">
                {index + 1}
              </AppText>
            </View>
          ) : (
            <View style={styles.bullet} />
          )}
          <AppText style={styles.text}>{line}</AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors, textScale }: Theme) =>
  StyleSheet.create({
    list: { gap: 10 },
    item: { flexDirection: "row", gap: SPACING.gap },
    numberedItem: { alignItems: "center" },
    number: {
      minWidth: 26 * textScale,
      minHeight: 26 * textScale,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADII.round,
      backgroundColor: colors.primary,
    },
    bullet: {
      width: 6,
      height: 6,
      marginTop: 8.5 * textScale,
      borderRadius: RADII.round,
      backgroundColor: colors.primary,
    },
    text: { flex: 1 },
  });
