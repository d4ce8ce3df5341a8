import { useRef, useState } from "react";
import { useServices, useStores } from "../../contexts/AppContext";
import { createFrameCollector } from "../../domain/Plan/createFrameCollector";
import { decodePlan, parseFrame, type PlanFrame } from "../../domain/Plan/planFrames";
import { ImportRefusedError } from "../../domain/Sync/importRefusal";
import { preparePlanImport } from "../../stores/Plan/preparePlanImport";
import type { PendingImport } from "../../stores/Sync/prepareImport";
import type { CalendarDate } from "../../types/time";

export type ScanProblem = "damaged" | "newerVersion" | "outdated" | "failed";

type ScanResult =
  | { status: "ready"; date: CalendarDate; pendingImport: PendingImport }
  | { status: "refused"; problem: ScanProblem };

function toScanProblem(error: unknown): ScanProblem {
  if (!(error instanceof ImportRefusedError)) return "failed";
  return error.reason === "newerVersion" ? "newerVersion" : "damaged";
}

/** Collects scanned codes until they make a whole plan, then validates it. `result` is null until then. */
export function usePlanScanner() {
  const { fileStorage, hapticFeedback } = useServices();
  const stores = useStores();
  // The camera reports codes faster than React renders, so the collector is a ref. It is null once scanning ends.
  const collectorRef = useRef<ReturnType<typeof createFrameCollector> | null>(createFrameCollector());
  const [frames, setFrames] = useState<readonly PlanFrame[]>([]);
  const [hasForeignCode, setHasForeignCode] = useState(false);
  const [result, setResult] = useState<ScanResult | null>(null);

  async function preparePlan(planFrames: readonly PlanFrame[]): Promise<ScanResult> {
    const plan = decodePlan(planFrames);
    const pendingImport = await preparePlanImport(fileStorage, stores, plan);
    if (pendingImport.isOutdated) return { status: "refused", problem: "outdated" };
    return { status: "ready", date: plan.date, pendingImport };
  }

  async function receiveCode(text: string): Promise<void> {
    const collectFrame = collectorRef.current;
    if (!collectFrame) return;
    try {
      const frame = parseFrame(text);
      setHasForeignCode(!frame);
      const planFrames = frame && collectFrame(frame);
      if (!planFrames) return;
      hapticFeedback.playPattern("light");
      setFrames(planFrames);
      if (planFrames.length < frame.count) return;
      collectorRef.current = null;
      setResult(await preparePlan(planFrames));
    } catch (error) {
      collectorRef.current = null;
      hapticFeedback.playPattern("error");
      setResult({ status: "refused", problem: toScanProblem(error) });
    }
  }

  function restartScan(): void {
    collectorRef.current = createFrameCollector();
    setFrames([]);
    setHasForeignCode(false);
    setResult(null);
  }

  return { frames, hasForeignCode, result, receiveCode, restartScan };
}
