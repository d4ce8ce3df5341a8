import { usePositionRequest } from "../../hooks/Sites/usePositionRequest";
import type { Coordinates } from "../../types/position";
import { Banner } from "../Common/Banner";
import { Button } from "../Common/Button";
import { OpenSettingsButton } from "../Common/OpenSettingsButton";

interface MyPositionButtonProps {
  onPosition(position: Coordinates): void;
}

export function MyPositionButton({ onPosition }: MyPositionButtonProps) {
  const { status, requestPosition, cancelRequest } = usePositionRequest(onPosition);

  if (status === "waiting") {
    return (
      <Banner
        tone="secondary"
        icon="locate"
        title="Finding your position…"
        message="It's quickest under open sky."
      >
        <Button label="Stop" variant="neutral" onPress={cancelRequest} />
      </Banner>
    );
  }
  if (status === "unavailable") {
    return (
      <Banner icon="location" title="Location off" message="Allow precise location, or type the coordinates.">
        <OpenSettingsButton />
      </Banner>
    );
  }
  return (
    <>
      {status === "timedOut" && (
        <Banner title="No position yet" message="Try again under open sky, or type the coordinates." />
      )}
      <Button label="Use my position" variant="outlined" icon="locate" onPress={requestPosition} />
    </>
  );
}
