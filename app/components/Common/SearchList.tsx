import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/layout";
import { useBottomPadding } from "../../hooks/Common/useBottomPadding";
import { AppText } from "./AppText";

interface SearchListProps<Item> extends Pick<
  FlashListProps<Item>,
  "data" | "keyExtractor" | "renderItem" | "ListHeaderComponent"
> {
  searchField: ReactNode;
  emptyText: string;
  paddingHorizontal?: number;
}

/** The body of a picker sheet: `searchField` above the matches, which scroll. */
export function SearchList<Item>({
  searchField,
  emptyText,
  paddingHorizontal,
  ...listProps
}: SearchListProps<Item>) {
  const bottomPadding = useBottomPadding();

  return (
    <>
      <View style={styles.search}>{searchField}</View>
      <FlashList
        {...listProps}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal, ...bottomPadding }}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.emptyText}>
            {emptyText}
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: 8 },
  emptyText: { padding: 32 },
});
