import { createContext } from "react";

import type { Unsubscribe } from "../types/deviceServices";
import { useRequiredContext } from "./useRequiredContext";

/** Counts a sheet as open until the returned function is called. */
type RegisterSheet = () => Unsubscribe;

export const SheetContext = createContext<RegisterSheet | null>(null);
SheetContext.displayName = "SheetContext";

export function useSheetRegistration(): RegisterSheet {
  return useRequiredContext(SheetContext);
}
