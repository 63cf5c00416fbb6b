import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useRuntime } from "./useRuntime.js";

/**
 * Keeps `getDraft()` when an expired account token closes the screen. The next sign-in to the same
 * venue opens the screen again, with it as the route's `draft`.
 */
export function useSetupDraft(getDraft) {
  const { sessionStore } = useRuntime();
  const navigation = useNavigation();
  const { params } = useRoute();
  const [initialSession] = useState(sessionStore.getState);

  const saveDraft = useEffectEvent(() => {
    const { accountToken, saveSetupDraft } = sessionStore.getState();
    const isExpired = initialSession.accountToken !== null && accountToken === null;
    if (!isExpired) return;
    saveSetupDraft({
      venueId: initialSession.setupVenue.id,
      params: { ...params, draft: getDraft() },
    });
  });

  useEffect(() => navigation.addListener("beforeRemove", () => saveDraft()), [navigation]);
}
