import { createStore } from "zustand/vanilla";

import type { DataParser } from "../services/Storage/jsonStorage";
import type { StoreContext } from "./storeContext";

/** A store for one optional value in the file at `path`. */
export function createDocumentStore<Value>(
  context: StoreContext,
  path: string,
  parseValue: DataParser<Value>,
) {
  const { jsonStorage, writeQueue } = context;
  const store = createStore<{ value: Value | null }>(() => ({ value: null }));

  return {
    ...store,

    async loadValue(): Promise<void> {
      store.setState({ value: (await jsonStorage.readFile(path, parseValue)) ?? null });
    },

    saveValue(value: Value): Promise<void> {
      return writeQueue.enqueue(async () => {
        const validValue = parseValue(value);
        await jsonStorage.writeFile(path, validValue);
        store.setState({ value: validValue });
      });
    },

    clearValue(): Promise<void> {
      return writeQueue.enqueue(async () => {
        await jsonStorage.removeFile(path);
        store.setState({ value: null });
      });
    },
  };
}
