import { fromByteArray } from "base64-js";

import { selectBookPhotos } from "../../domain/Book/selectBookPhotos";
import type { AssetReader, DeviceServices } from "../../types/deviceServices";
import { ignoreError } from "../../utils/ignoreError";
import { advanceTask, type TaskControl } from "../Files/taskControl";
import { listPhotoNames } from "../Photos/photoFiles";
import { getVoyagePath, TEMPORARY_DIRECTORY } from "../Storage/storagePaths";
import type { BookImages, BookSource } from "./bookContent";

/** About 250 dots per inch at half the width of the page. */
const MAX_PHOTO_EDGE_PX = 900;
const SCALED_PHOTO_PATH = `${TEMPORARY_DIRECTORY}/book-photo.jpg`;

async function readIllustration(assetReader: AssetReader, asset: number): Promise<string> {
  return `data:image/webp;base64,${await assetReader.readBase64(asset)}`;
}

/** Returns undefined for a photo that cannot be scaled, so that one damaged file does not prevent the book. */
async function readScaledPhoto({ fileStorage, imageResizer }: DeviceServices, path: string) {
  const scaledUri = await imageResizer
    .resizeToJpeg(fileStorage.getUri(path), MAX_PHOTO_EDGE_PX)
    .catch(ignoreError);
  if (scaledUri === undefined) return undefined;
  await fileStorage.moveFromUri(scaledUri, SCALED_PHOTO_PATH);
  const bytes = await fileStorage.readBytes(SCALED_PHOTO_PATH);
  await fileStorage.remove(SCALED_PHOTO_PATH);
  return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
}

async function readPhotos(services: DeviceServices, { voyage, journey }: BookSource, task: TaskControl) {
  const storedNames = new Set(await listPhotoNames(services.fileStorage, voyage.id));
  const selectedPhotos = selectBookPhotos(journey.days, storedNames);
  const photos = [];
  for (const [index, photo] of selectedPhotos.entries()) {
    const uri = await readScaledPhoto(services, getVoyagePath(voyage.id, photo.photoName));
    if (uri) photos.push({ ...photo, uri });
    await advanceTask(task, (index + 1) / selectedPhotos.length);
  }
  return photos;
}

export async function readBookImages(
  services: DeviceServices,
  source: BookSource,
  task: TaskControl,
): Promise<BookImages> {
  const speciesUris = new Map<string, string>();
  for (const { speciesId } of source.journey.tally.species) {
    const images = source.speciesImages.get(speciesId);
    if (images) speciesUris.set(speciesId, await readIllustration(services.assetReader, images.thumbnail));
  }
  return {
    speciesUris,
    coverUri: await readIllustration(services.assetReader, source.coverAsset),
    photos: await readPhotos(services, source, task),
  };
}
