import LogOutIcon from "lucide-react-native/icons/log-out";
import { StyleSheet, View } from "react-native";
import { useSignOut } from "../../hooks/queries/account.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";
import ErrorNotice from "../ui/ErrorNotice.js";
import Notice from "../ui/Notice.js";
import PillButton from "../ui/PillButton.js";

function SignOutIcon(iconProps) {
  const { isRtl } = useLocale();
  return (
    <View style={isRtl && styles.mirrored}>
      <LogOutIcon {...iconProps} />
    </View>
  );
}

/** A locked device passes `credentialsForm`, which must hold the venue's email and password. */
export default function SignOutControl({ credentialsForm }) {
  const { t } = useLocale();
  const requestConfirmation = useConfirmation();
  const signOut = useSignOut();
  const isOffline = useQueueStatus((status) => status.isOffline);
  const hasQueuedOperations = useQueueStatus((status) => status.queuedOperationCount > 0);
  const hasCardChanges = useQueueStatus((status) => status.cardChanges.length > 0);

  async function confirmSignOut(credentials) {
    const message = t(isOffline ? "settings.signOutOfflineMessage" : "settings.signOutMessage");
    const isConfirmed = await requestConfirmation({
      title: t("settings.signOutTitle"),
      message: hasCardChanges ? `${t("signOut.unresolvedCardChange")}\n\n${message}` : message,
      confirmLabel: t("settings.signOut"),
      isDestructive: true,
    });
    if (isConfirmed) signOut.runAction(credentials);
  }

  return (
    <>
      {hasQueuedOperations && <Notice tone="warning" message={t("settings.signOutBlocked")} />}
      <ErrorNotice error={signOut.error} />
      <PillButton
        variant="dangerOutline"
        icon={SignOutIcon}
        label={t("settings.signOutDevice")}
        isDisabled={hasQueuedOperations}
        isLoading={signOut.isPending}
        onPress={credentialsForm?.handleSubmit(confirmSignOut) ?? (() => confirmSignOut())}
      />
    </>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
