import { fireEvent, screen } from "@testing-library/react-native";
import { pressControls, runActionAndFlush } from "./renderApp";

/** Jest computes no layout, and the map renders only once it has a size. */
export function layOutMap() {
  const layout = { x: 0, y: 0, width: 390, height: 730 };
  return runActionAndFlush(() =>
    fireEvent(screen.getByTestId("map-area"), "layout", { nativeEvent: { layout } }),
  );
}

/** Opens the Map from Home. */
export async function openMap() {
  await pressControls("Map");
  await layOutMap();
}

export function finishCameraAnimation() {
  return runActionAndFlush(() => jest.advanceTimersByTimeAsync(500));
}
