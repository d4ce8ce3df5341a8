import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../components/Common/Button";
import { EmptyState } from "../components/Common/EmptyState";
import { OptionPills } from "../components/Common/OptionPills";
import { Screen } from "../components/Common/Screen";
import { SearchField } from "../components/Common/SearchField";
import { SpeciesCard } from "../components/Species/SpeciesCard";
import { SPACING } from "../constants/layout";
import { SPECIES_GROUP_LABELS } from "../constants/speciesGroups";
import { searchSpecies } from "../content/searchSpecies";
import { SPECIES_CATALOG } from "../content/speciesCatalog";
import { useBottomPadding } from "../hooks/Common/useBottomPadding";
import { useSeenSpeciesIds } from "../hooks/Sightings/useSightings";
import type { ScreenProps } from "../types/navigation";
import { SPECIES_GROUPS, type Species, type SpeciesGroup } from "../types/species";

const GROUP_OPTIONS = [
  { value: null, label: "All" },
  ...SPECIES_GROUPS.map((group) => ({ value: group, label: SPECIES_GROUP_LABELS[group].plural })),
];
const CELL_PADDING = SPACING.gap / 2;

export function SpeciesListScreen({ navigation }: ScreenProps<"SpeciesList">) {
  const seenSpeciesIds = useSeenSpeciesIds();
  const bottomPadding = useBottomPadding();
  const listRef = useRef<FlashListRef<Species>>(null);
  const [query, setQuery] = useState("");
  const [group, setGroup] = useState<SpeciesGroup | null>(null);
  const matches = searchSpecies(query).filter((species) => group === null || species.group === group);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query, group]);

  return (
    <Screen
      title="Species"
      subtitle={
        seenSpeciesIds.size > 0
          ? `${seenSpeciesIds.size} of ${SPECIES_CATALOG.length} seen`
          : `${SPECIES_CATALOG.length} to discover`
      }
      isScrolling={false}
    >
      <View style={styles.search}>
        <SearchField
          label="Search species"
          placeholder="Common or scientific name"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <OptionPills options={GROUP_OPTIONS} value={group} onChange={setGroup} />
      <FlashList
        ref={listRef}
        testID="species-list"
        data={matches}
        numColumns={2}
        keyExtractor={(species) => species.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[styles.list, bottomPadding]}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <SpeciesCard species={item} isSeen={seenSpeciesIds.has(item.id)} style={styles.card} />
          </View>
        )}
        ListEmptyComponent={
          <View style={styles.empty}>
            <EmptyState
              speciesId="snow-petrel"
              title="No species match"
              message="Try fewer letters or another group, or describe what you saw."
            >
              <Button
                label="What did I see?"
                icon="sparkles"
                onPress={() => navigation.navigate("Identify")}
              />
            </EmptyState>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap, paddingBottom: 6 },
  list: { paddingHorizontal: SPACING.gutter - CELL_PADDING },
  cell: { flex: 1, padding: CELL_PADDING },
  card: { flex: 1 },
  empty: { padding: CELL_PADDING },
});
