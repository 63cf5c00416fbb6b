import KeyboardIcon from "lucide-react-native/icons/keyboard";
import { useState } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import { useReaderState } from "../../hooks/useReaderState.js";
import { useTheme } from "../../hooks/useTheme.js";
import DialogFrame from "../ui/DialogFrame.js";
import IconButton from "../ui/IconButton.js";
import PillButton from "../ui/PillButton.js";
import Typography from "../ui/Typography.js";
import FallbackKeys from "./FallbackKeys.js";

/**
 * Opens FallbackKeys for a text field. It appears only on an iPhone with a keyboard-mode reader,
 * because iOS hides its own keyboard while a hardware keyboard is connected.
 */
export default function FallbackKeysButton({ fieldLabel, value, maxLength, onChangeText }) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const { isKeyboardMode, requiresSession: isIos } = useReaderState();
  const [isOpen, setIsOpen] = useState(false);
  if (!isKeyboardMode || !isIos) return null;

  const closeDialog = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon={KeyboardIcon}
        color={colors.primary}
        label={t("reader.fallbackKeys.open")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DialogFrame
          title={fieldLabel}
          footer={<PillButton label={t("common.done")} onPress={closeDialog} />}
          onClose={closeDialog}
        >
          <Typography variant="title" isCentered>
            {/* The left-to-right mark keeps the order of "12-34" under an Arabic layout. */}
            {value ? `\u200E${value}\u200E` : "…"}
          </Typography>
          <FallbackKeys value={value} maxLength={maxLength} onChangeText={onChangeText} />
        </DialogFrame>
      )}
    </>
  );
}
