import { useState } from "react";
import TextField from "./TextField.js";
import VisibilityToggle from "./VisibilityToggle.js";

export default function SecureTextField(fieldProps) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
      secureTextEntry={!isVisible}
      endElement={
        <VisibilityToggle
          fieldLabel={fieldProps.label}
          isVisible={isVisible}
          onChange={setIsVisible}
        />
      }
    />
  );
}
