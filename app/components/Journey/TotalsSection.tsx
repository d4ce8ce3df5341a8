import { formatDistanceValue, formatLatitude, UNIT_SYSTEMS } from "../../domain/Geo/formatGeo";
import type { Journey } from "../../domain/Journey/buildJourney";
import { useSetting } from "../../hooks/Common/useSetting";
import { formatNumber, pluralize } from "../../utils/formatText";
import { GradientTile } from "../Common/GradientTile";
import { TileGrid } from "../Common/TileGrid";

interface TotalsSectionProps {
  journey: Journey;
}

export function TotalsSection({ journey }: TotalsSectionProps) {
  const units = useSetting("units");
  const { distanceM, tally, landingCount, southernmostLat } = journey;

  return (
    <TileGrid>
      <GradientTile
        layout="statistic"
        gradient="blue"
        icon="boat"
        title={formatDistanceValue(distanceM, units)}
        subtitle={`${UNIT_SYSTEMS[units].distanceSymbol} sailed`}
      />
      <GradientTile
        layout="statistic"
        gradient="raspberry"
        icon="paw"
        title={formatNumber(tally.species.length)}
        subtitle="Species"
      />
      <GradientTile
        layout="statistic"
        gradient="teal"
        icon="footsteps"
        title={formatNumber(landingCount)}
        subtitle={pluralize(landingCount, "Landing")}
      />
      <GradientTile
        layout="statistic"
        gradient="indigo"
        icon="compass"
        title={southernmostLat === null ? "–" : formatLatitude(southernmostLat, 0)}
        subtitle="Furthest south"
      />
    </TileGrid>
  );
}
