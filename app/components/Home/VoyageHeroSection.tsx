import { hasVoyageEnded } from "../../domain/Time/calendar";
import { formatVoyageProgress } from "../../domain/Time/formatTime";
import { toShipTime } from "../../domain/Time/shipTime";
import { useShipTime } from "../../hooks/Voyage/useShipTime";
import type { Voyage } from "../../types/voyage";
import { joinParts } from "../../utils/formatText";
import { HeroSection } from "./HeroSection";

interface VoyageHeroSectionProps {
  voyage: Voyage;
}

export function VoyageHeroSection({ voyage }: VoyageHeroSectionProps) {
  const { utcOffsets, now, today } = useShipTime();
  const shipTimeText = !hasVoyageEnded(voyage, today) && `${toShipTime(utcOffsets, now)}\u00a0ship\u00a0time`;
  return (
    <HeroSection
      title={voyage.name}
      subtitle={joinParts(formatVoyageProgress(voyage, today), voyage.shipName, shipTimeText)}
    />
  );
}
