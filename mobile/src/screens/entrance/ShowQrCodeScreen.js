import { StyleSheet, View } from "react-native";
import BalanceQrCode from "../../components/guest/BalanceQrCode.js";
import GuestBalance from "../../components/guest/GuestBalance.js";
import GuestLanguage from "../../components/guest/GuestLanguage.js";
import GuestPanel from "../../components/guest/GuestPanel.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import PillButton from "../../components/ui/PillButton.js";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";

export default function ShowQrCodeScreen({ navigation, route }) {
  const { card, url } = route.params;
  const { t } = useLocale();
  return (
    <ScreenLayout
      hasList
      title={t("guest.title")}
      footer={<PillButton label={t("common.done")} onPress={navigation.goBack} />}
    >
      <View style={styles.content}>
        <GuestLanguage initialLanguage={card.termsLang}>
          {(toggleLanguage) => (
            <GuestPanel card={card} onToggleLanguage={toggleLanguage}>
              <GuestBalance card={card} />
              <BalanceQrCode url={url} />
            </GuestPanel>
          )}
        </GuestLanguage>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    paddingVertical: theme.spacing.tight,
    paddingHorizontal: theme.spacing.screen,
  },
});
