import { zodResolver } from "@hookform/resolvers/zod";
import { pickBy } from "es-toolkit";
import { useForm } from "react-hook-form";
import { useFormGuard } from "./useFormGuard.js";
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
  const leaveAfterSave = useFormGuard(isDirty, action);

  function leaveWithToast(message) {
    showToast(message);
    leaveAfterSave();
  }

  const handleSaved = () => leaveWithToast(t("common.saved"));

  /** An attempt with an unknown result may have changed a field that is back at its default. */
  function isFieldChanged(name) {
    return dirtyFields[name] || (action.isResultUnknown && action.input?.[name] !== undefined);
  }

  /** Validates the form, and saves its changed fields together with `extraChanges`. */
  function saveForm(extraChanges) {
    return form.handleSubmit((values) => {
      const changes = pickBy(values, (_value, name) => isFieldChanged(name));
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
      isDisabled: !isDirty && !action.isResultUnknown,
      isLoading: action.isPending,
      onPress: () => saveForm(),
    },
  };
}
