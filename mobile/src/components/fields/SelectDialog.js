import { useRef } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useLocale } from "../../hooks/useLocale.js";
import { useRecordSearch } from "../../hooks/useRecordSearch.js";
import OptionRow from "../lists/OptionRow.js";
import DialogFrame from "../ui/DialogFrame.js";
import PillButton from "../ui/PillButton.js";
import Typography from "../ui/Typography.js";
import SearchField from "./SearchField.js";

/** The dialog of a SelectField. A long list of `options` has a field that searches their labels. */
export default function SelectDialog({ title, options, selectedOption, onSelect, onClose }) {
  const { t } = useLocale();
  const { matches, isSearchable, fieldProps } = useRecordSearch(options, ({ label }) => label);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const scrollViewRef = useRef(null);
  // On a small screen, the keyboard and Cancel together leave room for only one option.
  const isCancelHidden = isSearchable && isKeyboardVisible;

  function handleSearchChange(searchText) {
    fieldProps.onChangeText(searchText);
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }

  const searchField = isSearchable && (
    <SearchField
      label={t("common.searchIn", { title })}
      placeholder={t("common.search")}
      value={fieldProps.value}
      onChangeText={handleSearchChange}
    />
  );

  return (
    <DialogFrame
      title={title}
      textField={searchField}
      footer={
        !isCancelHidden && (
          <PillButton variant="outline" label={t("common.cancel")} onPress={onClose} />
        )
      }
      scrollViewRef={scrollViewRef}
      onClose={onClose}
    >
      {isSearchable && matches.length === 0 ? (
        <Typography variant="caption" role="alert" isCentered>
          {t("common.noOptionMatch")}
        </Typography>
      ) : (
        <View role="radiogroup">
          {matches.map((option) => (
            <OptionRow
              key={option.value}
              option={option}
              isSelected={option === selectedOption}
              onPress={() => onSelect(option)}
            />
          ))}
        </View>
      )}
    </DialogFrame>
  );
}
