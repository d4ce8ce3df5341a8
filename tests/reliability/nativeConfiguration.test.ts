import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

import { XMLParser } from "fast-xml-parser";

import { dependencies } from "../../package.json";

let android;
let infoPlist;

beforeAll(() => {
  const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const { modResults } = JSON.parse(execFileSync(process.execPath, command, { env }))._internal;
  android = modResults.android;
  infoPlist = modResults.ios.infoPlist;
});

function readLibraryPermissions(packageName) {
  const manifestPath = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  if (!existsSync(manifestPath)) return [];
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: "" });
  return parser.parse(readFileSync(manifestPath)).manifest["uses-permission"] ?? [];
}

/** Applies the manifest merger's rule: the app's and the libraries' permissions, less those that the app removes. */
function listMergedPermissions() {
  const permissions = [
    ...android.manifest.manifest["uses-permission"].map((element) => element.$),
    ...Object.keys(dependencies).flatMap(readLibraryPermissions),
  ];
  const getName = (permission) => permission["android:name"].replace("android.permission.", "");
  const removedNames = permissions.filter((permission) => permission["tools:node"] === "remove").map(getName);
  return [...new Set(permissions.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

describe("the Android project", () => {
  const getApplicationAttributes = () => android.manifest.manifest.application[0].$;

  it("requests only the documented permissions", () => {
    expect(listMergedPermissions()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "RECEIVE_BOOT_COMPLETED",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("disables cloud backup", () => {
    expect(getApplicationAttributes()["android:allowBackup"]).toBe("false");
  });

  it("keeps a left-to-right layout in every system language", () => {
    expect(getApplicationAttributes()["android:supportsRtl"]).toBe("false");
  });

  it("stays light under system dark mode", () => {
    const appTheme = android.styles.resources.style.find((style) => style.$.name === "AppTheme");

    expect(appTheme.$.parent).toBe("Theme.AppCompat.Light.NoActionBar");
  });
});

describe("the iOS project", () => {
  it("has only the documented usage descriptions", () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(keys.sort()).toEqual([
      "NSCameraUsageDescription",
      "NSFaceIDUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  it("runs in the background for location only", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["location"]);
  });

  it("stays light under system dark mode", () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe("Light");
  });
});
