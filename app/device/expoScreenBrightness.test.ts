import * as Brightness from "expo-brightness";
import { AppState, Platform } from "react-native";

import { createExpoScreenBrightness } from "./expoScreenBrightness";

jest.mock("expo-brightness");

const USER_LEVEL = 0.4;
let level;

function createBrightness(platform) {
  jest.replaceProperty(Platform, "OS", platform);
  return createExpoScreenBrightness();
}

function emitAppState(state) {
  return AppState.addEventListener.mock.lastCall[1](state);
}

beforeEach(() => {
  level = USER_LEVEL;
  Brightness.getBrightnessAsync.mockImplementation(async () => level);
  Brightness.setBrightnessAsync.mockImplementation(async (nextLevel) => (level = nextLevel));
  Brightness.restoreSystemBrightnessAsync.mockImplementation(async () => {
    if (Platform.OS === "android") level = USER_LEVEL;
  });
});

it.each(["ios", "android"])(
  "restores the user's level after repeated setMaximum calls on %s",
  async (platform) => {
    const brightness = createBrightness(platform);
    await brightness.setMaximum();
    await brightness.setMaximum();

    await brightness.restoreLevel();

    expect(level).toBe(USER_LEVEL);
  },
);

it("sets the maximum on an Android phone whose level is unreadable", async () => {
  Brightness.getBrightnessAsync.mockRejectedValue(new Error("SettingNotFoundException"));

  await createBrightness("android").setMaximum();

  expect(level).toBe(1);
});

it("restores the user's level on iOS before the app reaches the background", async () => {
  await createBrightness("ios").setMaximum();

  await emitAppState("inactive");

  expect(level).toBe(USER_LEVEL);
});

it("returns to the maximum on iOS after a system prompt", async () => {
  await createBrightness("ios").setMaximum();
  await emitAppState("inactive");

  await emitAppState("active");

  expect(level).toBe(1);
});
