import { ImageManipulator } from "expo-image-manipulator";

import { expoImageResizer } from "./expoImageResizer";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

async function resizeImage(size) {
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: jest.fn().mockResolvedValue({ uri: "file:///resized.jpg" }),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  await expoImageResizer.resizeToJpeg("file:///photo.heic", 1600);
  return { image, context };
}

it.each([
  [{ width: 4032, height: 3024 }, { width: 1600 }],
  [{ width: 3024, height: 4032 }, { height: 1600 }],
])("limits the long edge of %j", async (size, expectedResize) => {
  expect((await resizeImage(size)).context.resize).toHaveBeenCalledWith(expectedResize);
});

it("never upscales", async () => {
  expect((await resizeImage({ width: 800, height: 600 })).context.resize).not.toHaveBeenCalled();
});

it("converts a small HEIC to JPEG", async () => {
  expect((await resizeImage({ width: 800, height: 600 })).image.saveAsync.mock.lastCall[0].format).toBe(
    "jpeg",
  );
});
