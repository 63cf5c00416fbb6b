import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { connectLiveDashboard } from "../../services/liveDashboard.js";
import { useQueueStatus } from "../useQueueStatus.js";
import { useRuntime } from "../useRuntime.js";
import { useSession } from "../useSession.js";
import { queryKeys } from "./queryKeys.js";

function useIsInBackground() {
  const [isInBackground, setIsInBackground] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) =>
      setIsInBackground(appState === "background"),
    );
    return () => subscription.remove();
  }, []);
  return isInBackground;
}

export function useDashboard() {
  const { venueApi } = useRuntime().services;
  return useQuery({ queryKey: queryKeys.dashboard, queryFn: venueApi.getDashboard });
}

/** Feeds the dashboard query from the WebSocket. Returns true while it is connected. */
export function useLiveUpdates() {
  const { adapters, offlineClient, queryClient } = useRuntime();
  const token = useSession((session) => session.deviceToken);
  const isOffline = useQueueStatus((status) => status.isOffline);
  const isInBackground = useIsInBackground();
  const [isLive, setIsLive] = useState(false);

  // A change of isOffline reconnects at once, instead of waiting for a timeout or the backoff.
  useEffect(() => {
    if (isInBackground || !token) return undefined;
    return connectLiveDashboard(adapters, {
      token,
      async onDashboard(dashboard) {
        setIsLive(true);
        if (isOffline) offlineClient.requestEarlySync();
        // A response that is still in flight could be older than this message.
        await queryClient.cancelQueries({ queryKey: queryKeys.dashboard });
        queryClient.setQueryData(queryKeys.dashboard, dashboard);
      },
      onDrop() {
        setIsLive(false);
        queryClient.invalidateQueries({ queryKey: queryKeys.dashboard });
      },
    });
  }, [adapters, offlineClient, queryClient, token, isInBackground, isOffline]);

  return isLive && !isOffline;
}
