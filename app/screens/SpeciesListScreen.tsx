import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../components/Common/Button";
import { EmptyState } from "../components/Common/EmptyState";
import { GradientTile } from "../components/Common/GradientTile";
import { OptionPills } from "../components/Common/OptionPills";
import { Screen } from "../components/Common/Screen";
import { SearchField } from "../components/Common/SearchField";
import { formatSeenCount } from "../components/Species/formatSeenCount";
import { SpeciesCard } from "../components/Species/SpeciesCard";
import { SPACING } from "../constants/layout";
import { SPECIES_GROUP_LABELS } from "../constants/speciesLabels";
import { searchSpecies } from "../content/searchSpecies";
import { useBottomPadding } from "../hooks/Common/useBottomPadding";
import { useSeenSpeciesIds } from "../hooks/Sightings/useSightings";
import { useLikelySpecies } from "../hooks/Species/useLikelySpecies";
import type { ScreenProps } from "../types/navigation";
import { SPECIES_GROUPS, type Species, type SpeciesGroup } from "../types/species";

type SpeciesFilter = SpeciesGroup | "all" | "likely";

const GROUP_OPTIONS = SPECIES_GROUPS.map((group) => ({
  value: group,
  label: SPECIES_GROUP_LABELS[group].plural,
}));
const CELL_PADDING = SPACING.gap / 2;

export function SpeciesListScreen({ navigation, route }: ScreenProps<"SpeciesList">) {
  const seenSpeciesIds = useSeenSpeciesIds();
  const bottomPadding = useBottomPadding();
  const listRef = useRef<FlashListRef<Species>>(null);
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<SpeciesFilter>(route.params?.filter ?? "all");
  const { title: likelyTitle, likelySpecies } = useLikelySpecies();
  const searchMatches = searchSpecies(query);
  const matches =
    filter === "likely"
      ? likelySpecies.filter((species) => searchMatches.includes(species))
      : searchMatches.filter((species) => filter === "all" || species.group === filter);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query, filter]);

  return (
    <Screen title="Species" subtitle={formatSeenCount(seenSpeciesIds.size)} isScrolling={false}>
      <View style={styles.search}>
        <SearchField
          label="Search species"
          placeholder="Common or scientific name"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <OptionPills<SpeciesFilter>
        options={[{ value: "all", label: "All" }, { value: "likely", label: likelyTitle }, ...GROUP_OPTIONS]}
        value={filter}
        onChange={setFilter}
      />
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
        ListHeaderComponent={
          query === "" ? (
            <View style={styles.fullWidthCell}>
              <GradientTile
                layout="wide"
                gradient="indigo"
                icon="sparkles"
                title="What did I see?"
                subtitle="Name it in four quick questions"
                onPress={() => navigation.navigate("Identify")}
              />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <View style={styles.fullWidthCell}>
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
  fullWidthCell: { padding: CELL_PADDING },
});
