import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useConfirmation } from "./useConfirmation.js";
import { useLocale } from "./useLocale.js";

/**
 * Asks before the user leaves a form with changes. Returns a function that leaves without asking.
 * `popToTop` is never prevented, because it ends the flow of a card that is no longer selected.
 * `dialogTexts` overrides the dialog's `title`, `message` or `confirmLabel`.
 */
export function useDiscardGuard(hasChanges, dialogTexts) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isSavedRef.current ||
      data.action.type === "POP_TO_TOP" ||
      (await requestConfirmation({
        title: t("discard.title"),
        message: t("discard.message"),
        confirmLabel: t("discard.confirm"),
        ...dialogTexts,
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return function leaveAfterSave() {
    isSavedRef.current = true;
    navigation.goBack();
  };
}
