import { useState } from "react";
import { View } from "react-native";
import { BarChart } from "react-native-chart-kit/v2";
import type { SpendRow } from "../../domain/reports/model";
import { truncateText } from "../../domain/words/excerpts";
import { palette, space, textStyles } from "../../lib/tokens";

const MAX_BARS = 6;
const MAX_LABEL_LENGTH = 15;
const BAR_HEIGHT = 32;

const chartTheme = {
  background: palette.card,
  plotBackground: palette.card,
  grid: palette.edge,
  axis: palette.edge,
  text: palette.ink,
  mutedText: palette.second,
  series: [palette.action],
  typography: { fontFamily: textStyles.fine.fontFamily, axisLabelSize: textStyles.fine.fontSize },
};

/** The largest `rows` as percentages of `totalPaise`. */
export function SpendChart({ rows, totalPaise }: { rows: SpendRow[]; totalPaise: number }) {
  const [width, setWidth] = useState(0);
  const bars = rows.slice(0, MAX_BARS).map(({ id, name, spendPaise }) => ({
    id,
    name,
    percent: (100 * spendPaise) / totalPaise,
  }));
  const height = bars.length * BAR_HEIGHT + 2 * space.xl;
  const description = bars.map(({ name, percent }) => `${name} ${Math.round(percent)}%`).join(", ");

  return (
    <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <BarChart
          accessibilityLabel={`Share of spend: ${description}`}
          orientation="horizontal"
          data={bars}
          xKey="id"
          yKey="percent"
          formatXLabel={(_id, index) => truncateText(bars[index]?.name ?? "", MAX_LABEL_LENGTH)}
          formatYLabel={(percent) => `${Math.round(percent)}%`}
          labelStrategy="show"
          barRadius={space.xs}
          legend={false}
          theme={chartTheme}
          width={width}
          height={height}
        />
      )}
    </View>
  );
}
