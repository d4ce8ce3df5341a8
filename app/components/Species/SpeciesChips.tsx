import { SPECIES_GROUP_LABELS } from "../../constants/speciesLabels";
import type { Tone } from "../../constants/theme";
import { useLikelySpecies } from "../../hooks/Species/useLikelySpecies";
import type { Species } from "../../types/species";
import { Chip } from "../Common/Chip";
import { Row } from "../Common/Row";

interface SpeciesChipsProps {
  species: Species;
}

const STATUS_TONES: Record<NonNullable<Species["status"]>, Tone> = {
  "Least Concern": "success",
  "Near Threatened": "warning",
  Vulnerable: "warning",
  Endangered: "danger",
  "Critically Endangered": "danger",
  "Data Deficient": "neutral",
  "Not Evaluated": "neutral",
};

export function SpeciesChips({ species }: SpeciesChipsProps) {
  const { likelySpecies, locality } = useLikelySpecies();
  const isLikelyHere = locality.region !== undefined && likelySpecies.includes(species);
  return (
    <Row gap={6} isWrapping>
      <Chip label={SPECIES_GROUP_LABELS[species.group].singular} />
      {species.status && <Chip label={species.status} tone={STATUS_TONES[species.status]} />}
      {isLikelyHere && <Chip label="Likely here" tone="secondary" />}
    </Row>
  );
}
