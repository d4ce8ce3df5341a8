import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../components/Common/Button";
import { OptionPills } from "../components/Common/OptionPills";
import { Screen } from "../components/Common/Screen";
import { SearchField } from "../components/Common/SearchField";
import { SiteList } from "../components/Sites/SiteList";
import { SPACING } from "../constants/layout";
import { useSiteSearch } from "../hooks/Sites/useSiteSearch";
import { SITE_REGIONS, type SiteRegion } from "../types/landingSite";
import type { ScreenProps } from "../types/navigation";
import { formatCount, joinParts } from "../utils/formatText";

const REGION_OPTIONS = [
  { value: null, label: "All" },
  ...SITE_REGIONS.map((region) => ({ value: region, label: region })),
];

export function LandingSitesScreen({ navigation }: ScreenProps<"LandingSites">) {
  const [query, setQuery] = useState("");
  const [region, setRegion] = useState<SiteRegion | null>(null);
  const { matches, hasOrigin } = useSiteSearch(query);
  const regionMatches = matches.filter(({ site }) => region === null || site.region === region);

  return (
    <Screen
      title="Landing Sites"
      subtitle={joinParts(
        formatCount(regionMatches.length, "site"),
        query === "" && (hasOrigin ? "nearest first" : "A to Z"),
      )}
      isScrolling={false}
      footer={
        <Button label="Add site" icon="add-circle" onPress={() => navigation.navigate("LandingSiteForm")} />
      }
    >
      <View style={styles.search}>
        <SearchField label="Search sites" placeholder="Site name" value={query} onChangeText={setQuery} />
      </View>
      <OptionPills options={REGION_OPTIONS} value={region} onChange={setRegion} />
      <SiteList matches={regionMatches} filterKey={`${region}:${query}`} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap, paddingBottom: 6 },
});
