import type { DeviceServices, FileStorage } from "../../types/deviceServices";
import { ignoreError } from "../../utils/ignoreError";
import { getVoyagePath } from "../Storage/storagePaths";

const MAX_PHOTO_EDGE_PX = 1600;
const PHOTOS_DIRECTORY_NAME = "photos";

type PhotoServices = Pick<DeviceServices, "fileStorage" | "imageResizer" | "cryptoProvider">;

export function getPhotoUri(fileStorage: FileStorage, voyageId: string, photoName: string): string {
  return fileStorage.getUri(getVoyagePath(voyageId, photoName));
}

/** Resizes the image at `sourceUri` into the voyage directory and returns its photo name. */
export async function storePhoto(
  services: PhotoServices,
  voyageId: string,
  sourceUri: string,
): Promise<string> {
  const photoName = `${PHOTOS_DIRECTORY_NAME}/${services.cryptoProvider.createUuid()}.jpg`;
  const resizedUri = await services.imageResizer.resizeToJpeg(sourceUri, MAX_PHOTO_EDGE_PX);
  await services.fileStorage.moveFromUri(resizedUri, getVoyagePath(voyageId, photoName));
  return photoName;
}

/** Never rejects: `removeUnreferencedPhotos` removes what remains at the next load. */
export async function removePhotos(
  fileStorage: FileStorage,
  voyageId: string,
  photoNames: readonly string[],
) {
  for (const photoName of photoNames) {
    await fileStorage.remove(getVoyagePath(voyageId, photoName)).catch(ignoreError);
  }
}

export async function listPhotoNames(fileStorage: FileStorage, voyageId: string): Promise<string[]> {
  const fileNames = await fileStorage.listNames(getVoyagePath(voyageId, PHOTOS_DIRECTORY_NAME));
  return fileNames.map((fileName) => `${PHOTOS_DIRECTORY_NAME}/${fileName}`);
}

export async function removeUnreferencedPhotos(
  fileStorage: FileStorage,
  voyageId: string,
  referencedNames: ReadonlySet<string>,
): Promise<void> {
  const photoNames = await listPhotoNames(fileStorage, voyageId);
  const unreferencedNames = photoNames.filter((photoName) => !referencedNames.has(photoName));
  await removePhotos(fileStorage, voyageId, unreferencedNames);
}
