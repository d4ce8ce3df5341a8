import { useServices, useStores } from "../../contexts/AppContext";
import { hasVoyageEnded } from "../../domain/Time/calendar";
import { getOffsetMinutes, toShipTime } from "../../domain/Time/shipTime";
import { reviseShipTime } from "../../domain/Voyage/reviseShipTime";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { useSetting } from "../../hooks/Common/useSetting";
import { useGuideAccess } from "../../hooks/Guide/useGuideAccess";
import { useShipTime } from "../../hooks/Voyage/useShipTime";
import type { Voyage } from "../../types/voyage";
import { Banner } from "../Common/Banner";
import { Button } from "../Common/Button";

interface ShipTimePromptProps {
  voyage: Voyage;
}

/** Asks once per new phone offset whether the phone or the stored ship time is right. */
export function ShipTimePrompt({ voyage }: ShipTimePromptProps) {
  const { clock } = useServices();
  const { voyages, settings } = useStores();
  const { utcOffsets, now, today } = useShipTime();
  const { checkGuideAccess } = useGuideAccess();
  const dismissedOffsetMinutes = useSetting("dismissedOffsetMinutes");
  const offsetMinutes = clock.getUtcOffsetMinutes();
  const phoneOffset = { effectiveAt: now, offsetMinutes };
  const adoptPhoneTime = useAsyncAction(() =>
    voyages.updateVoyage(voyage.id, { utcOffsets: reviseShipTime(voyage, phoneOffset) }),
  );
  const keepShipTime = useAsyncAction(() =>
    settings.updateSettings({ dismissedOffsetMinutes: offsetMinutes }),
  );

  const isSettled =
    offsetMinutes === getOffsetMinutes(utcOffsets, now) || offsetMinutes === dismissedOffsetMinutes;
  if (isSettled || hasVoyageEnded(voyage, today)) return null;
  return (
    <Banner
      icon="time"
      title="What time is it on board?"
      message="Your phone's clock differs from ship time."
    >
      <Button
        label={`${toShipTime([phoneOffset], now)}, as on my phone`}
        variant="neutral"
        onPress={() => checkGuideAccess("change ship time") && adoptPhoneTime.runAction()}
      />
      <Button
        label={`${toShipTime(utcOffsets, now)}, keep ship time`}
        variant="neutral"
        onPress={keepShipTime.runAction}
      />
    </Banner>
  );
}
