import { useEffect, useId } from "react";
import { useOverlay } from "./useOverlay.js";

export function useFieldFocus() {
  const fieldId = useId();
  const isFocused = useOverlay((overlay) => overlay.focusedFieldId === fieldId);
  const focusField = useOverlay((overlay) => overlay.focusField);
  const blurField = useOverlay((overlay) => overlay.blurField);

  // A field that unmounts while focused receives no blur event.
  useEffect(() => () => blurField(fieldId), [blurField, fieldId]);

  return {
    isFocused,
    handleFocus: () => focusField(fieldId),
    handleBlur: () => blurField(fieldId),
  };
}
