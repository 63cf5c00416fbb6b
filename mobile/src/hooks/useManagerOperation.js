import { isEqual } from "es-toolkit";
import { useRef } from "react";
import { LEDGER_QUERY_KEYS } from "./queries/queryKeys.js";
import { useAction } from "./useAction.js";
import { useRuntime } from "./useRuntime.js";

/**
 * Returns an action that books an operation with the given fields. A retry with equal fields sends
 * the same operation, so the server deduplicates it. `onSend` receives each operation's id.
 */
export function useManagerOperation({ onSend, isErrorInline } = {}) {
  const { services, offlineClient, sessionStore } = useRuntime();
  const attemptRef = useRef(null);

  return useAction(
    async (fields) => {
      if (!isEqual(attemptRef.current?.fields, fields)) {
        const { staffId } = sessionStore.getState();
        const operation = offlineClient.createOperation({ ...fields, staffId });
        attemptRef.current = { fields, operation };
        onSend?.(operation.id);
      }
      try {
        return await services.movementApi.postOperation(attemptRef.current.operation);
      } catch (error) {
        // A refused id stays refused.
        if (error.isRefusal) attemptRef.current = null;
        throw error;
      }
    },
    { invalidates: LEDGER_QUERY_KEYS, isErrorInline },
  );
}
