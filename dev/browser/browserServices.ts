import { fromByteArray } from "base64-js";
import { Asset } from "expo-asset";
import { expoDocumentPicker } from "../../app/device/expoDocumentPicker";
import type {
  AssetReader,
  DocumentPicker,
  FileSharer,
  FileStorage,
  ImageResizer,
  SecureStorage,
} from "../../app/types/deviceServices";
import { createFakeFileSharer } from "../fakes/fakeFileExchange";

async function fetchBlob(url: string): Promise<Blob> {
  return (await fetch(url)).blob();
}

async function cacheBlob(fileStorage: FileStorage, blob: Blob): Promise<string> {
  const path = `cache/browser/${crypto.randomUUID()}`;
  await fileStorage.appendBytes(path, new Uint8Array(await blob.arrayBuffer()));
  return fileStorage.getUri(path);
}

export const localSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export const browserAssetReader: AssetReader = {
  async readBase64(asset) {
    const blob = await fetchBlob(Asset.fromModule(asset).uri);
    return fromByteArray(new Uint8Array(await blob.arrayBuffer()));
  },
};

export function createCanvasImageResizer(fileStorage: FileStorage): ImageResizer {
  return {
    async resizeToJpeg(sourceUri, maxEdgePx) {
      const bitmap = await createImageBitmap(await fetchBlob(sourceUri));
      const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
      const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
      canvas.getContext("2d")?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
      return cacheBlob(fileStorage, await canvas.convertToBlob({ type: "image/jpeg", quality: 0.8 }));
    },
  };
}

export function createBrowserDocumentPicker(fileStorage: FileStorage): DocumentPicker {
  return {
    async pickDocument() {
      const url = await expoDocumentPicker.pickDocument();
      return url === null ? null : cacheBlob(fileStorage, await fetchBlob(url));
    },
  };
}

/** Downloads a shared file. A PDF arrives as its HTML, which the browser can print. */
export function createDownloadFileSharer(fileStorage: FileStorage): FileSharer {
  const sharer = createFakeFileSharer(fileStorage);
  return {
    async shareFile(uri, mimeType) {
      await sharer.shareFile(uri, mimeType);
      for (const { name, bytes } of sharer.sharedFiles.splice(0)) {
        const link = document.createElement("a");
        link.href = URL.createObjectURL(new Blob([bytes.slice()]));
        link.download = name.replace(/\.pdf$/, ".html");
        link.click();
      }
    },
  };
}
