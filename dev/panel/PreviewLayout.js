import { useRef } from "react";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import CollapsibleStrip from "./CollapsibleStrip.js";
import ControlPanel from "./ControlPanel.js";
import { panelColors } from "./panelColors.js";

const MIN_WIDE_WINDOW_WIDTH = 860;
const FRAME_RADIUS = 28;

/**
 * Lays the control panel out beside the app in a wide window, and below it otherwise. Both layouts
 * have the same element tree above `children`, so a resize does not remount the app.
 */
export default function PreviewLayout({ controls, onFrameChange, children }) {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const frameRef = useRef(null);

  function reportFrame() {
    frameRef.current?.measureInWindow((x, y, width, height) =>
      onFrameChange?.({ x, y, width, height, borderRadius: isWide ? FRAME_RADIUS : 0 }),
    );
  }

  return (
    <SafeAreaProvider>
      <View style={isWide ? styles.wideLayout : styles.fill} onLayout={reportFrame}>
        <View ref={frameRef} style={isWide ? styles.frame : styles.fill} onLayout={reportFrame}>
          {children}
        </View>
        {isWide ? (
          <View style={[styles.frame, styles.sidePanel]}>
            <Text role="heading" style={styles.title}>
              Control panel
            </Text>
            <ControlPanel controls={controls} />
          </View>
        ) : (
          <CollapsibleStrip title="Control panel">
            <ControlPanel controls={controls} />
          </CollapsibleStrip>
        )}
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wideLayout: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 24,
    padding: 16,
    backgroundColor: panelColors.backdrop,
  },
  frame: {
    width: 390,
    height: "100%",
    maxHeight: 844,
    borderRadius: FRAME_RADIUS,
    overflow: "hidden",
  },
  sidePanel: { width: 520, flexShrink: 1, backgroundColor: panelColors.surface },
  title: {
    paddingHorizontal: 16,
    paddingTop: 20,
    fontSize: 18,
    fontWeight: "700",
    color: panelColors.text,
  },
});
