import CardPicker from "../../../components/movementSearch/CardPicker.js";
import {
  DayPicker,
  HourPicker,
  MethodPicker,
  StaffPicker,
  StandPicker,
  TypePicker,
} from "../../../components/movementSearch/optionPickers.js";
import SlipPicker from "../../../components/movementSearch/SlipPicker.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import { useLocale } from "../../../hooks/useLocale.js";

const PICKERS_BY_FILTER_NAME = {
  card: CardPicker,
  hourStartMs: HourPicker,
  dayId: DayPicker,
  standId: StandPicker,
  staffId: StaffPicker,
  type: TypePicker,
  method: MethodPicker,
  slipRef: SlipPicker,
};

/** Selects the value of the filter `name`, and returns to Movements. */
export default function MovementFilterScreen({ navigation, route }) {
  const { name, filters } = route.params;
  const { t } = useLocale();
  const Picker = PICKERS_BY_FILTER_NAME[name];
  return (
    <ScreenLayout
      title={t(`filters.names.${name}`)}
      subtitle={t("filters.title")}
      hasList={name !== "slipRef"}
    >
      <Picker
        value={filters[name]}
        dayId={filters.dayId}
        onSelect={(value) => navigation.popTo("Movements", { ...filters, [name]: value })}
      />
    </ScreenLayout>
  );
}
