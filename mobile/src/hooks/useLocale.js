import { createContext, use } from "react";

export const LocaleContext = createContext(null);

/** Returns `t`, `language`, `direction` and `isRtl` of the nearest LocaleProvider. */
export function useLocale() {
  return use(LocaleContext);
}
