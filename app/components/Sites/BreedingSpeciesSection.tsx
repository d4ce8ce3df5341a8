import { View } from "react-native";

import { findSpecies } from "../../content/speciesCatalog";
import { SectionTitle } from "../Common/SectionTitle";
import { SpeciesCarousel } from "../Species/SpeciesCarousel";

interface BreedingSpeciesSectionProps {
  speciesIds: readonly string[];
}

export function BreedingSpeciesSection({ speciesIds }: BreedingSpeciesSectionProps) {
  const breedingSpecies = speciesIds.flatMap((speciesId) => findSpecies(speciesId) ?? []);
  if (breedingSpecies.length === 0) return null;
  return (
    <View>
      <SectionTitle icon="egg" title="Known to breed here" />
      <SpeciesCarousel speciesList={breedingSpecies} />
    </View>
  );
}
