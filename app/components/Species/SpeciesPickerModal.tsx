import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { searchSpecies } from "../../content/searchSpecies";
import { useBottomPadding } from "../../hooks/Common/useBottomPadding";
import { AppText } from "../Common/AppText";
import { ListRow } from "../Common/ListRow";
import { SearchField } from "../Common/SearchField";
import { SheetModal } from "../Common/SheetModal";
import { SpeciesThumbnail } from "./SpeciesThumbnail";

interface SpeciesPickerModalProps {
  onSelect(speciesId: string): void;
  /** Adds an "Unknown" row, and receives the search text. */
  onSelectUnknown?(query: string): void;
  onClose(): void;
}

const THUMBNAIL_SIZE = 52;

export function SpeciesPickerModal({ onClose, ...listProps }: SpeciesPickerModalProps) {
  return (
    <SheetModal isFullHeight title="Choose a species" onClose={onClose}>
      <SpeciesPickerList {...listProps} />
    </SheetModal>
  );
}

function SpeciesPickerList({ onSelect, onSelectUnknown }: Omit<SpeciesPickerModalProps, "onClose">) {
  const bottomPadding = useBottomPadding();
  const [query, setQuery] = useState("");
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search species"
          placeholder="Common or scientific name"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        data={searchSpecies(query)}
        keyExtractor={(species) => species.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={bottomPadding}
        ListHeaderComponent={
          onSelectUnknown && (
            <ListRow
              title="Unknown"
              subtitle="Describe it in your own words"
              picture={<SpeciesThumbnail speciesId={undefined} size={THUMBNAIL_SIZE} />}
              onPress={() => onSelectUnknown(query.trim())}
            />
          )
        }
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.emptyText}>
            No species match
          </AppText>
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.commonName}
            subtitle={item.scientificName}
            picture={<SpeciesThumbnail speciesId={item.id} size={THUMBNAIL_SIZE} />}
            onPress={() => onSelect(item.id)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: 8 },
  emptyText: { padding: 32 },
});
