import { useRef } from "react";
import { useAdapters } from "./useAdapters.js";

/**
 * Returns `getId(...keyParts)`, which gives the same UUID for the same key while the component is
 * mounted. A retry then reuses its id, and the server creates nothing twice.
 */
export function useStableId() {
  const { crypto } = useAdapters();
  const idsByKeyRef = useRef(new Map());

  return function getId(...keyParts) {
    const key = JSON.stringify(keyParts);
    if (!idsByKeyRef.current.has(key)) idsByKeyRef.current.set(key, crypto.createUuid());
    return idsByKeyRef.current.get(key);
  };
}
