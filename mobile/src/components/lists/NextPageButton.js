import { useLocale } from "../../hooks/useLocale.js";
import PillButton from "../ui/PillButton.js";

/** Shows that a paged query has more, and retries a page that failed to load. */
export default function NextPageButton({ query }) {
  const { t } = useLocale();
  if (!query.hasNextPage) return null;
  return (
    <PillButton
      variant="outline"
      label={t("common.loadMore")}
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
