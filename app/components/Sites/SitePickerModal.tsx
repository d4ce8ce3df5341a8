import { useState } from "react";
import { SPACING } from "../../constants/layout";
import { useSiteSearch } from "../../hooks/Sites/useSiteSearch";
import type { LandingSite } from "../../types/landingSite";
import { SearchField } from "../Common/SearchField";
import { SearchList } from "../Common/SearchList";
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
  const [query, setQuery] = useState("");
  const { matches } = useSiteSearch(query);
  return (
    <SearchList
      searchField={
        <SearchField label="Search sites" placeholder="Site name" value={query} onChangeText={setQuery} />
      }
      data={matches}
      keyExtractor={({ site }) => site.id}
      paddingHorizontal={SPACING.gutter - SPACING.gap}
      emptyText="No sites match. You can add a site under Landing Sites."
      renderItem={({ item }) => <SiteRow {...item} onPress={() => onSelect(item.site)} />}
    />
  );
}
