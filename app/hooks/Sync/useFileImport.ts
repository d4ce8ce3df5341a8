import { useState } from "react";
import { SAVE_ERROR_MESSAGE } from "../../constants/messages";
import { useServices, useStores } from "../../contexts/AppContext";
import { ImportRefusedError } from "../../domain/Sync/importRefusal";
import { readArchive } from "../../services/Sync/readArchive";
import { prepareImport, type PendingImport } from "../../stores/Sync/prepareImport";
import { useAsyncAction } from "../Common/useAsyncAction";
import { useCancellableTask } from "../Common/useCancellableTask";

const FAILURE_OPTIONS = { failureToast: { title: "Couldn't open the file", message: SAVE_ERROR_MESSAGE } };

/** Lets the user pick a file, and validates it. The result is either `pendingImport` or `refusal`. */
export function useFileImport() {
  const services = useServices();
  const stores = useStores();
  const [pendingImport, setPendingImport] = useState<PendingImport | null>(null);
  const [refusal, setRefusal] = useState<ImportRefusedError | null>(null);

  const validation = useCancellableTask(
    "Checking the file",
    async (task, uri: string) => {
      try {
        const source = await readArchive(services, uri, task);
        setPendingImport(await prepareImport(services.fileStorage, stores, source));
      } catch (error) {
        if (!(error instanceof ImportRefusedError)) throw error;
        services.hapticFeedback.playPattern("error");
        setRefusal(error);
      }
    },
    FAILURE_OPTIONS,
  );

  const selection = useAsyncAction(async () => {
    setRefusal(null);
    const uri = await services.documentPicker.pickDocument();
    if (uri !== null) await validation.runAction(uri);
  }, FAILURE_OPTIONS);

  return {
    pendingImport,
    refusal,
    chooseFile: selection.runAction,
    closePreview: () => setPendingImport(null),
  };
}
