import { useEffect } from "react";
import { useAdapters } from "./useAdapters.js";

export function useKeepAwake() {
  const { keepAwake } = useAdapters();
  useEffect(() => {
    keepAwake.activate();
    return () => {
      keepAwake.deactivate();
    };
  }, [keepAwake]);
}
