import type { AppLifecycle } from "../../app/types/deviceServices";

export interface FakeAppLifecycle extends AppLifecycle {
  listeners: Set<(isInForeground: boolean) => void>;
  settingsOpenCount: number;
  setForeground(isInForeground: boolean): Promise<void>;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  let isInForeground = true;
  const lifecycle: FakeAppLifecycle = {
    listeners: new Set(),
    settingsOpenCount: 0,
    isInForeground: () => isInForeground,

    subscribe(onChange) {
      lifecycle.listeners.add(onChange);
      return () => lifecycle.listeners.delete(onChange);
    },

    async openSystemSettings() {
      lifecycle.settingsOpenCount++;
    },

    async setForeground(value) {
      isInForeground = value;
      await Promise.all([...lifecycle.listeners].map((listener) => listener(value)));
    },
  };
  return lifecycle;
}
