import type { Browser, Locator, Page } from "playwright-core";

/** The state in which the app opens: no voyage, a new voyage, or the sample voyage. */
export type InitialData = "none" | "emptyVoyage" | "sampleVoyage";

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** 13:42 on day 5 of the sample voyage. */
const START_TIME = "2027-01-09T16:42:00.000Z";
const LOAD_TIMEOUT_MS = 300_000;
const CONTROL_ROLES = ["button", "link", "radio", "switch", "checkbox"] as const;

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Operates the app as a user does. Where several elements match, the topmost (last) one is used. */
function createAppDriver(page: Page) {
  const errors: string[] = [];
  page.on("pageerror", (error) => errors.push(error.message));

  function findControl(name: string | RegExp): Locator {
    const locators = CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }));
    return locators.reduce((union, locator) => union.or(locator)).last();
  }

  function findText(text: string | RegExp): Locator {
    return page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  return {
    page,
    /** The messages of uncaught errors. */
    errors,
    findControl,
    findText,

    /** Presses the controls with these accessible names, in order. */
    async pressControls(...names: (string | RegExp)[]): Promise<void> {
      for (const name of names) await findControl(name).click();
    },

    fillField: (label: string, text: string) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text),

    async pickDateTime(label: string, value: string): Promise<void> {
      await findControl(label).click();
      await page.getByTestId("date-time-picker").fill(value);
      await findControl(label).click();
    },

    async chooseFiles(controlName: string, filePaths: string[]): Promise<void> {
      const [fileChooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        findControl(controlName).click(),
      ]);
      await fileChooser.setFiles(filePaths);
    },

    scrollToText: (text: string | RegExp) =>
      findText(text).evaluate((element) => element.scrollIntoView({ block: "center" })),
    advanceClock: (durationMs: number) =>
      page.evaluate((shiftMs) => iceblink.actions.advanceClock(shiftMs), durationMs),
    fillDisk: () => page.evaluate(() => iceblink.actions.setDiskFull(true)),
    denyPermissions: () => page.evaluate(() => iceblink.actions.setPermissionsDenied(true)),

    async openGuideDashboard(): Promise<void> {
      await page.evaluate(() => iceblink.actions.unlockGuideMode());
      await findControl("Guide").click();
    },
  };
}

async function loadInitialData(page: Page, initialData: InitialData): Promise<void> {
  if (initialData === "sampleVoyage") await page.evaluate(() => iceblink.actions.loadSampleVoyage());
  if (initialData !== "emptyVoyage") return;
  await page.evaluate((content) => iceblink.stores.voyages.createVoyage(content), {
    name: "Antarctic Peninsula",
    startDate: START_TIME.slice(0, 10),
    utcOffsets: [{ effectiveAt: START_TIME, offsetMinutes: -180 }],
    linkedVoyageIds: [],
  });
}

/** Opens the dev entry at `url` in a new browser profile of phone size. */
export async function openApp(
  browser: Browser,
  url: string,
  initialData: InitialData,
  deviceScaleFactor = 1,
): Promise<AppDriver> {
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor,
    locale: "en-GB",
    timezoneId: "America/Argentina/Ushuaia",
    reducedMotion: "reduce",
  });
  const driver = createAppDriver(page);
  await page.goto(`${url}?now=${START_TIME}`, { timeout: LOAD_TIMEOUT_MS });
  await driver.findControl("Start a voyage").waitFor({ timeout: LOAD_TIMEOUT_MS });
  await loadInitialData(page, initialData);
  return driver;
}
