import { useServices, useStores } from "../../contexts/AppContext";
import type { ActionContext } from "../../stores/actionContext";

export function useActionContext(): ActionContext {
  return { services: useServices(), stores: useStores() };
}
