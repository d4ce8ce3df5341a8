import type { AppDriver, InitialData } from "../automation/appDriver";

/** One state of a screen, sheet or dialog. Each file in scenarios/ exports `scenarios`. */
export interface Scenario {
  name: string;
  initialData: InitialData;
  /** Leads from Home to the state. */
  runSteps?(app: AppDriver): Promise<unknown>;
}
