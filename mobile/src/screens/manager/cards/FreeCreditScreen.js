import { zodResolver } from "@hookform/resolvers/zod";
import { amountSchema, reasonSchema } from "@naqra/domain/schemas/fields";
import NfcIcon from "lucide-react-native/icons/nfc";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";
import AmountField from "../../../components/fields/AmountField.js";
import ReasonField from "../../../components/fields/ReasonField.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import SuspensionNotice from "../../../components/shell/SuspensionNotice.js";
import OutdatedPhonesNotice from "../../../components/team/OutdatedPhonesNotice.js";
import Notice from "../../../components/ui/Notice.js";
import Panel from "../../../components/ui/Panel.js";
import PillButton from "../../../components/ui/PillButton.js";
import SegmentedControl from "../../../components/ui/SegmentedControl.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useQueueStatus } from "../../../hooks/useQueueStatus.js";
import { useVenue } from "../../../hooks/useVenue.js";

const OPERATION_TYPES = ["promo_grant", "promo_revoke"];

function createFormSchema({ maxBalanceMinor }) {
  return z.discriminatedUnion("type", [
    z.object({
      type: z.literal("promo_grant"),
      amountMinor: amountSchema.max(maxBalanceMinor),
      reason: reasonSchema,
    }),
    z.object({ type: z.literal("promo_revoke"), reason: reasonSchema }),
  ]);
}

export default function FreeCreditScreen({ navigation }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  const venue = useVenue();
  const isOffline = useQueueStatus((status) => status.isOffline);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createFormSchema(venue)),
    defaultValues: { type: "promo_grant", amountMinor: null, reason: "" },
  });
  const { field: typeField } = useController({ control, name: "type" });
  const { field: amountField } = useController({ control, name: "amountMinor" });
  const isGrant = typeField.value === "promo_grant";
  const submitForm = handleSubmit((batch) => navigation.navigate("FreeCreditTaps", { batch }));
  const amountErrorText = t("freeCredit.invalidAmount", {
    amount: formatAmountWithSymbol(venue.maxBalanceMinor),
  });

  return (
    <ScreenLayout
      title={t("freeCredit.title")}
      footer={
        <PillButton
          icon={NfcIcon}
          label={t("freeCredit.start")}
          isDisabled={isOffline || (isGrant && venue.isSuspended)}
          onPress={submitForm}
        />
      }
    >
      <SuspensionNotice />
      <SegmentedControl
        label={t("freeCredit.title")}
        options={OPERATION_TYPES.map((value) => ({ value, label: t(`freeCredit.types.${value}`) }))}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <Panel>
        {isGrant && (
          <AmountField
            label={t("freeCredit.amount")}
            size="metric"
            errorText={formState.errors.amountMinor && amountErrorText}
            amountMinor={amountField.value}
            onChange={amountField.onChange}
          />
        )}
        <ReasonField control={control} enterKeyHint="done" />
      </Panel>
      <Notice message={t(`freeCredit.hints.${typeField.value}`)} />
      {isGrant && <OutdatedPhonesNotice featureVersion="1.1.0" />}
    </ScreenLayout>
  );
}
