import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";

import type { PhotoPicker } from "../types/deviceServices";
import { ignoreError } from "../utils/ignoreError";

function getUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.assets?.map((asset) => asset.uri) ?? [];
}

async function removeCopies(uris: readonly string[]): Promise<void> {
  for (const uri of uris) new File(uri).delete();
}

export const expoPhotoPicker: PhotoPicker = {
  removeCopies,

  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: "denied" };
    return { status: "picked", uris: getUris(await ImagePicker.launchCameraAsync({ mediaTypes: "images" })) };
  },

  // The system's library picker needs no permission.
  async pickPhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    const uris = getUris(result);
    // Android's fallback document picker ignores selectionLimit.
    await removeCopies(uris.slice(maxCount)).catch(ignoreError);
    return { status: "picked", uris: uris.slice(0, maxCount) };
  },

  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? getUris(result) : [];
  },
};
