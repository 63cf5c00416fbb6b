import { normalizeDigits } from "@naqra/domain/digits";
import { MAX_SLIP_REF_LENGTH } from "@naqra/domain/limits";
import { normalizeText } from "@naqra/domain/text";
import { useState } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import TextField from "../fields/TextField.js";
import Panel from "../ui/Panel.js";
import PillButton from "../ui/PillButton.js";

export default function SlipPicker({ value = "", onSelect }) {
  const { t } = useLocale();
  const [text, setText] = useState(value);
  const slipRef = normalizeDigits(normalizeText(text));

  function submitSlipRef() {
    if (slipRef) onSelect(slipRef);
  }

  return (
    <Panel>
      <TextField
        label={t("payment.slipRef")}
        hint={t("filters.slipHint")}
        isLtr
        hasFallbackKeys
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SLIP_REF_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitSlipRef}
      />
      <PillButton label={t("cards.search")} isDisabled={!slipRef} onPress={submitSlipRef} />
    </Panel>
  );
}
