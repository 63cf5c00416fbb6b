import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { AppError, getErrorCode } from "../lib/errors.js";
import { useFormatters } from "./useFormatters.js";
import { useRuntime } from "./useRuntime.js";
import { useToast } from "./useToast.js";

/**
 * Wraps a write. `runAction(input, onSuccess)` ignores calls while one is in flight, and shows a
 * failure as a toast unless `isErrorInline` is true. The queries under the key prefixes in
 * `invalidates` are refetched after a failure too, because a write without a response may apply.
 * `isResultUnknown` is true from such a write until the next success. Back navigation is blocked
 * while the action is in flight, unless `allowsBack` is true.
 */
export function useAction(
  performAction,
  { invalidates = [], isErrorInline = false, allowsBack = false } = {},
) {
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
      if (!isErrorInline) showToast(describeError(getErrorCode(actionError)), "danger");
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
