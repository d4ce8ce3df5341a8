import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { SpeciesImage } from "../Species/SpeciesImage";
import { AppText } from "./AppText";
import { Card } from "./Card";

interface EmptyStateProps {
  /** The species whose illustration heads the card. */
  speciesId: string;
  title: string;
  message: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({ speciesId, title, message, children }: EmptyStateProps) {
  return (
    <Card isFlush>
      <SpeciesImage speciesId={speciesId} style={styles.picture} />
      <View style={styles.body}>
        <AppText role="heading" variant="statistic" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { height: 170 },
  body: { gap: 8, padding: SPACING.section },
  message: { marginBottom: 8 },
});
