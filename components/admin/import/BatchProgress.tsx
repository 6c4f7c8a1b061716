import { StyleSheet, View } from "react-native";
import { groupDigits } from "../../../domain/text";
import { corners, palette } from "../../../lib/tokens";
import { VStack } from "../../kit/layout";
import { Txt } from "../../kit/Txt";

export function BatchProgress({ label, count, totalCount }: { label: string; count: number; totalCount: number }) {
  return (
    <VStack gap="s">
      <Txt as="strong">{`${label}: ${groupDigits(count)} of ${groupDigits(totalCount)}`}</Txt>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuenow={count}
        aria-valuemax={totalCount}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${(100 * count) / totalCount}%` }]} />
      </View>
    </VStack>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: corners.round, backgroundColor: palette.edge, overflow: "hidden" },
  bar: { flex: 1, backgroundColor: palette.action },
});
