import { useFormState } from "react-hook-form";

import { formatCoordinates } from "../../domain/Geo/formatGeo";
import { isWithinFixAge } from "../../domain/Sightings/sightingPosition";
import { toInstant, toShipDate, toShipTime } from "../../domain/Time/shipTime";
import { useDraftPosition } from "../../hooks/Sightings/useDraftPosition";
import type { SightingForm } from "../../hooks/Sightings/useSightingDraft";
import { useLocationStatus } from "../../hooks/Tracking/usePosition";
import { useShipTime } from "../../hooks/Voyage/useShipTime";
import { Banner } from "../Common/Banner";
import { DateTimeField } from "../Common/DateTimeField";

interface TimeAndPositionFieldsProps {
  form: SightingForm;
}

function explainMissingPosition(isCurrentTime: boolean, isLocationAvailable: boolean): string {
  if (!isCurrentTime) return "The track doesn't cover that time.";
  return isLocationAvailable ? "Waiting for a GPS fix." : "Precise location is off.";
}

export function TimeAndPositionFields({ form }: TimeAndPositionFieldsProps) {
  const { utcOffsets, now } = useShipTime();
  const isLocationAvailable = useLocationStatus() === "granted";
  const { observedAt, position, changeTime } = useDraftPosition(form);
  const error = useFormState({ control: form.control, name: "observedAt" }).errors.observedAt?.message;
  const date = toShipDate(utcOffsets, observedAt);
  const time = toShipTime(utcOffsets, observedAt);

  return (
    <>
      <DateTimeField
        mode="date"
        label="Date"
        value={date}
        onChange={(nextDate) => changeTime(toInstant(utcOffsets, nextDate, time))}
      />
      <DateTimeField
        mode="time"
        label="Time"
        annotation="Ship time"
        value={time}
        error={error}
        onChange={(nextTime) => changeTime(toInstant(utcOffsets, date, nextTime))}
      />
      {position ? (
        <Banner tone="success" icon="location" title={formatCoordinates(position)} />
      ) : (
        <Banner
          tone="neutral"
          icon="location-outline"
          title="No position"
          message={`${explainMissingPosition(isWithinFixAge(observedAt, now), isLocationAvailable)} You can save without one.`}
        />
      )}
    </>
  );
}
