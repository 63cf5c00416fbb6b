import { priceSchema } from "@naqra/domain/schemas/venue";
import TrashIcon from "lucide-react-native/icons/trash";
import { useController } from "react-hook-form";
import AmountField from "../../components/fields/AmountField.js";
import NameField from "../../components/fields/NameField.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import Panel from "../../components/ui/Panel.js";
import PillButton from "../../components/ui/PillButton.js";
import { usePriceUpdate } from "../../hooks/queries/prices.js";
import { useEditForm } from "../../hooks/useEditForm.js";
import { useLocale } from "../../hooks/useLocale.js";

/** Edits `route.params.price`, or adds a price when it is null. */
export default function PriceFormScreen({ route }) {
  const { price } = route.params;
  const { t } = useLocale();
  const priceUpdate = usePriceUpdate(price);
  const { form, handleSaved, saveButtonProps } = useEditForm({
    schema: priceSchema,
    defaultValues: price ?? { name: "", amountMinor: null },
    action: priceUpdate,
  });
  const { field, fieldState } = useController({ control: form.control, name: "amountMinor" });

  return (
    <ScreenLayout
      title={price ? t("prices.edit") : t("prices.add")}
      footer={<PillButton {...saveButtonProps} />}
    >
      <Panel>
        <NameField control={form.control} label={t("prices.name")} autoFocus={!price} />
        <AmountField
          label={t("prices.amount")}
          errorText={fieldState.invalid && t("validation.amount")}
          amountMinor={field.value}
          onChange={field.onChange}
        />
      </Panel>
      {price && (
        <PillButton
          variant="dangerOutline"
          icon={TrashIcon}
          label={t("prices.remove")}
          isDisabled={priceUpdate.isPending}
          onPress={() => priceUpdate.runAction(null, handleSaved)}
        />
      )}
    </ScreenLayout>
  );
}
