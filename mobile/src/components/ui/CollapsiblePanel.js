import { toSearchKey } from "@naqra/domain/text";
import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import ChevronUpIcon from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import Panel from "./Panel.js";
import PillButton from "./PillButton.js";
import TextField from "./TextField.js";
import Typography from "./Typography.js";

const COLLAPSED_ROW_COUNT = 5;
/** The search field and the button take the height of the rows that a shorter list would hide. */
const MIN_COLLAPSIBLE_COUNT = 9;

/**
 * A panel with a row for each of `records`. A long list shows its first rows and a field that
 * searches `getSearchText(record)`. `renderRecord` returns an element with a key.
 */
export default function CollapsiblePanel({
  title,
  records,
  renderRecord,
  getSearchText = (record) => record.name,
}) {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState("");
  const [isExpanded, setIsExpanded] = useState(false);
  if (records.length === 0) return null;
  if (records.length < MIN_COLLAPSIBLE_COUNT) {
    return (
      <Panel title={title} hasRows>
        {records.map(renderRecord)}
      </Panel>
    );
  }

  const searchKey = toSearchKey(searchText);
  const matches = records.filter((record) =>
    toSearchKey(getSearchText(record)).includes(searchKey),
  );
  return (
    <Panel title={title} hasRows>
      <View style={styles.row}>
        <TextField
          label={t("common.searchIn", { title })}
          placeholder={t("common.searchByName")}
          isLabelHidden
          autoCorrect={false}
          returnKeyType="search"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {(isExpanded ? matches : matches.slice(0, COLLAPSED_ROW_COUNT)).map(renderRecord)}
      {matches.length === 0 && (
        <Typography variant="caption" isCentered style={styles.row}>
          {t("common.noNameMatch")}
        </Typography>
      )}
      {matches.length > COLLAPSED_ROW_COUNT && (
        <View style={styles.row}>
          <PillButton
            variant="outline"
            icon={isExpanded ? ChevronUpIcon : ChevronDownIcon}
            label={
              isExpanded ? t("common.showFewer") : t("common.showAll", { total: matches.length })
            }
            actionKey={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: theme.spacing.tight } });
