import CalendarCheckIcon from "lucide-react-native/icons/calendar-check";
import CheckCheckIcon from "lucide-react-native/icons/check-check";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import EraserIcon from "lucide-react-native/icons/eraser";
import KeyRoundIcon from "lucide-react-native/icons/key-round";
import LockIcon from "lucide-react-native/icons/lock";
import SettingsIcon from "lucide-react-native/icons/settings";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import StoreIcon from "lucide-react-native/icons/store";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import UserIcon from "lucide-react-native/icons/user";
import { useState } from "react";
import { useActivityEntries } from "../../hooks/queries/activity.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useIsCompactScreen } from "../../hooks/useIsCompactScreen.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useReviewText } from "../../hooks/useReviewText.js";
import ListRow from "../lists/ListRow.js";
import RecordList from "../lists/RecordList.js";
import DeviceRow from "../team/DeviceRow.js";
import Amount from "../ui/Amount.js";
import ActivityFilters from "./ActivityFilters.js";
import SettingChange from "./SettingChange.js";

const ICONS_BY_SUBJECT = {
  card: CreditCardIcon,
  staff: UserIcon,
  pin: LockIcon,
  device: SmartphoneIcon,
  pairing: KeyRoundIcon,
  reviews: CheckCheckIcon,
  settings: SettingsIcon,
  stand: StoreIcon,
  write: EraserIcon,
  day: CalendarCheckIcon,
  close: TriangleAlertIcon,
};

export default function ActivityEntryList() {
  const { t } = useLocale();
  const {
    formatAmountWithSymbol,
    formatTime,
    formatDay,
    joinParts,
    formatDeviceNumber,
    formatStandName,
  } = useFormatters();
  const { describeGroup } = useReviewText();
  const isCompact = useIsCompactScreen();
  const [filters, setFilters] = useState({ category: null, staffId: null });
  const query = useActivityEntries(filters);

  function renderEntry({ action, details, staffName, createdAt }) {
    const {
      name,
      oldName,
      role,
      standName,
      date,
      cardCount,
      changes = [],
      skippedDevices = [],
      skippedDeviceCount = skippedDevices.length,
    } = details;
    const [subject] = action.split("_");
    const holdReasonText = details.holdReason && t(`card.holdReasons.${details.holdReason}`);
    const remainingText =
      Boolean(details.remainingMinor) &&
      t("activity.remainingBalance", { amount: formatAmountWithSymbol(details.remainingMinor) });
    const actorName =
      staffName ??
      (action === "device_paired" ? t("signIn.pairingCode") : t("activity.venueAccount"));
    const target = formatStandName(standName) ?? (role && t(`pairing.newTargets.${role}`));
    const groupParts =
      action === "reviews_accepted"
        ? [describeGroup(details), t("review.movementCount", { count: details.movementCount })]
        : [];
    return (
      <>
        <ListRow
          icon={!isCompact && ICONS_BY_SUBJECT[subject]}
          tone={action === "close_overridden" ? "warning" : "neutral"}
          title={t(`activity.actions.${action}`, {
            name: formatStandName(name),
            oldName,
            target,
            cardCount,
            cards: cardCount && t("cards.cardCount", { count: cardCount }),
            date: date && formatDay(date),
          })}
          subtitle={joinParts(
            ...groupParts,
            holdReasonText,
            remainingText,
            formatDeviceNumber(details.deviceNumber),
            actorName,
            formatTime(createdAt),
          )}
          endElement={"amountMinor" in details && <Amount amountMinor={details.amountMinor} />}
        />
        {changes.map((change) => (
          <SettingChange key={change.field} {...change} />
        ))}
        {skippedDevices.map((device) => (
          <DeviceRow key={device.id} device={device} />
        ))}
        {skippedDeviceCount > skippedDevices.length && (
          <ListRow
            title={t("day.moreDevices", { total: skippedDeviceCount - skippedDevices.length })}
          />
        )}
      </>
    );
  }

  return (
    <RecordList
      query={query}
      header={<ActivityFilters filters={filters} onChange={setFilters} />}
      emptyProps={{
        icon: SettingsIcon,
        title: t("activity.noChanges"),
        message: t("activity.noChangesHint"),
      }}
      getKey={(entry) => String(entry.sequence)}
      renderRecord={renderEntry}
    />
  );
}
