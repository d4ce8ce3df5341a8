import { useMemo } from "react";
import { useServices } from "../../contexts/AppContext";
import { getPhoneOffset, toShipDate } from "../../domain/Time/shipTime";
import type { UtcOffset } from "../../types/time";
import { useNow } from "../Common/useNow";
import { useActiveVoyage } from "./useActiveVoyage";

/** The active voyage's ship time; the phone's offset if no voyage is active. */
export function useUtcOffsets(): readonly UtcOffset[] {
  const { clock } = useServices();
  const utcOffsets = useActiveVoyage()?.utcOffsets;
  return useMemo(() => utcOffsets ?? [getPhoneOffset(clock)], [utcOffsets, clock]);
}

/** Like `useUtcOffsets`, and renders again as time passes. */
export function useShipTime() {
  const utcOffsets = useUtcOffsets();
  const now = useNow();
  return { utcOffsets, now, today: toShipDate(utcOffsets, now) };
}
