import { createContext, useContext } from "react";

/** Provides the value of `createRuntime`, which never changes. State lives in its stores. */
export const RuntimeContext = createContext(null);

export function useRuntime() {
  return useContext(RuntimeContext);
}
