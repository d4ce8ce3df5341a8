import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { Divider } from "./Divider";

interface InsetListProps {
  children: ReactNode;
}

/** Read-only rows on a tinted panel, for use inside a card or a sheet. */
export function InsetList({ children }: InsetListProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.panel}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          <View style={styles.row}>{row}</View>
        </>
      ))}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    panel: {
      paddingHorizontal: 14,
      borderRadius: RADII.card,
      backgroundColor: theme.colors.page,
      ...theme.outline,
    },
    row: { minHeight: 42, justifyContent: "center", paddingVertical: 7 },
  });
