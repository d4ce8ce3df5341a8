import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { ImageResizer } from "../types/deviceServices";

const JPEG_QUALITY = 0.8;

export const expoImageResizer: ImageResizer = {
  async resizeToJpeg(sourceUri, maxEdgePx) {
    const context = ImageManipulator.manipulate(sourceUri);
    let image = await context.renderAsync();
    try {
      if (Math.max(image.width, image.height) > maxEdgePx) {
        context.resize(image.width >= image.height ? { width: maxEdgePx } : { height: maxEdgePx });
        const resizedImage = await context.renderAsync();
        image.release();
        image = resizedImage;
      }
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      // The garbage collector does not see the size of native bitmaps.
      image.release();
      context.release();
    }
  },
};
