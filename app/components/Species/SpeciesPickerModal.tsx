import { useState } from "react";
import { searchSpecies } from "../../content/searchSpecies";
import { ListRow } from "../Common/ListRow";
import { SearchField } from "../Common/SearchField";
import { SearchList } from "../Common/SearchList";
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
  const [query, setQuery] = useState("");
  return (
    <SearchList
      searchField={
        <SearchField
          label="Search species"
          placeholder="Common or scientific name"
          value={query}
          onChangeText={setQuery}
        />
      }
      data={searchSpecies(query)}
      keyExtractor={(species) => species.id}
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
      emptyText="No species match"
      renderItem={({ item }) => (
        <ListRow
          title={item.commonName}
          subtitle={item.scientificName}
          picture={<SpeciesThumbnail speciesId={item.id} size={THUMBNAIL_SIZE} />}
          onPress={() => onSelect(item.id)}
        />
      )}
    />
  );
}
