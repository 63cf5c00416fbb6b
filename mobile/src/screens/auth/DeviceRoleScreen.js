import DoorOpenIcon from "lucide-react-native/icons/door-open";
import LayoutDashboardIcon from "lucide-react-native/icons/layout-dashboard";
import PlusIcon from "lucide-react-native/icons/plus";
import StoreIcon from "lucide-react-native/icons/store";
import { useEffect } from "react";
import { ActivityIndicator } from "react-native";
import ListRow from "../../components/lists/ListRow.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import Panel from "../../components/ui/Panel.js";
import QueryView from "../../components/ui/QueryView.js";
import StatusPill from "../../components/ui/StatusPill.js";
import { useAccountBinding, useSetupOptions } from "../../hooks/queries/setup.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSession } from "../../hooks/useSession.js";
import { useTheme } from "../../hooks/useTheme.js";
import { useVenue } from "../../hooks/useVenue.js";

export default function DeviceRoleScreen({ navigation }) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const { formatStandName } = useFormatters();
  const venue = useVenue();
  const optionsQuery = useSetupOptions();
  const accountBinding = useAccountBinding();
  const previousStandId = useSession((session) => session.binding?.standId);
  const hasAccountToken = useSession((session) => session.accountToken !== null);
  const endSetup = useSession((session) => session.endSetup);

  useEffect(() => navigation.addListener("beforeRemove", endSetup), [navigation, endSetup]);

  useEffect(() => {
    // The account token has expired.
    if (!hasAccountToken) navigation.popTo("SignIn");
  }, [hasAccountToken, navigation]);

  /** `stand` is null for the manager role and for a stand that does not exist yet. */
  function renderOption({ role, stand = null, icon, title, subtitle }) {
    const standId = stand?.id ?? null;
    const isExisting = role === "manager" || stand !== null;
    const hasStaff =
      isExisting &&
      optionsQuery.data.staff.some(
        (staffMember) => staffMember.active && staffMember.standId === standId,
      );
    const isBinding =
      accountBinding.isPending && hasStaff && accountBinding.input.standId === standId;

    function selectOption() {
      if (hasStaff) accountBinding.runAction({ role, standId, label: title });
      else navigation.navigate("StandSetup", { role, stand });
    }

    return (
      <ListRow
        key={standId ?? role}
        icon={icon}
        title={title}
        subtitle={subtitle}
        badge={
          isExisting &&
          standId === previousStandId && <StatusPill label={t("deviceRole.previous")} />
        }
        endElement={isBinding && <ActivityIndicator color={colors.accent} />}
        isDisabled={accountBinding.isPending}
        onPress={selectOption}
      />
    );
  }

  function renderOptions({ stands }) {
    const entrances = stands.filter((stand) => stand.kind === "entrance");
    const sellingStands = stands.filter((stand) => stand.kind !== "entrance");
    return (
      <>
        <Panel hasRows>
          {renderOption({
            role: "manager",
            icon: LayoutDashboardIcon,
            title: t("deviceRoles.manager"),
            subtitle: t("deviceRole.managerHint"),
          })}
          {(entrances.length > 0 ? entrances : [null]).map((stand) =>
            renderOption({
              role: "entrance",
              stand,
              icon: DoorOpenIcon,
              title: entrances.length > 1 ? formatStandName(stand.name) : t("deviceRoles.entrance"),
              subtitle: t("deviceRole.entranceHint"),
            }),
          )}
        </Panel>
        <Panel title={t("stands.title")} hasRows>
          {renderOption({ role: "stand", icon: PlusIcon, title: t("deviceRole.newStand") })}
          {sellingStands.map((stand) =>
            renderOption({ role: "stand", stand, icon: StoreIcon, title: stand.name }),
          )}
        </Panel>
      </>
    );
  }

  return (
    <ScreenLayout
      title={t("deviceRole.title")}
      subtitle={venue?.name}
      onRefresh={optionsQuery.refetch}
    >
      <QueryView query={optionsQuery}>{renderOptions}</QueryView>
    </ScreenLayout>
  );
}
