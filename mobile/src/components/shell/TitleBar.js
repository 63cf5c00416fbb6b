import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import ArrowLeftIcon from "lucide-react-native/icons/arrow-left";
import ArrowRightIcon from "lucide-react-native/icons/arrow-right";
import MenuIcon from "lucide-react-native/icons/menu";
import TreePineIcon from "lucide-react-native/icons/tree-pine";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useOverlay } from "../../hooks/useOverlay.js";
import { useTheme } from "../../hooks/useTheme.js";
import { useVenue } from "../../hooks/useVenue.js";
import IconButton from "../ui/IconButton.js";
import { selectStyles } from "../ui/selectStyles.js";
import Typography from "../ui/Typography.js";
import FestiveBackdrop from "./FestiveBackdrop.js";
import MenuPanel from "./MenuPanel.js";

/** Shows a menu button when `hasMenu` is true, and otherwise a back button when `onBack` is set. */
export default function TitleBar({
  title,
  subtitle,
  hasMenu,
  hasNameTitle = hasMenu,
  onBack,
  isBusy,
  endElement,
}) {
  const { statusBarStyle, styles } = useTheme(createStyles);
  const { t, isRtl } = useLocale();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isFestive = useVenue()?.festiveTheme;
  const isMenuOpen = useOverlay((overlay) => hasMenu && overlay.isMenuOpen);
  const openMenu = useOverlay((overlay) => overlay.openMenu);
  const closeModals = useOverlay((overlay) => overlay.closeModals);
  // The bar grows under a long toast, which would otherwise cover the first field.
  const toastHeight = useOverlay((overlay) => (overlay.toast ? overlay.toastHeight : 0));
  const color = isFestive ? theme.festive.foreground : undefined;
  // Long names must not push the keys off the screen.
  const lineCount = hasNameTitle ? 1 : 2;

  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top + theme.spacing.tight, minHeight: insets.top + toastHeight },
      ]}
    >
      {isFocused && <StatusBar style={isFestive ? "light" : statusBarStyle} />}
      {isFestive && <FestiveBackdrop topInset={insets.top} />}
      {hasMenu && (
        <IconButton
          icon={MenuIcon}
          color={color}
          label={t("menu.open")}
          isDisabled={isBusy}
          onPress={openMenu}
        />
      )}
      {onBack && (
        <IconButton
          icon={isRtl ? ArrowRightIcon : ArrowLeftIcon}
          color={color}
          label={t("common.back")}
          isDisabled={isBusy}
          onPress={onBack}
        />
      )}
      <View
        style={selectStyles(styles, "titles", {
          titlesAlone: !hasMenu && !onBack,
          covered: toastHeight > 0,
        })}
      >
        <Typography
          variant="heading"
          role="heading"
          color={color}
          isControl
          numberOfLines={lineCount}
        >
          {title}
        </Typography>
        {subtitle && (
          <Typography variant="caption" color={color} isControl numberOfLines={lineCount}>
            {subtitle}
          </Typography>
        )}
      </View>
      {endElement}
      {isFestive && !endElement && (
        <View aria-hidden>
          {/* An outline in the icon buttons' colour resembles a notification button. */}
          <TreePineIcon
            size={28}
            color={theme.festive.tree}
            fill={theme.festive.tree}
            strokeWidth={1}
          />
        </View>
      )}
      {isMenuOpen && <MenuPanel onClose={closeModals} />}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      alignItems: "center",
      gap: 4,
      paddingStart: 4,
      paddingEnd: theme.spacing.screen,
      paddingBottom: 4,
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.panel,
    },
    titles: { flex: 1, justifyContent: "center", minHeight: theme.sizes.touchTarget },
    covered: { opacity: 0 },
    titlesAlone: { paddingStart: theme.spacing.gap },
  });
