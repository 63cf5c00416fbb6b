import { View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import Amount from "../ui/Amount.js";
import Panel from "../ui/Panel.js";
import Typography from "../ui/Typography.js";

export default function SalesHeadline({
  title,
  chargedMinor,
  chargeCount,
  cashPartMinor = 0,
  tipMinor,
  children,
}) {
  const { t } = useLocale();
  const { joinParts, formatAmountWithSymbol, formatSaleCount } = useFormatters();
  return (
    <Panel>
      <View accessible>
        <Typography variant="label">
          {joinParts(title ?? t("dashboard.charged"), formatSaleCount(chargeCount))}
        </Typography>
        <Amount amountMinor={chargedMinor} size="headline" />
        {cashPartMinor !== 0 && (
          <Typography variant="caption">
            {t("dashboard.plusSplitCash", { amount: formatAmountWithSymbol(cashPartMinor) })}
          </Typography>
        )}
        {tipMinor !== 0 && (
          <Typography variant="caption">
            {t("tip.plusTotal", { amount: formatAmountWithSymbol(tipMinor) })}
          </Typography>
        )}
      </View>
      {children}
    </Panel>
  );
}
