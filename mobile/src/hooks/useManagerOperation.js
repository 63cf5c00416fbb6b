import { isEqual } from "es-toolkit";
import { useRef } from "react";
import { LEDGER_QUERY_KEYS } from "./queries/queryKeys.js";
import { useAction } from "./useAction.js";
import { useRuntime } from "./useRuntime.js";

/**
 * Returns an action that books an operation with the given fields. A retry with equal fields sends
 * the same operation, so the server deduplicates it. After an unknown result, an edited retry keeps
 * the id too, so the server books only one of the two. `onSend` receives each operation's id.
 */
export function useManagerOperation({ onSend, isErrorInline } = {}) {
  const { services, offlineClient, sessionStore } = useRuntime();
  const attemptRef = useRef(null);
  const unresolvedIdRef = useRef(null);

  return useAction(
    async (fields) => {
      if (!isEqual(attemptRef.current?.fields, fields)) {
        const { staffId } = sessionStore.getState();
        const operation = offlineClient.createOperation({ ...fields, staffId });
        const id = unresolvedIdRef.current ?? operation.id;
        attemptRef.current = { fields, operation: { ...operation, id } };
        onSend?.(id);
      }
      const { operation } = attemptRef.current;
      try {
        const response = await services.movementApi.postOperation(operation);
        unresolvedIdRef.current = null;
        return response;
      } catch (error) {
        if (error.isResultUnknown) unresolvedIdRef.current = operation.id;
        // A refused id stays refused.
        if (error.isRefusal) {
          attemptRef.current = null;
          unresolvedIdRef.current = null;
        }
        throw error;
      }
    },
    { invalidates: LEDGER_QUERY_KEYS, isErrorInline },
  );
}
