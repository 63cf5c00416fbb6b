import { useDiscardGuard } from "./useDiscardGuard.js";
import { useLocale } from "./useLocale.js";

/**
 * The discard guard of a form that `action` saves. After an unknown result it asks even without
 * changes, because a reopened form has a new id and would add the record a second time. It
 * does not ask after `id_conflict`, which proves that an earlier attempt was saved.
 */
export function useFormGuard(isDirty, action) {
  const { t } = useLocale();
  const { isResultUnknown, error } = action;
  const mayBeUnsaved = (isDirty || isResultUnknown) && error?.code !== "id_conflict";
  const unknownResultTexts = {
    title: t("discard.unknownTitle"),
    message: t("discard.unknownMessage"),
    confirmLabel: t("discard.unknownConfirm"),
  };
  return useDiscardGuard(mayBeUnsaved, isResultUnknown ? unknownResultTexts : {});
}
