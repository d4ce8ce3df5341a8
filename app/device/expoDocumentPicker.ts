import { getDocumentAsync } from "expo-document-picker";

import type { DocumentPicker } from "../types/deviceServices";

export const expoDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // The MIME type of a zip varies by provider, so the caller validates the content instead.
    const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    return result.assets?.[0]?.uri ?? null;
  },
};
