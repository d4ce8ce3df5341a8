import type { GalleryImage } from "../../types/speciesImages";

export function formatPageCaption(images: readonly GalleryImage[], index: number): string {
  const positionText = images.length > 1 ? ` · ${index + 1}\u00a0of\u00a0${images.length}` : "";
  return `${images[index]?.caption ?? ""}${positionText}`;
}
