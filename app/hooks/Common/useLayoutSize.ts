import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "../../types/map";

/** The size of the view that receives `onLayout`; null until it is first laid out. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const width = Math.ceil(nativeEvent.layout.width);
    const height = Math.ceil(nativeEvent.layout.height);
    // A hidden screen can report an empty layout.
    if (width === 0 || height === 0) return;
    if (width !== size?.width || height !== size.height) setSize({ width, height });
  }

  return { size, onLayout };
}
