import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/layout";
import type { SiteMatch } from "../../domain/Sites/createSiteSearch";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { Card } from "../Common/Card";
import { EmptyState } from "../Common/EmptyState";
import { SiteRow } from "./SiteRow";

interface SiteListProps {
  matches: readonly SiteMatch[];
  /** The list scrolls to the top when this changes. */
  filterKey: string;
}

export function SiteList({ matches, filterKey }: SiteListProps) {
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<SiteMatch>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filterKey]);

  return (
    <FlashList
      ref={listRef}
      data={matches}
      keyExtractor={({ site }) => site.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <Card isFlush style={styles.card}>
          <SiteRow
            {...item}
            onPress={() => navigation.navigate("LandingSiteDetail", { siteId: item.site.id })}
          />
        </Card>
      )}
      ListEmptyComponent={
        <EmptyState
          speciesId="antarctic-tern"
          title="No sites match"
          message="Try fewer letters or another region, or add the site yourself."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter, paddingVertical: 6 },
  card: { marginBottom: 10 },
});
