import { MAX_LABEL_LENGTH } from "@naqra/domain/limits";
import { normalizeText } from "@naqra/domain/text";
import { formatCardName } from "@naqra/domain/uid";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import SearchIcon from "lucide-react-native/icons/search";
import { useState } from "react";
import { useCardSearch } from "../../hooks/queries/cards.js";
import { useDebouncedValue } from "../../hooks/useDebouncedValue.js";
import { useLocale } from "../../hooks/useLocale.js";
import CardPrompt from "../reader/CardPrompt.js";
import Amount from "../ui/Amount.js";
import ListRow from "../ui/ListRow.js";
import RecordList from "../ui/RecordList.js";
import TextField from "../ui/TextField.js";
import CardStatusPill from "./CardStatusPill.js";

/** A search field over a list of the matching cards. A tapped card is selected directly. */
export default function CardSearchList({ minQueryLength, promptProps, onSelect }) {
  const { t } = useLocale();
  const [text, setText] = useState("");
  const query = useDebouncedValue(normalizeText(text));
  const isSearchable = query.length >= minQueryLength;
  const isEnabled = isSearchable || query !== "";
  // A shorter text can still be a whole label.
  const search = useCardSearch(isSearchable ? { query } : { label: query }, { isEnabled });
  const noMatchProps = {
    icon: SearchIcon,
    title: t("cards.noMatch"),
    message: t("cards.noMatchHint"),
  };

  return (
    <RecordList
      query={isEnabled ? search : { data: [], refetch: () => {} }}
      header={
        <>
          <TextField
            label={t("cards.search")}
            placeholder={t("cards.searchPlaceholder")}
            maxLength={MAX_LABEL_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            value={text}
            onChangeText={setText}
          />
          <CardPrompt isCompact title={t("cards.orTap")} onCard={onSelect} />
        </>
      }
      emptyProps={isEnabled && query !== "" ? noMatchProps : promptProps}
      renderRecord={(card) => (
        <ListRow
          icon={CreditCardIcon}
          tone="neutral"
          title={t("card.name", { name: formatCardName(card) })}
          badge={<CardStatusPill card={card} />}
          endElement={<Amount amountMinor={card.balanceMinor} />}
          onPress={() => onSelect(card.uid)}
        />
      )}
    />
  );
}
