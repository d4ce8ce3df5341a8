import type { DocumentPicker, FileSharer, FileStorage, PdfRenderer } from "../../app/types/deviceServices";

interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export function createFakeFileSharer(fileStorage: FileStorage): FileSharer & { sharedFiles: SharedFile[] } {
  const sharedFiles: SharedFile[] = [];
  let isSharing = false;
  return {
    sharedFiles,

    async shareFile(uri, mimeType) {
      // Android rejects a concurrent share.
      if (isSharing) throw new Error("Another share request is being processed");
      isSharing = true;
      try {
        const path = decodeURI(uri.replace(fileStorage.getUri("cache"), "cache"));
        sharedFiles.push({
          name: path.replace(/.*\//, ""),
          mimeType,
          bytes: await fileStorage.readBytes(path),
        });
      } finally {
        isSharing = false;
      }
    },
  };
}

/** Picks a copy of `selectedBytes`; null cancels the picker. */
export function createFakeDocumentPicker(fileStorage: FileStorage) {
  const picker: DocumentPicker & { selectedBytes: Uint8Array | null } = {
    selectedBytes: null,

    async pickDocument() {
      if (!picker.selectedBytes) return null;
      const path = `cache/picked/${crypto.randomUUID()}`;
      await fileStorage.appendBytes(path, picker.selectedBytes);
      return fileStorage.getUri(path);
    },
  };
  return picker;
}

/** Writes the HTML itself in place of a PDF. */
export function createFakePdfRenderer(fileStorage: FileStorage): PdfRenderer {
  return {
    async renderPdf(html) {
      const path = `cache/printed/${crypto.randomUUID()}.pdf`;
      await fileStorage.writeText(path, html);
      return fileStorage.getUri(path);
    },
  };
}
