import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { theme } from "../../constants/theme.js";
import { useBackGuard } from "../../hooks/useBackGuard.js";
import { useIsCompactScreen } from "../../hooks/useIsCompactScreen.js";
import { usePullToRefresh } from "../../hooks/usePullToRefresh.js";
import { useTheme } from "../../hooks/useTheme.js";
import ConnectivityBar from "./ConnectivityBar.js";
import TitleBar from "./TitleBar.js";

/**
 * The frame of a screen: title bar, connectivity strip, scrolling body, and a footer that stays
 * above the keyboard. With `hasList`, the child is a list that scrolls by itself.
 */
export default function ScreenLayout({
  title,
  subtitle,
  hasMenu,
  hasNameTitle,
  onBack,
  headerEnd,
  offlineMessage,
  footer,
  hasList,
  onRefresh,
  children,
}) {
  const { styles } = useTheme(createStyles);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactScreen();
  const isBusy = useBackGuard();
  const refreshProps = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [canGoBack] = useState(navigation.canGoBack);

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <TitleBar
        title={title}
        subtitle={subtitle}
        hasMenu={hasMenu}
        hasNameTitle={hasNameTitle}
        onBack={onBack ?? (canGoBack ? navigation.goBack : undefined)}
        isBusy={isBusy}
        endElement={headerEnd}
      />
      <ConnectivityBar offlineMessage={offlineMessage} />
      {hasList ? (
        <View style={styles.list}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + 2 * theme.spacing.screen}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.body, isCompact && styles.compactBody]}
          refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={styles.footer}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.screen },
    list: { flex: 1 },
    body: {
      flexGrow: 1,
      gap: theme.spacing.gap,
      paddingHorizontal: theme.spacing.screen,
      paddingTop: theme.spacing.gap,
      paddingBottom: theme.spacing.tight,
    },
    compactBody: { gap: theme.spacing.tight, paddingTop: theme.spacing.tight },
    footer: {
      gap: theme.spacing.tight,
      paddingHorizontal: theme.spacing.screen,
      paddingVertical: theme.spacing.tight,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.screen,
    },
  });
