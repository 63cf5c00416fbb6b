import { MOVEMENT_TYPES } from "@naqra/domain/movementTypes";
import { uidSchema } from "@naqra/domain/schemas/fields";
import { formatCardName } from "@naqra/domain/uid";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import {
  useSyncFailureBulkDismissal,
  useSyncFailureCount,
  useSyncFailureDismissal,
  useSyncFailures,
} from "../../hooks/queries/reviews.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import ListRow from "../lists/ListRow.js";
import RecordList from "../lists/RecordList.js";
import Amount from "../ui/Amount.js";
import Notice from "../ui/Notice.js";
import PillButton from "../ui/PillButton.js";
import Typography from "../ui/Typography.js";

export default function SyncFailureList() {
  const { t } = useLocale();
  const { formatTime, joinParts, formatDeviceNumber, formatStandName } = useFormatters();
  const requestConfirmation = useConfirmation();
  const query = useSyncFailures();
  const dismissal = useSyncFailureDismissal();
  const bulkDismissal = useSyncFailureBulkDismissal();
  const failureCount = useSyncFailureCount();

  async function confirmDismissal(failureId) {
    const isConfirmed = await requestConfirmation({
      title: t("review.dismissTitle"),
      message: t("review.dismissMessage"),
      confirmLabel: t("review.dismissConfirm"),
    });
    if (isConfirmed) dismissal.runAction(failureId);
  }

  async function confirmBulkDismissal() {
    const [newestFailure] = query.data;
    const isConfirmed = await requestConfirmation({
      title: t("review.dismissAllTitle", { total: failureCount }),
      message: t("review.dismissMessage"),
      confirmLabel: t("review.dismissConfirm"),
    });
    if (isConfirmed) bulkDismissal.runAction(newestFailure.id);
  }

  function renderFailure(failure) {
    const { id, code, operation, amountMinor, standName, deviceLabel, receivedAt } = failure;
    // A rejected operation can have any shape.
    const typeName = MOVEMENT_TYPES.includes(operation?.type)
      ? t(`movementTypes.${operation.type}`)
      : t("review.unknownOperation");
    const { data: uid } = uidSchema.safeParse(operation?.cardUid);
    const sourceText = joinParts(
      formatDeviceNumber(failure.deviceNumber),
      formatStandName(standName) ?? deviceLabel,
      formatTime(receivedAt),
    );
    return (
      <View style={styles.failure}>
        <ListRow
          icon={CircleAlertIcon}
          tone="danger"
          title={typeName}
          subtitle={
            uid ? `${sourceText}\n${t("card.name", { name: formatCardName({ uid }) })}` : sourceText
          }
          endElement={amountMinor !== null && <Amount amountMinor={amountMinor} />}
        />
        <Typography>
          {t([`review.failureReasons.${code}`, "review.failureReasons.other"])}
        </Typography>
        {failure.omittedCount > 0 && (
          <Notice tone="warning" message={t("review.omitted", { total: failure.omittedCount })} />
        )}
        <PillButton
          variant="outline"
          label={t("review.dismiss")}
          isLoading={dismissal.isPending && dismissal.input === id}
          onPress={() => confirmDismissal(id)}
        />
      </View>
    );
  }

  return (
    <RecordList
      query={query}
      header={
        failureCount > 1 && (
          <PillButton
            variant="tint"
            label={t("review.dismissAll", { total: failureCount })}
            actionKey="dismissAll"
            isLoading={bulkDismissal.isPending}
            onPress={confirmBulkDismissal}
          />
        )
      }
      renderRecord={renderFailure}
      emptyProps={{
        icon: CircleCheckIcon,
        title: t("review.noFailures"),
        message: t("review.noFailuresHint"),
      }}
    />
  );
}

const styles = StyleSheet.create({
  failure: { gap: theme.spacing.tight, paddingBottom: theme.spacing.gap },
});
