import { useLocale } from "../../hooks/useLocale.js";
import Notice from "../ui/Notice.js";

/** Warns that the amounts of `query` may be outdated, because a payment could be based on them. */
export default function RefreshFailure({ query }) {
  const { t } = useLocale();
  if (!query.isRefetchError) return null;
  return (
    <Notice
      tone="warning"
      message={t("settlement.refreshFailed")}
      onPress={() => query.refetch()}
    />
  );
}
