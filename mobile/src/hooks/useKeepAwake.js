import { useEffect } from "react";
import { useAdapters } from "./useAdapters.js";

/** The screen stays on while any `tag` is active. Screens use the default tag. */
export function useKeepAwake(tag) {
  const { keepAwake } = useAdapters();
  useEffect(() => {
    keepAwake.activate(tag);
    return () => {
      keepAwake.deactivate(tag);
    };
  }, [keepAwake, tag]);
}
