import { useState } from "react";

/** Returns RefreshControl props whose indicator ignores background refetches. */
export function usePullToRefresh(refetch) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
