import { zodResolver } from "@hookform/resolvers/zod";
import { pickBy } from "es-toolkit";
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

  function leaveWithToast(message) {
    showToast(message);
    leaveAfterSave();
  }

  const handleSaved = () => leaveWithToast(t("common.saved"));

  /** Validates the form, and saves its changed fields together with `extraChanges`. */
  function saveForm(extraChanges) {
    return form.handleSubmit((values) => {
      const changes = pickBy(values, (_value, name) => dirtyFields[name]);
      action.runAction({ ...changes, ...extraChanges }, handleSaved);
    })();
  }

  return {
    form,
    saveForm,
    handleSaved,
    leaveWithToast,
    saveButtonProps: {
      label: t("common.save"),
      isDisabled: !isDirty,
      isLoading: action.isPending,
      onPress: () => saveForm(),
    },
  };
}
