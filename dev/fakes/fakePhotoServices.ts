import type { FileStorage, ImageResizer, PhotoPicker, PhotoPickResult } from "../../app/types/deviceServices";

export interface FakePhotoPicker extends PhotoPicker {
  isDenied: boolean;
  /** The number of photos that the user selects; 0 cancels the picker. */
  selectionCount: number;
  pendingUris: string[];
  /** The picked photos whose full-size copies are still in the cache. */
  cachedUris: string[];
}

export function createFakePhotoPicker(): FakePhotoPicker {
  async function pickPhotos(maxCount: number): Promise<PhotoPickResult> {
    if (picker.isDenied) return { status: "denied" };
    const length = Math.min(maxCount, picker.selectionCount);
    const uris = Array.from({ length }, () => `picker://${crypto.randomUUID()}.heic`);
    picker.cachedUris.push(...uris);
    return { status: "picked", uris };
  }

  const picker: FakePhotoPicker = {
    isDenied: false,
    selectionCount: 1,
    pendingUris: [],
    cachedUris: [],
    pickPhotos,
    takePhoto: () => pickPhotos(1),
    getPendingPhotos: async () => picker.pendingUris.splice(0),
    async removeCopies(uris) {
      picker.cachedUris = picker.cachedUris.filter((uri) => !uris.includes(uri));
    },
  };
  return picker;
}

/** Writes a file whose content names its source and size, so that tests can tell photos apart. */
export function createFakeImageResizer(fileStorage: FileStorage): ImageResizer {
  return {
    async resizeToJpeg(sourceUri, maxEdgePx) {
      const path = `cache/resized/${crypto.randomUUID()}.jpg`;
      await fileStorage.writeText(path, `${sourceUri} at ${maxEdgePx} px`);
      return fileStorage.getUri(path);
    },
  };
}
