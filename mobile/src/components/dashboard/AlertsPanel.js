import { useNavigation } from "@react-navigation/native";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import ListRow from "../lists/ListRow.js";
import Panel from "../ui/Panel.js";

const COLLAPSED_ALERT_COUNT = 3;

export default function AlertsPanel({ alerts }) {
  const { t } = useLocale();
  const { joinParts, formatAmountWithSymbol, formatDeviceNumber } = useFormatters();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAlerts = isExpanded ? alerts : alerts.slice(0, COLLAPSED_ALERT_COUNT);

  function renderAlert(alert, index) {
    const { type, staffId, staffName, amountMinor, revokedDeviceLabel } = alert;
    if (revokedDeviceLabel) {
      return (
        <ListRow
          key={index}
          icon={SmartphoneIcon}
          tone="warning"
          title={t("alerts.revokedDevice")}
          subtitle={joinParts(
            staffName,
            formatDeviceNumber(alert.revokedDeviceNumber),
            revokedDeviceLabel,
          )}
        />
      );
    }
    return (
      <ListRow
        key={`${type}/${staffId}`}
        icon={TriangleAlertIcon}
        tone="warning"
        title={t([`alerts.types.${type}`, "alerts.alert"])}
        subtitle={joinParts(
          staffName ?? t("drawers.office"),
          formatAmountWithSymbol(amountMinor),
          ...alert.deviceNumbers.map(formatDeviceNumber),
        )}
        onPress={() => navigation.navigate("Alert", { alert })}
      />
    );
  }

  if (alerts.length === 0) return null;
  return (
    <Panel title={t("alerts.title")} hasRows>
      {visibleAlerts.map(renderAlert)}
      {visibleAlerts.length < alerts.length && (
        <ListRow
          title={t("alerts.showAll", { total: alerts.length })}
          actionKey="showAll"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Panel>
  );
}
