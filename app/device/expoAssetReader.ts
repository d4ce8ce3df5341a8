import { Asset } from "expo-asset";
import { File } from "expo-file-system";

import type { AssetReader } from "../types/deviceServices";

export const expoAssetReader: AssetReader = {
  async readBase64(assetModule) {
    const { name, type, hash, uri } = Asset.fromModule(assetModule);
    // In an Android release, Asset.fromModule reports an image as downloaded although its localUri is a
    // drawable's resource name. A new Asset is copied to a real file.
    const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
    if (!localUri) throw new Error(`Asset ${name} has no localUri`);
    return new File(localUri).base64();
  },
};
