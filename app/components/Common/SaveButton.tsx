import { SAVE_ERROR_MESSAGE, SAVE_ERROR_TITLE } from "../../constants/messages";
import type { SaveAction } from "../../hooks/Common/useSaveAction";
import { useVoiceOverAnnouncement } from "../../hooks/Common/useVoiceOverAnnouncement";
import { Banner } from "./Banner";
import { Button } from "./Button";

interface SaveButtonProps {
  label: string;
  action: SaveAction;
}

/** A form's main button, with the save error above it until the next attempt. */
export function SaveButton({ label, action }: SaveButtonProps) {
  useVoiceOverAnnouncement(action.hasFailed ? SAVE_ERROR_TITLE : undefined);

  return (
    <>
      {action.hasFailed && <Banner tone="danger" title={SAVE_ERROR_TITLE} message={SAVE_ERROR_MESSAGE} />}
      <Button label={label} icon="checkmark-circle" isBusy={action.isRunning} onPress={action.runAction} />
    </>
  );
}
