import { MAX_LABEL_LENGTH } from "@naqra/domain/limits";
import { normalizeText } from "@naqra/domain/text";
import SearchIcon from "lucide-react-native/icons/search";
import { useState } from "react";
import { useCardSearch } from "../../hooks/queries/cards.js";
import { useDebouncedValue } from "../../hooks/useDebouncedValue.js";
import { useLocale } from "../../hooks/useLocale.js";
import TextField from "../fields/TextField.js";
import RecordList from "../lists/RecordList.js";
import CardPrompt from "../reader/CardPrompt.js";
import CardRow from "./CardRow.js";

/**
 * A search field over a list of the matching cards. A row calls `onSelect(uid, cardId)`, because a
 * returned card shares its UID with the next guest's. A tapped card calls `onSelect(uid)`.
 * `overview` precedes the rows while the field is empty.
 */
export default function CardSearchList({ minQueryLength, promptProps, overview, onSelect }) {
  const { t } = useLocale();
  const [text, setText] = useState("");
  const query = useDebouncedValue(normalizeText(text));
  const isSearchable = query.length >= minQueryLength;
  const isEnabled = isSearchable || query !== "";
  // A shorter text can still be a whole label, label number or word of a holder name.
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
      listHeader={query === "" ? overview : null}
      emptyProps={isEnabled && query !== "" ? noMatchProps : promptProps}
      renderRecord={(card) => <CardRow card={card} onPress={() => onSelect(card.uid, card.id)} />}
    />
  );
}
