import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { AppError, getErrorCode } from "../lib/errors.js";
import { useFormatters } from "./useFormatters.js";
import { useRuntime } from "./useRuntime.js";
import { useToast } from "./useToast.js";

/**
 * Wraps a write. `runAction(input, onSuccess)` ignores calls while one is in flight, and shows a
 * failure as a toast. `isResultUnknown` is true from a write without a response until the next
 * success.
 *
 * @param {unknown[][]} [options.invalidates] The key prefixes of the queries to refetch, also after
 *   a failure, because a write without a response may apply.
 * @param {boolean} [options.isErrorInline] Omits the toast, because the caller renders `error`.
 * @param {boolean} [options.isUnknownResultInline] The same, only for an unknown result.
 * @param {boolean} [options.allowsBack] Keeps back navigation enabled while the action is in flight.
 */
export function useAction(performAction, options = {}) {
  const { invalidates = [], isErrorInline, isUnknownResultInline, allowsBack } = options;
  const { queryClient, adapters } = useRuntime();
  const { describeError } = useFormatters();
  const showToast = useToast();
  // `isPending` changes only on the next render, which is too late for a double press.
  const isInFlightRef = useRef(false);
  const [isResultUnknown, setIsResultUnknown] = useState(false);

  const { mutate, isPending, error, variables, reset } = useMutation({
    mutationFn: (input) => performAction(input),
    meta: { allowsBack },
    onSuccess: () => setIsResultUnknown(false),
    onError(actionError) {
      if (actionError.isResultUnknown) setIsResultUnknown(true);
      if (!(actionError instanceof AppError)) {
        adapters.crashReporter.captureException(actionError);
      }
      if (isErrorInline || (isUnknownResultInline && actionError.isResultUnknown)) return;
      showToast(describeError(getErrorCode(actionError)), "danger");
    },
    onSettled() {
      isInFlightRef.current = false;
      for (const queryKey of invalidates) queryClient.invalidateQueries({ queryKey });
    },
  });

  function runAction(input, onSuccess) {
    if (isInFlightRef.current) return;
    isInFlightRef.current = true;
    mutate(input, { onSuccess: (output) => onSuccess?.(output) });
  }

  function clearError() {
    // Resetting a mutation in flight would drop its `onSuccess`.
    if (!isInFlightRef.current) reset();
  }

  return { runAction, clearError, isPending, isResultUnknown, error, input: variables };
}
