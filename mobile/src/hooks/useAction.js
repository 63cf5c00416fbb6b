import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { getErrorCode, RequestError } from "../lib/requestError.js";
import { useToast } from "./storeHooks.js";
import { useFormatters } from "./useFormatters.js";
import { useRuntime } from "./useRuntime.js";

/**
 * Wraps a write. `runAction(input, onSuccess)` ignores calls while one is in flight, refreshes the
 * visible queries afterwards, and shows a failure as a toast unless `isErrorInline` is true.
 */
export function useAction(performAction, { isErrorInline = false } = {}) {
  const { queryClient, adapters } = useRuntime();
  const { describeError } = useFormatters();
  const showToast = useToast();
  // `isPending` changes only on the next render, which is too late for a double press.
  const isInFlightRef = useRef(false);

  const { mutate, isPending, error, variables } = useMutation({
    mutationFn: (input) => performAction(input),
    onError(actionError) {
      if (!(actionError instanceof RequestError)) {
        adapters.crashReporter.captureException(actionError);
      }
      if (!isErrorInline) showToast(describeError(getErrorCode(actionError)), "danger");
    },
    onSettled() {
      isInFlightRef.current = false;
      queryClient.invalidateQueries();
    },
  });

  function runAction(input, onSuccess) {
    if (isInFlightRef.current) return;
    isInFlightRef.current = true;
    mutate(input, { onSuccess: (output) => onSuccess?.(output) });
  }

  return { runAction, isPending, error, input: variables };
}
