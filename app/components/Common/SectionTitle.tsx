import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";

interface SectionTitleProps {
  icon: IconName;
  title: string;
  /** A chip or a chip button at the right. */
  children?: ReactNode;
}

export function SectionTitle({ icon, title, children }: SectionTitleProps) {
  return (
    <Row gap={8} style={styles.row}>
      <Icon name={icon} />
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 36 },
  title: { flex: 1 },
});
