import type { InitialData } from "../automation/appDriver";
import type { Scenario } from "./scenario";

/** A scenario whose `runSteps` start on the Guide Dashboard. */
export function buildGuideScenario(
  name: string,
  initialData: InitialData,
  runSteps?: Scenario["runSteps"],
): Scenario {
  return {
    name,
    initialData,
    async runSteps(app) {
      await app.openGuideDashboard();
      await runSteps?.(app);
    },
  };
}
