import { fromByteArray } from "base64-js";

import { selectBookPhotos } from "../../domain/Book/selectBookPhotos";
import type { AssetReader, DeviceServices } from "../../types/deviceServices";
import { ignoreError } from "../../utils/ignoreError";
import { advanceTask, type TaskControl } from "../Files/taskControl";
import { listPhotoNames } from "../Photos/photoFiles";
import { getVoyagePath, TEMPORARY_DIRECTORY } from "../Storage/storagePaths";
import type { BookImages, BookSource } from "./bookContent";

/** The first is about 250 dots per inch at half the width of the page. */
const PHOTO_EDGES_PX = [900, 720, 560, 400];
/** Android's WebView loads at most 15 MiB of HTML. The rest is for the maps and the illustrations. */
const MAX_TOTAL_PHOTO_URI_LENGTH = 9_000_000;
const SCALED_PHOTO_PATH = `${TEMPORARY_DIRECTORY}/book-photo.jpg`;

async function readIllustration(assetReader: AssetReader, asset: number): Promise<string> {
  return `data:image/webp;base64,${await assetReader.readBase64(asset)}`;
}

/** Returns undefined for a photo that cannot be scaled, so that one damaged file does not prevent the book. */
async function readScaledPhoto(
  { fileStorage, imageResizer }: DeviceServices,
  path: string,
  maxEdgePx: number,
) {
  const scaledUri = await imageResizer.resizeToJpeg(fileStorage.getUri(path), maxEdgePx).catch(ignoreError);
  if (scaledUri === undefined) return undefined;
  await fileStorage.moveFromUri(scaledUri, SCALED_PHOTO_PATH);
  const bytes = await fileStorage.readBytes(SCALED_PHOTO_PATH);
  await fileStorage.remove(SCALED_PHOTO_PATH);
  return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
}

/** Returns the largest version whose URI is within `maxLength`, or else the smallest. */
async function readFittingPhoto(services: DeviceServices, path: string, maxLength: number) {
  let uri: string | undefined;
  for (const maxEdgePx of PHOTO_EDGES_PX) {
    uri = await readScaledPhoto(services, path, maxEdgePx);
    if (uri === undefined || uri.length <= maxLength) break;
  }
  return uri;
}

async function readPhotos(services: DeviceServices, { voyage, journey }: BookSource, task: TaskControl) {
  const storedNames = new Set(await listPhotoNames(services.fileStorage, voyage.id));
  const selectedPhotos = selectBookPhotos(journey.days, storedNames);
  const photos = [];
  let remainingLength = MAX_TOTAL_PHOTO_URI_LENGTH;
  for (const [index, photo] of selectedPhotos.entries()) {
    const maxLength = remainingLength / (selectedPhotos.length - index);
    const uri = await readFittingPhoto(services, getVoyagePath(voyage.id, photo.photoName), maxLength);
    remainingLength -= uri?.length ?? 0;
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
