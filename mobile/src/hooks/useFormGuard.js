import { useDiscardGuard } from "./useDiscardGuard.js";
import { useLocale } from "./useLocale.js";

/**
 * The discard guard of a form that `action` saves. After an unknown result it asks even without
 * changes, because a reopened form has a new id and would add the record a second time.
 */
export function useFormGuard(isDirty, action) {
  const { t } = useLocale();
  const { isResultUnknown } = action;
  const unknownResultTexts = {
    title: t("discard.unknownTitle"),
    message: t("discard.unknownMessage"),
    confirmLabel: t("discard.unknownConfirm"),
  };
  return useDiscardGuard(isDirty || isResultUnknown, isResultUnknown ? unknownResultTexts : {});
}
