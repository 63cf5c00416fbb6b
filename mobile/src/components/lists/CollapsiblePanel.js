import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import ChevronUpIcon from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useRecordSearch } from "../../hooks/useRecordSearch.js";
import SearchField from "../fields/SearchField.js";
import Panel from "../ui/Panel.js";
import PillButton from "../ui/PillButton.js";
import Typography from "../ui/Typography.js";

const COLLAPSED_ROW_COUNT = 5;

/**
 * A panel with a row for each of `records`. A long list shows its first rows and a field that
 * searches `getSearchText(record)`. `renderRecord` returns an element with a key. `children` are
 * rows that always follow.
 */
export default function CollapsiblePanel({
  title,
  records,
  renderRecord,
  getSearchText = (record) => record.name,
  children,
}) {
  const { t } = useLocale();
  const { matches, isSearchable, fieldProps } = useRecordSearch(records, getSearchText);
  const [isExpanded, setIsExpanded] = useState(false);
  if (records.length === 0) return null;
  if (!isSearchable) {
    return (
      <Panel title={title} hasRows>
        {records.map(renderRecord)}
        {children}
      </Panel>
    );
  }

  return (
    <Panel title={title} hasRows>
      <View style={styles.row}>
        <SearchField label={t("common.searchIn", { title })} {...fieldProps} />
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
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: theme.spacing.tight } });
