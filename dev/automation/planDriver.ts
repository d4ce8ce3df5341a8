import type { DayItemContent } from "../fixtures/busyDay";
import type { AppDriver } from "./appDriver";

/** The ship date on which the driver opens the app. */
export const TODAY = "2027-01-09";

export async function addDayItems({ page }: AppDriver, contents: DayItemContent[]): Promise<void> {
  const items = contents.map((content, sortOrder) => ({
    date: TODAY,
    status: "planned" as const,
    sortOrder,
    ...content,
  }));
  await page.evaluate((newItems) => {
    const { voyageId, schedule } = iceblink.stores.voyages.getState().activeRecords;
    return schedule.saveRecords(() =>
      newItems.map((item) => ({ ...item, voyageId, id: crypto.randomUUID() })),
    );
  }, items);
}

export async function openSchedule(app: AppDriver): Promise<void> {
  await app.openGuideDashboard();
  await app.pressControls("Schedule");
}

/** Passes PNG `images` to the browser's stand-in for the camera. */
export function scanImages({ page }: AppDriver, images: Buffer[]): Promise<void> {
  const files = images.map((buffer, index) => ({ name: `${index}.png`, mimeType: "image/png", buffer }));
  return page.getByTestId("qr-images").setInputFiles(files);
}
