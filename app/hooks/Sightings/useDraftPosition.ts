import { useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";

import { useStores } from "../../contexts/AppContext";
import { findTrackPosition, getFreshPosition, isWithinFixAge } from "../../domain/Sightings/sightingPosition";
import type { Instant } from "../../types/time";
import { usePositionWatch } from "../Tracking/usePosition";
import { useVoyageRecords } from "../Voyage/useVoyageRecords";
import { USER_EDIT, type SightingForm } from "./useSightingDraft";

/** Keeps the draft's position in step with its time, and fills it in when the first fix arrives. */
export function useDraftPosition({ control, getValues, setValue }: SightingForm) {
  const { position: positionStore } = useStores();
  const { track } = useVoyageRecords();
  const [observedAt, position] = useWatch({ control, name: ["observedAt", "position"] });
  const originalRef = useRef({ observedAt, position });

  usePositionWatch();
  useEffect(
    () =>
      positionStore.subscribe(({ latestFix }) => {
        const freshPosition = getFreshPosition(latestFix, getValues("observedAt"));
        if (freshPosition && !getValues("position")) setValue("position", freshPosition);
      }),
    [positionStore, getValues, setValue],
  );

  function changeTime(instant: Instant) {
    const original = originalRef.current;
    const nextPosition =
      findTrackPosition(track.getState().points, instant) ??
      (isWithinFixAge(original.observedAt, instant) ? original.position : null) ??
      getFreshPosition(positionStore.getState().latestFix, instant);
    setValue("observedAt", instant, USER_EDIT);
    setValue("position", nextPosition, USER_EDIT);
  }

  return { observedAt, position, changeTime };
}
