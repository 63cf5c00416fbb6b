import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";
import { theme } from "../../constants/theme.js";

const LIGHT_SPACING = 28;
const SNOWFLAKE_COUNT = 18;

/** Fills its parent with the Christmas gradient, a string of lights and snow. */
export default function FestiveBackdrop({ topInset }) {
  const { width } = useWindowDimensions();
  const { gradient, lights, wire } = theme.festive;
  const lightCount = Math.ceil(width / LIGHT_SPACING);
  const wireSegment = `q ${LIGHT_SPACING / 2} 8 ${LIGHT_SPACING} 0 `;

  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={styles.backdrop}
      aria-hidden
    >
      <Svg width="100%" height="100%">
        <Path d={`M 0 ${topInset} ${wireSegment.repeat(lightCount)}`} stroke={wire} fill="none" />
        {Array.from({ length: lightCount }, (_, index) => (
          <Circle
            key={index}
            cx={(index + 0.5) * LIGHT_SPACING}
            cy={topInset + 6}
            r={3}
            fill={lights[index % lights.length]}
          />
        ))}
        {Array.from({ length: SNOWFLAKE_COUNT }, (_, index) => (
          <Circle
            key={index}
            cx={`${(index * 37) % 100}%`}
            cy={topInset + 18 + ((index * 17) % 42)}
            r={1.2}
            fill={wire}
          />
        ))}
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", top: 0, bottom: 0, start: 0, end: 0, pointerEvents: "none" },
});
