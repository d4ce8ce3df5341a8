import * as Sharing from "expo-sharing";

import type { FileSharer } from "../types/deviceServices";

export const expoFileSharer: FileSharer = {
  shareFile: (uri, mimeType) => Sharing.shareAsync(uri, { mimeType }),
};
