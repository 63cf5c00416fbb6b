import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useDiscardGuard } from "./useDiscardGuard.js";
import { useLocale } from "./useLocale.js";
import { useToast } from "./useToast.js";

/**
 * Drives a screen that edits a record. Save passes only the changed fields to `action`, so it does
 * not overwrite another manager's change to a different field, and then leaves the screen.
 */
export function useEditForm({ schema, defaultValues, action }) {
  const { t } = useLocale();
  const showToast = useToast();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { isDirty, dirtyFields } = form.formState;
  const leaveAfterSave = useDiscardGuard(isDirty);

  function handleSaved() {
    showToast(t("common.saved"));
    leaveAfterSave();
  }

  const submitForm = form.handleSubmit((values) => {
    const changedEntries = Object.entries(values).filter(([name]) => dirtyFields[name]);
    action.runAction(Object.fromEntries(changedEntries), handleSaved);
  });

  return {
    form,
    handleSaved,
    saveButtonProps: {
      label: t("common.save"),
      isDisabled: !isDirty,
      isLoading: action.isPending,
      onPress: submitForm,
    },
  };
}
