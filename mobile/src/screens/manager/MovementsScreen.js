import { MOVEMENT_TYPES } from "@naqra/domain/movementTypes";
import ReceiptTextIcon from "lucide-react-native/icons/receipt-text";
import { useState } from "react";
import MovementRow from "../../components/movements/MovementRow.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import FieldRow from "../../components/ui/FieldRow.js";
import RecordList from "../../components/ui/RecordList.js";
import SelectField from "../../components/ui/SelectField.js";
import { useMovements } from "../../hooks/queries/movements.js";
import { useStands } from "../../hooks/queries/stands.js";
import { useLocale } from "../../hooks/useLocale.js";

export default function MovementsScreen({ navigation, route }) {
  const { t } = useLocale();
  const [standId, setStandId] = useState(route.params?.standId ?? null);
  const [type, setType] = useState(null);
  const { data: stands = [] } = useStands();
  const query = useMovements({ standId, type, dayId: route.params?.dayId });
  const allOption = { value: null, label: t("common.all") };

  const filters = (
    <FieldRow>
      <SelectField
        label={t("movements.stand")}
        options={[allOption, ...stands.map(({ id, name }) => ({ value: id, label: name }))]}
        value={standId}
        onChange={setStandId}
      />
      <SelectField
        label={t("movements.type")}
        options={[
          allOption,
          ...MOVEMENT_TYPES.map((value) => ({ value, label: t(`movementTypes.${value}`) })),
        ]}
        value={type}
        onChange={setType}
      />
    </FieldRow>
  );

  return (
    <ScreenLayout title={t("movements.title")} hasList>
      <RecordList
        query={query}
        header={filters}
        emptyProps={{
          icon: ReceiptTextIcon,
          title: t("movements.empty"),
          message: t("movements.emptyHint"),
        }}
        renderRecord={(movement) => (
          <MovementRow
            movement={movement}
            onPress={() => navigation.push("MovementDetail", { movementId: movement.id })}
          />
        )}
      />
    </ScreenLayout>
  );
}
