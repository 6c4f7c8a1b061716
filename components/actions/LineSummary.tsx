import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import type { Line } from "../../domain/model";
import { formatRupees, getLineTotalPaise } from "../../domain/money";
import { joinWithDots } from "../../domain/text";
import { formatLinePrice, getLineName } from "../../domain/words/changes";
import { palette } from "../../lib/tokens";
import { HStack, VStack, surfaces } from "../kit/layout";
import { Txt } from "../kit/Txt";

type Props = PropsWithChildren<{ line: Line; isDeclined: boolean }>;

/** A line's name, total and price. `children` follow the price. */
export function LineSummary({ line, isDeclined, children }: Props) {
  return (
    <VStack style={styles.summary}>
      <HStack wrap spaceBetween align="flex-start">
        <Txt as="strong" style={[surfaces.besideAmount, isDeclined && styles.declined]}>
          {getLineName(line)}
        </Txt>
        <Txt as="amount" style={isDeclined && styles.declined}>
          {formatRupees(getLineTotalPaise(line))}
        </Txt>
      </HStack>
      <HStack wrap style={styles.details}>
        <Txt as="detail">{joinWithDots(isDeclined && "Left out", formatLinePrice(line))}</Txt>
        {children}
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1 },
  details: { rowGap: 0 },
  declined: { color: palette.hint, textDecorationLine: "line-through" },
});
