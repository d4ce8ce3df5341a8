import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../components/Common/Button";
import { EmptyState } from "../components/Common/EmptyState";
import { OptionPills } from "../components/Common/OptionPills";
import { Screen } from "../components/Common/Screen";
import { SightingList } from "../components/Sightings/SightingList";
import { getSpeciesIds, isOwnSighting } from "../domain/Sightings/selectSightings";
import { useOpenSightingForm } from "../hooks/Sightings/useOpenSightingForm";
import { useSightings } from "../hooks/Sightings/useSightings";
import type { ScreenProps } from "../types/navigation";
import type { Sighting } from "../types/sighting";
import { formatNumber, joinParts } from "../utils/formatText";

const ORIGIN_OPTIONS = [
  { value: null, label: "All" },
  { value: "local", label: "Mine" },
  { value: "imported", label: "Imported" },
] as const;

/** "Logged" and "species" count the user's own sightings, as on Home and in Journey. */
function describeSightings(sightings: readonly Sighting[]): string {
  const ownCount = sightings.filter(isOwnSighting).length;
  const importedCount = sightings.length - ownCount;
  const loggedText = `${formatNumber(ownCount)} logged`;
  if (importedCount === 0) return joinParts(loggedText, `${getSpeciesIds(sightings).size} species`);
  return joinParts(ownCount > 0 && loggedText, `${formatNumber(importedCount)} imported`);
}

export function MySightingsScreen({ navigation }: ScreenProps<"MySightings">) {
  const allSightings = useSightings();
  const openSightingForm = useOpenSightingForm();
  const [selectedOrigin, setSelectedOrigin] = useState<Sighting["origin"] | null>(null);
  const hasImported = !allSightings.every(isOwnSighting);
  const origin = hasImported ? selectedOrigin : null;
  const sightings = useMemo(
    () => allSightings.filter((sighting) => origin === null || sighting.origin === origin),
    [allSightings, origin],
  );

  return (
    <Screen
      title="My Sightings"
      subtitle={describeSightings(sightings)}
      isScrolling={false}
      footer={<Button label="Log sighting" icon="add-circle" onPress={openSightingForm} />}
    >
      {hasImported && (
        <View style={styles.filter}>
          <OptionPills options={ORIGIN_OPTIONS} value={origin} onChange={setSelectedOrigin} />
        </View>
      )}
      <SightingList
        key={origin}
        sightings={sightings}
        emptyState={
          <EmptyState
            speciesId="gentoo-penguin"
            title="Eyes on the horizon"
            message="No sightings yet – tap a species to log one."
          >
            <Button
              label="Browse species"
              icon="book"
              variant="outlined"
              onPress={() => navigation.navigate("SpeciesList")}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingTop: 6 },
});
