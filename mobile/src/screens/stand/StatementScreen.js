import { pick } from "es-toolkit";
import HandCoinsIcon from "lucide-react-native/icons/hand-coins";
import Share2Icon from "lucide-react-native/icons/share-2";
import { useState } from "react";
import DateRangeField from "../../components/settlement/DateRangeField.js";
import StatementList from "../../components/settlement/StatementList.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import ButtonRow from "../../components/ui/ButtonRow.js";
import PillButton from "../../components/ui/PillButton.js";
import { useStatement, useStatementSharing } from "../../hooks/queries/settlement.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useStand } from "../../hooks/useStand.js";
import { ALL_DATES } from "../../utils/dateRange.js";

/** A stand's device shows its own statement. A manager's passes `standId`, and can add entries. */
export default function StatementScreen({ navigation, route }) {
  const { t } = useLocale();
  const ownStand = useStand();
  const [rangeSelection, setRangeSelection] = useState(route.params?.rangeSelection ?? ALL_DATES);
  const query = useStatement(ownStand?.id ?? route.params.standId, rangeSelection);
  const sharing = useStatementSharing();
  const statement = query.data;

  const shareButton = (
    <PillButton
      variant={ownStand ? "primary" : "tint"}
      icon={Share2Icon}
      label={t("statement.share")}
      isDisabled={!statement}
      isLoading={sharing.isPending}
      onPress={() => sharing.runAction(statement)}
    />
  );
  const rangeField = (
    <DateRangeField selection={rangeSelection} range={statement} onChange={setRangeSelection} />
  );

  if (ownStand) {
    return (
      <ScreenLayout title={t("statement.ownTitle")} footer={shareButton} hasList>
        <StatementList query={query} rangeField={rangeField} />
      </ScreenLayout>
    );
  }

  function renderAdjustmentButton(type) {
    return (
      <PillButton
        variant="outline"
        label={t(`standEntry.actions.${type}`)}
        onPress={() => navigation.navigate("StandAdjustment", { type, stands: [statement.stand] })}
      />
    );
  }

  return (
    <ScreenLayout
      title={t("statement.title")}
      footer={
        <PillButton
          icon={HandCoinsIcon}
          label={t("standEntry.actions.payout")}
          // A refetch follows each entry, and the form must not start from the earlier amount.
          isDisabled={!query.isSuccess || query.isFetching}
          onPress={() =>
            navigation.navigate("Payout", pick(statement, ["stand", "owedMinor", "lastPayout"]))
          }
        />
      }
      hasList
    >
      <StatementList
        query={query}
        rangeField={rangeField}
        actions={
          <>
            {shareButton}
            <ButtonRow>
              {renderAdjustmentButton("fee")}
              {renderAdjustmentButton("credit")}
            </ButtonRow>
          </>
        }
        onSelectEntry={(entry) =>
          navigation.navigate("VoidStandEntry", { entry, stand: statement.stand })
        }
      />
    </ScreenLayout>
  );
}
