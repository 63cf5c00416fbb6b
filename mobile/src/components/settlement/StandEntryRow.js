import { getOwedChangeMinor } from "@naqra/domain/standAccount";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import ListRow from "../lists/ListRow.js";
import Amount from "../ui/Amount.js";
import StatusPill from "../ui/StatusPill.js";

export default function StandEntryRow({ entry, title, onPress }) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const { formatTime, joinParts } = useFormatters();
  const { type, method, reference, reason, isVoided } = entry;
  const lines = [
    joinParts(
      method && t(`methods.${method}`),
      entry.isFromDayCash && t("standEntry.fromDayCash"),
      reference,
      reason,
    ),
    joinParts(entry.createdByName, formatTime(entry.createdAt)),
  ];
  return (
    <ListRow
      title={title ?? t(`standEntry.types.${type}`)}
      subtitle={lines.join("\n")}
      badge={
        isVoided && (
          <StatusPill
            tone="danger"
            label={joinParts(t("standEntry.voided"), entry.voidedByName, entry.voidReason)}
          />
        )
      }
      endElement={
        <Amount
          amountMinor={getOwedChangeMinor(entry)}
          color={isVoided ? colors.secondary : undefined}
        />
      }
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}
