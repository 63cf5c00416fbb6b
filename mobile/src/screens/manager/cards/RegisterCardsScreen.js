import { formatCardName } from "@naqra/domain/uid";
import { groupBy } from "es-toolkit";
import ListRow from "../../../components/lists/ListRow.js";
import CardPrompt from "../../../components/reader/CardPrompt.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import Panel from "../../../components/ui/Panel.js";
import PillButton from "../../../components/ui/PillButton.js";
import StatusPill from "../../../components/ui/StatusPill.js";
import { useCardRegistration } from "../../../hooks/useCardRegistration.js";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard.js";
import { useLocale } from "../../../hooks/useLocale.js";

const RECENT_REGISTRATION_COUNT = 5;
const TONES_BY_STATUS = {
  pending: "neutral",
  created: "primary",
  spare: "neutral",
  used: "warning",
  failed: "danger",
};

export default function RegisterCardsScreen({ navigation }) {
  const { t } = useLocale();
  const { registrations, registerCard } = useCardRegistration();
  const {
    created = [],
    pending = [],
    failed = [],
  } = groupBy(registrations, ({ status }) => status);
  const unconfirmedCount = pending.length + failed.length;
  const countText = t("register.count", { count: created.length });
  const latestText = registrations[0]
    ? t(`register.statuses.${registrations[0].status}`)
    : t("register.prompt");
  // A failed card stays listed until it is registered.
  const visibleRegistrations = registrations.filter(
    ({ status }, index) => index < RECENT_REGISTRATION_COUNT || status === "failed",
  );
  useDiscardGuard(unconfirmedCount > 0, {
    title: t("register.unconfirmed", { total: unconfirmedCount }),
    message: t("register.unconfirmedHint"),
    confirmLabel: t("register.leave"),
  });

  return (
    <ScreenLayout
      title={t("register.title")}
      subtitle={countText}
      footer={
        <>
          {failed.length > 0 && (
            <PillButton
              label={t("register.retry", { total: failed.length })}
              actionKey="retry"
              onPress={() => failed.forEach(({ uid }) => registerCard(uid))}
            />
          )}
          <PillButton
            variant="outline"
            isLarge
            label={t("common.done")}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <CardPrompt
        title={t("register.prompt")}
        sessionMessage={`${latestText}\n${countText}`}
        isCompact={registrations.length > 0}
        isContinuous
        isRegistration
        startsSession
        onCard={registerCard}
      />
      {visibleRegistrations.length > 0 && (
        <Panel hasRows>
          {visibleRegistrations.map(({ uid, label, status }) => (
            <ListRow
              key={uid}
              title={t("card.name", { name: formatCardName({ uid, label }) })}
              endElement={
                <StatusPill
                  tone={TONES_BY_STATUS[status]}
                  label={t(`register.statuses.${status}`)}
                />
              }
              isDisabled={status === "pending"}
              onPress={() =>
                status === "failed" ? registerCard(uid) : navigation.navigate("CardDetail", { uid })
              }
            />
          ))}
        </Panel>
      )}
    </ScreenLayout>
  );
}
