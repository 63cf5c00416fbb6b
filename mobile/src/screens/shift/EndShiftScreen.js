import BanknoteIcon from "lucide-react-native/icons/banknote";
import { useState } from "react";
import CountForm from "../../components/cash/CountForm.js";
import CountResult from "../../components/cash/CountResult.js";
import SelectField from "../../components/fields/SelectField.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import EmptyNotice from "../../components/ui/EmptyNotice.js";
import Notice from "../../components/ui/Notice.js";
import QueryView from "../../components/ui/QueryView.js";
import { useCashCountCreation, useOwnShifts } from "../../hooks/queries/cash.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";
import { useSignedInStaff } from "../../hooks/useSignedInStaff.js";

function getBlockingKey({ isOffline, queuedOperationCount }) {
  if (queuedOperationCount > 0) return "errors.operations_queued";
  return isOffline ? "shift.needsConnection" : null;
}

export default function EndShiftScreen({ navigation }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol, formatDay, joinParts } = useFormatters();
  const staffMember = useSignedInStaff();
  const blockingKey = useQueueStatus(getBlockingKey);
  const query = useOwnShifts();
  const creation = useCashCountCreation();
  const [selectedDayId, setSelectedDayId] = useState(null);
  const [savedCount, setSavedCount] = useState(null);

  const { openShifts = [], lastCount = null } = query.data ?? {};
  const shift = openShifts.find(({ dayId }) => selectedDayId === null || dayId === selectedDayId);
  // After a lost response or a restart, the server's last count is the result.
  const count = savedCount ?? (shift ? null : lastCount);
  const blockingNotice = blockingKey && <Notice tone="warning" message={t(blockingKey)} />;

  function submitCount(countedMinor) {
    const { dayId, shiftIndex } = shift;
    // The selection keeps a retry from moving on to another day's shift.
    setSelectedDayId(dayId);
    creation.runAction({ staffId: staffMember.id, dayId, shiftIndex, countedMinor }, setSavedCount);
  }

  if (count) {
    const isSubmittedHere = Boolean(savedCount ?? creation.error);
    const submittedMinor = creation.input?.countedMinor ?? count.countedMinor;
    const otherShift = openShifts.find(({ dayId }) => dayId !== count.dayId);
    return (
      <CountResult count={count} staffName={staffMember?.name}>
        {submittedMinor !== count.countedMinor && (
          <Notice
            tone="warning"
            message={t("shift.notSaved", { amount: formatAmountWithSymbol(submittedMinor) })}
          />
        )}
        {isSubmittedHere && staffMember?.role === "entrance" && (
          <Notice message={t("shift.handOver")} />
        )}
        {otherShift && (
          <Notice
            tone="warning"
            message={t("shift.otherOpen", { date: formatDay(otherShift.date) })}
            onPress={() => navigation.replace("EndShift")}
          />
        )}
      </CountResult>
    );
  }

  if (!shift) {
    return (
      <ScreenLayout title={t("shift.end")} subtitle={staffMember?.name}>
        {blockingNotice ?? (
          <QueryView query={query}>
            {() => (
              <EmptyNotice
                icon={BanknoteIcon}
                title={t("shift.empty")}
                message={t("shift.emptyHint")}
              />
            )}
          </QueryView>
        )}
      </ScreenLayout>
    );
  }

  return (
    <CountForm
      title={t("shift.end")}
      subtitle={joinParts(staffMember?.name, formatDay(shift.date))}
      creation={creation}
      isBlocked={Boolean(blockingKey)}
      onSubmit={submitCount}
    >
      {blockingNotice}
      {openShifts.length > 1 && (
        <SelectField
          label={t("drawers.day")}
          hint={t("shift.severalDaysHint")}
          options={openShifts.map(({ dayId, date }) => ({ value: dayId, label: formatDay(date) }))}
          value={shift.dayId}
          onChange={setSelectedDayId}
        />
      )}
    </CountForm>
  );
}
