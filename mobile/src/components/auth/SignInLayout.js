import { StatusBar } from "expo-status-bar";
import LanguagesIcon from "lucide-react-native/icons/languages";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { theme } from "../../constants/theme.js";
import { useBackGuard } from "../../hooks/useBackGuard.js";
import { useLanguageToggle } from "../../hooks/useLanguageToggle.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";
import { useSession } from "../../hooks/useSession.js";
import { useTheme } from "../../hooks/useTheme.js";
import BrandMark from "../ui/BrandMark.js";
import Notice from "../ui/Notice.js";
import Panel from "../ui/Panel.js";
import PillButton from "../ui/PillButton.js";
import Typography from "../ui/Typography.js";

/** A centred form card under the brand mark, with the language switch above it and `footer` below. */
export default function SignInLayout({ subtitle, footer, children }) {
  const { statusBarStyle, styles } = useTheme(createStyles);
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const toggleLanguage = useLanguageToggle();
  const queuedOperationCount = useQueueStatus((status) => status.queuedOperationCount);
  const wasSignedOut = useSession((session) => session.binding !== null);
  useBackGuard();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style={statusBarStyle} />
      <KeyboardAwareScrollView
        bottomOffset={96}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <PillButton
          variant="tint"
          icon={LanguagesIcon}
          label={t("common.otherLanguage")}
          onPress={toggleLanguage}
          style={styles.language}
        />
        <View style={styles.center}>
          <Panel>
            <View style={styles.brand}>
              <BrandMark size={64} />
              <Typography variant="title" role="heading">
                {t("app.name")}
              </Typography>
              <Typography variant="caption" isCentered>
                {subtitle}
              </Typography>
            </View>
            {wasSignedOut && (
              <Notice
                tone="warning"
                message={
                  queuedOperationCount > 0
                    ? t("signIn.queueKept", { count: queuedOperationCount })
                    : t("signIn.signedOut")
                }
              />
            )}
            {children}
          </Panel>
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAwareScrollView>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.screen },
    content: { flexGrow: 1, gap: theme.spacing.gap, padding: theme.spacing.screen },
    language: { alignSelf: "flex-end" },
    footer: { alignSelf: "center" },
    center: { flexGrow: 1, justifyContent: "center" },
    brand: { alignItems: "center", gap: 4 },
  });
