import { randomBytes } from "node:crypto";

import sharp from "sharp";

import { HOUR_MS } from "../../../app/constants/units";
import { encodePlan } from "../../../app/domain/Plan/planFrames";
import { renderQrSvg } from "../../../app/domain/Plan/renderQrSvg";
import { createSyncFields } from "../../../app/domain/Records/syncFields";
import { combineRecords } from "../../../app/domain/Sync/syncRecords";
import { addMilliseconds } from "../../../app/domain/Time/instant";
import { SYNC_FORMAT_VERSION } from "../../../app/types/sync";
import type { AppDriver, InitialData } from "../../automation/appDriver";
import { addDayItems, openSchedule, scanImages, TODAY } from "../../automation/planDriver";
import { BUSY_DAY, type DayItemContent } from "../../fixtures/busyDay";
import type { Scenario } from "../scenario";

const ISSUED_AT = "2027-01-09T10:05:00.000Z";
const EDIT_CONTEXT = { now: ISSUED_AT, deviceId: crypto.randomUUID() };
const VOYAGE = {
  ...createSyncFields(crypto.randomUUID(), EDIT_CONTEXT),
  name: "Crossing the Circle",
  shipName: "MV Snow Petrel",
  startDate: "2027-01-04",
  endDate: "2027-01-16",
  utcOffsets: [{ effectiveAt: ISSUED_AT, offsetMinutes: -180 }],
  linkedVoyageIds: [],
};
const SCHEDULE = BUSY_DAY.map((content, sortOrder) => ({
  ...createSyncFields(crypto.randomUUID(), EDIT_CONTEXT),
  voyageId: VOYAGE.id,
  date: TODAY,
  status: "planned" as const,
  sortOrder,
  ...content,
}));

function buildCodes(exportedAt = ISSUED_AT): string[] {
  const records = combineRecords([{ schedule: SCHEDULE }]);
  const payload = {
    formatVersion: SYNC_FORMAT_VERSION,
    kind: "guide",
    exportedAt,
    voyage: VOYAGE,
    records,
  } as const;
  return encodePlan({ date: TODAY, payload }) ?? [];
}

async function scanCodes(app: AppDriver, codes: string[]): Promise<void> {
  const images = codes.map((code) =>
    sharp(Buffer.from(renderQrSvg(code)), { density: 360 })
      .png()
      .toBuffer(),
  );
  await app.pressControls("Scan the day's plan");
  await scanImages(app, await Promise.all(images));
}

function buildScanScenario(
  name: string,
  codes: string[],
  expectedText: string | RegExp,
  initialData: InitialData = "none",
): Scenario {
  return {
    name: `plan-scanner-${name}`,
    initialData,
    runSteps: (app) => scanCodes(app, codes).then(() => app.findText(expectedText).waitFor()),
  };
}

async function joinVoyage(app: AppDriver): Promise<void> {
  await scanCodes(app, buildCodes());
  await app.pressControls("Import", "Start tracking");
}

async function shareDay(app: AppDriver, items: DayItemContent[]): Promise<void> {
  await addDayItems(app, items);
  await openSchedule(app);
  await app.pressControls("Share");
}

export const scenarios: Scenario[] = [
  { name: "plan-code-cycling", initialData: "emptyVoyage", runSteps: (app) => shareDay(app, BUSY_DAY) },
  {
    name: "plan-code-too-long",
    initialData: "emptyVoyage",
    runSteps(app) {
      const items = [...BUSY_DAY, ...BUSY_DAY, ...BUSY_DAY];
      return shareDay(
        app,
        items.map((item) => ({ ...item, notes: randomBytes(360).toString("base64") })),
      );
    },
  },
  {
    name: "plan-scanner-start",
    initialData: "none",
    runSteps: (app) => app.pressControls("Scan the day's plan"),
  },
  {
    name: "plan-scanner-denied",
    initialData: "none",
    runSteps: (app) => app.denyPermissions().then(() => app.pressControls("Scan the day's plan")),
  },
  buildScanScenario("progress", buildCodes().slice(1, 3), /^2 of/),
  buildScanScenario("foreign", ["WIFI:S:Ship;;"], "That isn't an Iceblink plan"),
  buildScanScenario(
    "damaged",
    buildCodes().map((code) => code.slice(0, -8)),
    "This code can't be read",
  ),
  buildScanScenario("preview-join", buildCodes(), "Import"),
  buildScanScenario("preview-choice", buildCodes(), "Import", "emptyVoyage"),
  {
    name: "plan-scanner-switch-voyage",
    initialData: "emptyVoyage",
    runSteps: (app) => scanCodes(app, buildCodes()).then(() => app.pressControls("Import")),
  },
  {
    name: "plan-scanner-outdated",
    initialData: "none",
    async runSteps(app) {
      await joinVoyage(app);
      await scanCodes(app, buildCodes(addMilliseconds(ISSUED_AT, -HOUR_MS)));
      await app.findText("You have a newer plan").waitFor();
    },
  },
  {
    name: "plan-imported-home",
    initialData: "none",
    async runSteps(app) {
      await joinVoyage(app);
      await app.pressControls("Back");
      await app.scrollToText(VOYAGE.name);
    },
  },
];
