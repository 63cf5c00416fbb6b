import { AppError, RequestError } from "../lib/errors.js";
import { useAction } from "./useAction.js";

/** `useAction` for an idempotent request. Without a response it fails with `result_unknown`. */
export function useIdempotentAction(sendRequest, invalidates, { isErrorInline } = {}) {
  async function performAction(input) {
    try {
      return await sendRequest(input);
    } catch (error) {
      if (!(error instanceof RequestError) || error.isRefusal) throw error;
      throw new AppError("result_unknown", { cause: error });
    }
  }
  return useAction(performAction, { invalidates, isErrorInline });
}
