import { useState } from "react";
import { View } from "react-native";
import { BarChart } from "react-native-chart-kit/v2";
import { formatRupees, formatShortRupees } from "../../domain/money";
import { formatMonth, type Month } from "../../domain/reports/periods";
import { palette, space, textStyles } from "../../lib/tokens";

const HEIGHT = 136;

const chartTheme = {
  background: palette.card,
  plotBackground: palette.card,
  grid: palette.edge,
  axis: palette.edge,
  text: palette.ink,
  mutedText: palette.second,
  series: [palette.action],
  // Twelve month names fit a 360-point screen at this size.
  typography: { fontFamily: textStyles.fine.fontFamily, axisLabelSize: 10 },
};

interface Props {
  /** Consecutive, and at most 12. */
  months: { month: Month; spendPaise: number }[];
  selection?: { month: Month; onChange: (month: Month) => void };
}

/** Spend by month. It is left out unless at least two months have a bar. */
export function SpendChart({ months, selection }: Props) {
  const [width, setWidth] = useState(0);
  const bars = months.filter(({ spendPaise }) => spendPaise !== 0);
  if (bars.length < 2) return null;

  const description = bars.map(({ month, spendPaise }) => `${formatMonth(month, "long")} ${formatRupees(spendPaise)}`);
  const dataIndex = months.findIndex(({ month }) => month === selection?.month);
  return (
    // The negative margin offsets the chart's own padding.
    <View
      testID="spend-chart"
      style={{ height: HEIGHT, marginHorizontal: -space.m }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          accessibilityLabel={`Spend by month: ${description.join(", ")}`}
          data={months}
          xKey="month"
          yKey="spendPaise"
          formatXLabel={(month) => formatMonth(String(month), "short")}
          formatYLabel={formatShortRupees}
          yTickCount={3}
          labelStrategy="show"
          barRadius={space.xs}
          barWidthRatio={0.9}
          selectedBar={selection && { dataIndex, seriesKey: "spendPaise" }}
          interaction={selection && { mode: "tap", onSelect: ({ raw }) => raw && selection.onChange(raw.month) }}
          legend={false}
          theme={chartTheme}
          width={width}
          height={HEIGHT}
        />
      )}
    </View>
  );
}
