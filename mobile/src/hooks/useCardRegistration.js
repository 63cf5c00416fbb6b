import { isUnusedSpare } from "@naqra/domain/cardLifecycle";
import { useState } from "react";
import { AppError } from "../lib/errors.js";
import { queryKeys } from "./queries/queryKeys.js";
import { useFeedback } from "./useFeedback.js";
import { useRuntime } from "./useRuntime.js";

/**
 * Registers each tapped card at once, without blocking the next tap. `registrations` holds
 * `{ uid, label, status }`, newest first. The status is `pending`, `created` or `failed`, or for a
 * card that was already registered, `spare` or `used`.
 */
export function useCardRegistration() {
  const { services, adapters, queryClient } = useRuntime();
  const playFeedback = useFeedback();
  const [registrations, setRegistrations] = useState([]);

  function setRegistration(registration) {
    setRegistrations((current) => [
      registration,
      ...current.filter(({ uid }) => uid !== registration.uid),
    ]);
  }

  async function sendRegistration(uid) {
    const { createdCount } = await services.cardApi.registerCards([{ uid }]);
    if (createdCount === 1) return { uid, status: "created" };
    const { card, movements } = await services.cardApi.lookUpCard(uid);
    return { uid, label: card.label, status: isUnusedSpare(card, movements) ? "spare" : "used" };
  }

  async function registerCard(uid) {
    const earlierRegistration = registrations.find((registration) => registration.uid === uid);
    if (earlierRegistration && earlierRegistration.status !== "failed") {
      playFeedback("warning");
      return;
    }
    setRegistration({ uid, status: "pending" });
    try {
      const registration = await sendRegistration(uid);
      setRegistration(registration);
      playFeedback(registration.status === "created" ? "success" : "warning");
    } catch (error) {
      if (!(error instanceof AppError)) adapters.crashReporter.captureException(error);
      setRegistration({ uid, status: "failed" });
      playFeedback("error");
    }
    queryClient.invalidateQueries({ queryKey: queryKeys.cards });
  }

  return { registrations, registerCard };
}
