import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { useBottomPadding } from "../../hooks/Common/useBottomPadding";
import { useSiteSearch } from "../../hooks/Sites/useSiteSearch";
import type { LandingSite } from "../../types/landingSite";
import { AppText } from "../Common/AppText";
import { SearchField } from "../Common/SearchField";
import { SheetModal } from "../Common/SheetModal";
import { SiteRow } from "./SiteRow";

interface SitePickerModalProps {
  onSelect(site: LandingSite): void;
  onClose(): void;
}

/** Marks the nearest site but never selects it: neighbouring sites can have different limits. */
export function SitePickerModal({ onSelect, onClose }: SitePickerModalProps) {
  return (
    <SheetModal isFullHeight title="Choose a site" onClose={onClose}>
      <SitePickerList onSelect={onSelect} />
    </SheetModal>
  );
}

function SitePickerList({ onSelect }: Pick<SitePickerModalProps, "onSelect">) {
  const bottomPadding = useBottomPadding();
  const [query, setQuery] = useState("");
  const { matches } = useSiteSearch(query);
  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search sites" placeholder="Site name" value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ site }) => site.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[styles.list, bottomPadding]}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.emptyText}>
            No sites match. You can add a site under Landing Sites.
          </AppText>
        }
        renderItem={({ item }) => <SiteRow {...item} onPress={() => onSelect(item.site)} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: 8 },
  list: { paddingHorizontal: SPACING.gutter - SPACING.gap },
  emptyText: { padding: 32 },
});
