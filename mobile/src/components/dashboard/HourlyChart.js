import { millisecondsInHour } from "date-fns/constants";
import { useState } from "react";
import { View } from "react-native";
import { BarChart } from "react-native-chart-kit/v2";
import { Rect } from "react-native-svg";
import { theme } from "../../constants/theme.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import Typography from "../ui/Typography.js";

const CHART_HEIGHT = 120;
const MIN_HOUR_COUNT = 6;
const MAX_HOUR_COUNT = 25;

/** Returns one entry per hour up to the last sale, including hours without sales. */
function fillHours(hourlyCharges) {
  const amountsByHourMs = new Map(
    hourlyCharges.map(({ hourStart, chargedMinor }) => [Date.parse(hourStart), chargedMinor]),
  );
  const firstHourMs = Date.parse(hourlyCharges[0].hourStart);
  const lastHourMs = Date.parse(hourlyCharges.at(-1).hourStart);
  const tradedHourCount = (lastHourMs - firstHourMs) / millisecondsInHour + 1;
  const hourCount = Math.min(MAX_HOUR_COUNT, Math.max(MIN_HOUR_COUNT, tradedHourCount));
  return Array.from({ length: hourCount }, (_, index) => {
    const hourMs = lastHourMs - (hourCount - 1 - index) * millisecondsInHour;
    return {
      hourStart: new Date(hourMs).toISOString(),
      chargedMinor: Math.max(0, amountsByHourMs.get(hourMs) ?? 0),
    };
  });
}

export default function HourlyChart({ hourlyCharges }) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const { formatTime, formatAmountWithSymbol } = useFormatters();
  const [width, setWidth] = useState(0);
  const hours = fillHours(hourlyCharges).map((hour) => ({
    ...hour,
    label: formatTime(hour.hourStart).slice(-5),
  }));
  const peakHour = hours.reduce((peak, hour) =>
    hour.chargedMinor >= peak.chargedMinor ? hour : peak,
  );

  function renderBar({ bar: { key, x, y, width: barWidth, height, dataIndex } }) {
    const fill = hours[dataIndex] === peakHour ? colors.accent : colors.tintBorder;
    return (
      <Rect
        key={key}
        x={x}
        y={y}
        width={barWidth}
        height={height}
        rx={Math.min(8, barWidth / 3)}
        fill={fill}
        // `tintBorder` alone has a contrast below 3:1 on `panel`.
        stroke={colors.accent}
      />
    );
  }

  return (
    <View>
      <View
        aria-hidden
        style={{ direction: "ltr", height: CHART_HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <BarChart
            data={hours}
            xKey="label"
            yKey="chargedMinor"
            width={width}
            height={CHART_HEIGHT}
            showYAxisLabels={false}
            // The chart reserves room for hidden labels too.
            formatYLabel={() => ""}
            showHorizontalGridLines={false}
            barWidthRatio={0.82}
            renderBar={renderBar}
            theme={{
              background: colors.panel,
              plotBackground: colors.panel,
              mutedText: colors.secondary,
              typography: { fontFamily: theme.fonts.latin.regular, axisLabelSize: 12 },
            }}
          />
        )}
      </View>
      <Typography variant="caption">
        {t("dashboard.peakHour", {
          time: peakHour.label,
          amount: formatAmountWithSymbol(peakHour.chargedMinor),
        })}
      </Typography>
    </View>
  );
}
