import { useState } from "react";
import { AppError } from "../lib/errors.js";
import { queryKeys } from "./queries/queryKeys.js";
import { useFeedback } from "./useFeedback.js";
import { useRuntime } from "./useRuntime.js";

/**
 * Registers each tapped card at once, without blocking the next tap. `registrations` holds
 * `{ uid, status }`, newest first, with status `pending`, `created`, `duplicate` or `failed`.
 */
export function useCardRegistration() {
  const { services, adapters, queryClient } = useRuntime();
  const playFeedback = useFeedback();
  const [registrations, setRegistrations] = useState([]);

  function setStatus(uid, status) {
    setRegistrations((current) => [
      { uid, status },
      ...current.filter((other) => other.uid !== uid),
    ]);
  }

  async function registerCard(uid) {
    const status = registrations.find((registration) => registration.uid === uid)?.status;
    if (status && status !== "failed") {
      playFeedback("warning");
      return;
    }
    setStatus(uid, "pending");
    try {
      const { createdCount } = await services.cardApi.registerCards([{ uid }]);
      setStatus(uid, createdCount === 1 ? "created" : "duplicate");
      playFeedback(createdCount === 1 ? "success" : "warning");
      queryClient.invalidateQueries({ queryKey: queryKeys.cards });
    } catch (error) {
      if (!(error instanceof AppError)) adapters.crashReporter.captureException(error);
      setStatus(uid, "failed");
      playFeedback("error");
    }
  }

  return { registrations, registerCard };
}
