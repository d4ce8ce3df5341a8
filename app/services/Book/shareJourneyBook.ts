import type { DeviceServices } from "../../types/deviceServices";
import { sharePdf } from "../Files/shareExport";
import { createSubtask, type TaskControl } from "../Files/taskControl";
import type { BookSource } from "./bookContent";
import { readBookImages } from "./readBookImages";
import { renderBookHtml } from "./renderBookHtml";

/** The part of the progress bar for scaling the photos. The rest is for the PDF renderer. */
const IMAGE_PROGRESS_FRACTION = 0.8;

export async function shareJourneyBook(
  services: DeviceServices,
  source: BookSource,
  task: TaskControl,
): Promise<void> {
  const images = await readBookImages(services, source, createSubtask(task, 0, IMAGE_PROGRESS_FRACTION));
  await sharePdf(
    services,
    [source.voyage.name, "journey book"],
    renderBookHtml({ ...source, ...images }),
    task,
  );
}
