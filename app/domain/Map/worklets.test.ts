import { unwrapLongitude } from "./bounds";
import { getDrawingTransform, hasLeftDrawing, panCamera, zoomCamera } from "./camera";
import { projectPosition } from "./projection";

/** A worklet captures its references where it is defined, so a later definition is captured as undefined. */
function listUnusableReferences(references) {
  return Object.entries(references).flatMap(([name, value]) => {
    if (value === undefined) return [name];
    if (typeof value !== "function") return [];
    return value.__closure ? listUnusableReferences(value.__closure) : [name];
  });
}

// A browser has no UI thread, so only a phone would crash on these.
it("calls only worklets from the map's gestures and animated styles", () => {
  const entryPoints = {
    unwrapLongitude,
    getDrawingTransform,
    hasLeftDrawing,
    panCamera,
    zoomCamera,
    projectPosition,
  };

  expect(listUnusableReferences(entryPoints)).toEqual([]);
});
