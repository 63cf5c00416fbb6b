import { useLayoutEffect, useRef } from "react";
import { View } from "react-native";

/**
 * FlashList's `CellRendererComponent`. A layout event can arrive after the list has shrunk, and
 * FlashList throws on the index that an earlier `onLayout` captured (Shopify/flash-list#2291). So
 * only the current `onLayout` of a mounted cell is called.
 */
export default function RecordCell({ ref, style, onLayout, children }) {
  const onLayoutRef = useRef(null);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}
