import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatRupees } from "../../domain/money";
import type { SpendRow } from "../../domain/reports/model";
import { groupDigits } from "../../domain/text";
import { corners, palette } from "../../lib/tokens";
import { ActionButton } from "../kit/ActionButton";
import { VStack } from "../kit/layout";
import { FigureRow } from "./FigureRow";

/** `lowestPaise` and `highestPaise` are the ends of the track, and enclose 0. A negative bar extends left from 0. */
function Bar({ paise, lowestPaise, highestPaise }: { paise: number; lowestPaise: number; highestPaise: number }) {
  const toPercent = (length: number) => `${(100 * length) / (highestPaise - lowestPaise)}%` as const;
  const extent = { marginLeft: toPercent(Math.min(paise, 0) - lowestPaise), width: toPercent(Math.abs(paise)) };
  return (
    <View style={styles.track}>
      <View testID="spend-bar" style={[styles.bar, extent, paise < 0 && styles.negative]} />
    </View>
  );
}

interface Props {
  rows: Pick<SpendRow, "id" | "name" | "spendPaise">[];
  initialRowCount: number;
  onOpen: (id: string) => void;
}

/** Amounts with their whole names. They get bars if there are at least two to compare. */
export function SpendBars({ rows, initialRowCount, onOpen }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  // The button is as tall as a row, so it never stands in for a single one.
  const visibleRows = isExpanded || rows.length === initialRowCount + 1 ? rows : rows.slice(0, initialRowCount);
  const amounts = visibleRows.map((row) => row.spendPaise).filter((paise) => paise !== 0);
  const scale = { lowestPaise: Math.min(0, ...amounts), highestPaise: Math.max(0, ...amounts) };

  return (
    <VStack>
      {visibleRows.map(({ id, name, spendPaise }) => (
        <FigureRow key={id} label={name} value={formatRupees(spendPaise)} onPress={() => onOpen(id)}>
          {amounts.length > 1 && <Bar paise={spendPaise} {...scale} />}
        </FigureRow>
      ))}
      {visibleRows.length < rows.length && (
        <ActionButton
          small
          variant="link"
          label={`Show all ${groupDigits(rows.length)}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: palette.inset, borderRadius: corners.round },
  bar: { height: 6, backgroundColor: palette.action, borderRadius: corners.round },
  negative: { backgroundColor: palette.hint },
});
