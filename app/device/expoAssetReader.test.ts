import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";

import { downloadAsync } from "../../node_modules/expo-asset/build/ExpoAsset";
import { expoAssetReader } from "./expoAssetReader";

// Only the native call is mocked, so that the library's own Asset decides whether to make it.
jest.mock("../../node_modules/expo-asset/build/ExpoAsset", () => ({ downloadAsync: jest.fn() }));

const localFile = new File(Paths.cache, "hero.webp");

beforeEach(() => {
  localFile.write("image");
  downloadAsync.mockResolvedValue(localFile.uri);
});

it.each([
  ["an Android release", { uri: "assets_images_hero", localUri: "assets_images_hero", downloaded: true }],
  ["an iOS release", { uri: "file:///Iceblink.app/assets/assets/images/hero.webp" }],
  ["development", { uri: "http://localhost:8081/assets/hero.webp" }],
])("reads the local file of an image in %s", async (_build, assetFields) => {
  const asset = Object.assign(new Asset({ name: "hero", type: "webp", hash: "a1", uri: "" }), assetFields);
  jest.spyOn(Asset, "fromModule").mockReturnValue(asset);

  expect(atob(await expoAssetReader.readBase64(1))).toBe("image");
  expect(downloadAsync).toHaveBeenLastCalledWith(assetFields.uri, "a1", "webp");
});
