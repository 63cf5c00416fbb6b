import { useController } from "react-hook-form";
import SecureTextField from "./SecureTextField.js";
import TextField from "./TextField.js";

/** Binds a text field to a react-hook-form field. `errorText` shows while the field is invalid. */
export default function FormField({ control, name, errorText, isSecure, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const Field = isSecure ? SecureTextField : TextField;
  return (
    <Field
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorText={fieldState.invalid ? errorText : undefined}
    />
  );
}
