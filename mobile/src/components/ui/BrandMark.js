import { Path, Rect, Svg } from "react-native-svg";
import { useTheme } from "../../hooks/useTheme.js";

export default function BrandMark({ size }) {
  const { colors } = useTheme();
  const { accent, onAccent } = colors;
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={18} fill={accent} />
      <Rect x={10} y={17} width={44} height={30} rx={6} fill={onAccent} />
      <Path
        d="M26 28.5q2 3.5 0 7M31 26q3.4 6 0 12M36 23.5q4.8 8.5 0 17"
        stroke={accent}
        strokeWidth={2.4}
        strokeLinecap="round"
        fill="none"
      />
    </Svg>
  );
}
