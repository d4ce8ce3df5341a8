import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING, TOUCH_TARGETS } from "../../constants/layout";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface DisclosureCardProps {
  icon: IconName;
  title: string;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

export function DisclosureCard({ icon, title, isInitiallyExpanded = true, children }: DisclosureCardProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Card isFlush>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Icon name={icon} />
        <AppText variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="placeholder" />
      </Touchable>
      {isExpanded && <View style={styles.body}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGETS.field,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: SPACING.card,
    paddingVertical: 8,
  },
  title: { flex: 1 },
  body: { gap: SPACING.gap, padding: SPACING.card, paddingTop: 0 },
});
