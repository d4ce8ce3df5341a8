import { View } from "react-native";
import { SPECIES_REGION_LABELS } from "../../constants/speciesLabels";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useLikelySpecies } from "../../hooks/Species/useLikelySpecies";
import type { Locality } from "../../types/identification";
import { joinParts } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { ChipButton } from "../Common/ChipButton";
import { SectionTitle } from "../Common/SectionTitle";
import { SpeciesCarousel } from "../Species/SpeciesCarousel";

const CARD_COUNT = 8;

function describeLocality({ region, site }: Locality): string {
  if (!region) return "The wildlife that most voyages meet";
  return joinParts(SPECIES_REGION_LABELS[region], site && `near ${site.name}`);
}

export function LikelyHereSection() {
  const navigation = useAppNavigation();
  const { title, likelySpecies, locality } = useLikelySpecies();

  return (
    <View>
      <SectionTitle icon="sparkles" title={title}>
        <ChipButton
          label="View all"
          accessibleLabel={`View all: ${title}`}
          onPress={() => navigation.navigate("SpeciesList", { filter: "likely" })}
        />
      </SectionTitle>
      <AppText variant="secondary" color="textSecondary">
        {describeLocality(locality)}
      </AppText>
      <SpeciesCarousel speciesList={likelySpecies.slice(0, CARD_COUNT)} />
    </View>
  );
}
