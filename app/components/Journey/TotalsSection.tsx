import type { Journey } from "../../domain/Journey/buildJourney";
import { buildJourneyStatistics } from "../../domain/Journey/buildJourneyStatistics";
import { useSetting } from "../../hooks/Common/useSetting";
import { GradientTile } from "../Common/GradientTile";
import { TileGrid } from "../Common/TileGrid";

interface TotalsSectionProps {
  journey: Journey;
}

const TILES = [
  { name: "distance", gradient: "blue", icon: "boat" },
  { name: "species", gradient: "raspberry", icon: "paw" },
  { name: "landings", gradient: "teal", icon: "footsteps" },
  { name: "latitude", gradient: "indigo", icon: "compass" },
] as const;

export function TotalsSection({ journey }: TotalsSectionProps) {
  const statistics = buildJourneyStatistics(journey, useSetting("units"));

  return (
    <TileGrid>
      {TILES.map(({ name, gradient, icon }) => (
        <GradientTile
          key={name}
          layout="statistic"
          gradient={gradient}
          icon={icon}
          title={statistics[name].value}
          subtitle={statistics[name].label}
        />
      ))}
    </TileGrid>
  );
}
