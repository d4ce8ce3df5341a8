import type { FileStorage } from "../../types/deviceServices";
import { advanceTask, type TaskControl } from "../Files/taskControl";
import { removePhotos } from "../Photos/photoFiles";
import { getVoyagePath } from "../Storage/storagePaths";

export interface IncomingPhoto {
  /** A validated element of `Sighting.photos`. */
  photoName: string;
  readBytes(): Promise<Uint8Array>;
}

/** No sighting refers to it, so the next load removes it after an interruption. */
const PARTIAL_PHOTO_NAME = "photos/import.tmp";

/** Copies all of `photos` or none. A photo gets its name only when it is complete. */
export async function copyPhotos(
  fileStorage: FileStorage,
  voyageId: string,
  photos: readonly IncomingPhoto[],
  task: TaskControl,
): Promise<void> {
  const partialPath = getVoyagePath(voyageId, PARTIAL_PHOTO_NAME);
  try {
    await fileStorage.remove(partialPath);
    for (const [index, { photoName, readBytes }] of photos.entries()) {
      await fileStorage.appendBytes(partialPath, await readBytes());
      await fileStorage.move(partialPath, getVoyagePath(voyageId, photoName));
      await advanceTask(task, (index + 1) / photos.length);
    }
  } catch (error) {
    await removePhotos(fileStorage, voyageId, [
      PARTIAL_PHOTO_NAME,
      ...photos.map(({ photoName }) => photoName),
    ]);
    throw error;
  }
}
