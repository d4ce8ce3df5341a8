import { startPopulatedDevice } from "../helpers/populatedDevice";
import { EXCHANGE_ACTIONS } from "./exchangeActions";
import { GUIDE_ACTIONS } from "./guideActions";
import { injectFaultAtEachOperation, listChangedKeys } from "./injectFaults";
import { TRAVELLER_ACTIONS } from "./travellerActions";

// An action runs on startPopulatedDevice. `runAction(device, input)` rejects unless the app confirms the change to the
// user; the optional `prepareInput(device)` runs first, without faults, and returns `input`.
const ACTIONS = Object.entries({ ...TRAVELLER_ACTIONS, ...GUIDE_ACTIONS, ...EXCHANGE_ACTIONS });

let baseDevice;

beforeAll(async () => {
  baseDevice = await startPopulatedDevice();
});

describe.each(["diskFull", "termination"])("%s at each file operation", (kind) => {
  describe.each(ACTIONS)("of %s", (_name, action) => {
    let result;

    beforeAll(async () => {
      result = await injectFaultAtEachOperation(baseDevice, action, kind);
      if (result.operationCount === 0) throw new Error("operationCount is 0: the action writes nothing");
    });

    it("leaves every file readable", () => {
      expect(result.trials.filter((trial) => trial.hasCorruptFile)).toEqual([]);
    });

    it("leaves each record in its old or its new version", () => {
      const { trials, initialValues, expectedValues } = result;

      const damagedKeys = trials.flatMap(({ values }) =>
        listChangedKeys(values, initialValues).filter((key) => values[key] !== expectedValues[key]),
      );

      expect(damagedKeys).toEqual([]);
    });

    it("loses no confirmed change", () => {
      const confirmedTrials = result.trials.filter((trial) => trial.isConfirmed);

      expect(confirmedTrials.flatMap(({ values }) => listChangedKeys(values, result.expectedValues))).toEqual(
        [],
      );
    });

    it("leaves no photo without a record or a draft", () => {
      expect(result.trials.flatMap((trial) => trial.orphanedPhotos)).toEqual([]);
    });

    it("leaves no record or draft without its photo", () => {
      expect(result.trials.flatMap((trial) => trial.missingPhotos)).toEqual([]);
    });

    it("lets a retry complete the change", () => {
      const { trials, expectedValues } = result;

      expect(trials.flatMap((trial) => listChangedKeys(trial.valuesAfterRetry, expectedValues))).toEqual([]);
    });
  });
});
