import { useConfirmation } from "./useConfirmation.js";
import { useLocale } from "./useLocale.js";

/** Returns a function that asks whether to archive `stands`, and resolves with the answer. */
export function useArchiveConfirmation() {
  const { t } = useLocale();
  const requestConfirmation = useConfirmation();
  return function confirmArchiving(stands) {
    const name =
      stands.length === 1 ? stands[0].displayName : t("stands.count", { count: stands.length });
    return requestConfirmation({
      title: t("archive.confirmTitle", { name }),
      message: t("archive.explanation"),
      confirmLabel: t("archive.confirm"),
      isDestructive: true,
    });
  };
}
