import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { useBottomPadding } from "../../hooks/Common/useBottomPadding";
import { EntryAnimation } from "./EntryAnimation";
import { ScreenFooter } from "./ScreenFooter";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

interface ScreenProps extends ScreenHeaderProps {
  /** False for a body that is a virtualised list or a map. It then applies `useBottomPadding` itself. */
  isScrolling?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, subtitle, isScrolling = true, footer, children }: ScreenProps) {
  const bottomPadding = useBottomPadding();
  return (
    <View style={styles.fill}>
      <ScreenHeader title={title} subtitle={subtitle} />
      <EntryAnimation style={styles.fill}>
        {isScrolling ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && bottomPadding]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </EntryAnimation>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: SPACING.gutter, padding: SPACING.gutter },
});
