import type { Drawing } from "./drawing/svg";

export interface IllustrationView {
  /** What the view shows, in the user's words: "Adult", "Underwing", "Blow and fluke". */
  caption: string;
  draw: () => Drawing;
}

export interface SpeciesIllustration {
  speciesId: string;
  mainView: IllustrationView;
  secondView?: IllustrationView;
  /** The square of `mainView` that becomes the thumbnail. Without it, the whole subject is used. */
  thumbnailCrop?: { left: number; top: number; size: number };
}
