import { useEffect, useState } from "react";

import { useStores } from "../../contexts/AppContext";
import { NewerFormatError } from "../../services/Storage/jsonStorage";

type LoadStatus = "loading" | "loaded" | "failed" | "newerFormat";

export function useStoreLoading() {
  const { loadStores } = useStores();
  const [status, setStatus] = useState<LoadStatus>("loading");

  useEffect(() => {
    if (status !== "loading") return;
    loadStores().then(
      () => setStatus("loaded"),
      (error: unknown) => setStatus(error instanceof NewerFormatError ? "newerFormat" : "failed"),
    );
  }, [loadStores, status]);

  return { status, retryLoading: () => setStatus("loading") };
}
