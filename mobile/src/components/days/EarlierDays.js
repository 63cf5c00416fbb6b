import { useNavigation } from "@react-navigation/native";
import { useEarlierDaysClosing } from "../../hooks/queries/days.js";
import { useClosingChecks } from "../../hooks/useClosingChecks.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useToast } from "../../hooks/useToast.js";
import ValueRow from "../lists/ValueRow.js";
import ScreenLayout from "../shell/ScreenLayout.js";
import Notice from "../ui/Notice.js";
import Panel from "../ui/Panel.js";
import CloseReadiness from "./CloseReadiness.js";
import ClosingFooter from "./ClosingFooter.js";
import CommissionReminder from "./CommissionReminder.js";

/** Closes the open days of `summary`, the response of GET /earlier-days, without a count. */
export default function EarlierDays({ summary, syncedSince, onRefresh }) {
  const { dayCount, firstDate, lastDate, totals, cashExpectedMinor } = summary;
  const { t } = useLocale();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const checks = useClosingChecks(summary);
  const closing = useEarlierDaysClosing();

  async function confirmClosing() {
    const isConfirmed = await requestConfirmation({
      title: t("earlierDays.confirmTitle"),
      message: checks.addOverrideWarning(
        t("earlierDays.confirmMessage", { total: dayCount, date: formatDate(lastDate) }),
      ),
      confirmLabel: t("day.confirm"),
    });
    if (!isConfirmed) return;
    closing.runAction({ lastDate, syncedSince, ...checks.override }, () => {
      navigation.goBack();
      showToast(t("earlierDays.closed", { date: formatDate(lastDate) }));
    });
  }

  const footer = (
    <ClosingFooter
      label={t("earlierDays.close")}
      blockingText={checks.blockingText}
      closing={closing}
      onPress={confirmClosing}
    />
  );

  return (
    <ScreenLayout title={t("earlierDays.title")} onRefresh={onRefresh} footer={footer}>
      <Panel hasRows>
        <ValueRow label={t("earlierDays.dayCount")} value={dayCount} />
        <ValueRow label={t("earlierDays.firstDate")} value={formatDate(firstDate)} />
        <ValueRow label={t("earlierDays.lastDate")} value={formatDate(lastDate)} />
        <ValueRow label={t("day.sales")} amountMinor={totals.chargedMinor} />
        <ValueRow label={t("day.expectedCash")} amountMinor={cashExpectedMinor} />
      </Panel>
      <Notice message={t("earlierDays.hint")} />
      <CommissionReminder standTotals={summary.stands} />
      <CloseReadiness readiness={summary} checks={checks} />
    </ScreenLayout>
  );
}
