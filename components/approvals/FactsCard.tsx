import { router } from "expo-router";
import { StyleSheet, useWindowDimensions } from "react-native";
import type { NotableFact } from "../../domain/words/decisionFacts";
import { paths } from "../../lib/paths";
import type { DecisionFacts } from "../../lib/reading/useDecisionFacts";
import { palette, space, textStyles, tones } from "../../lib/tokens";
import { ActionButton } from "../kit/ActionButton";
import { Icon, type IconName } from "../kit/Icon";
import { Card, Divider, HStack, VStack } from "../kit/layout";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";

interface RowContent {
  icon: IconName;
  title: string;
  detail?: string;
  onPress?: () => void;
}

const factIcons: Record<NotableFact["type"], IconName> = {
  duplicate: "copy",
  "price-rise": "trending-up",
  unlisted: "file-minus",
  costlier: "arrow-up-circle",
};

const CHECKING_ROW: RowContent = {
  icon: "search",
  title: "Checking earlier requests",
  detail: "For the same items, and for higher estimates",
};
const ALL_CLEAR_ROW: RowContent = {
  icon: "check",
  title: "Nothing to point out",
  detail: "No recent request for the same items, and no sharp rise in price",
};

export function getFactRows({ notableFacts, skippedChecks, isChecking }: DecisionFacts): RowContent[] {
  const rows: RowContent[] = [
    ...notableFacts.map(({ type, title, detail, source }) => ({
      icon: factIcons[type],
      title,
      detail,
      onPress: () => router.navigate(paths.record(source)),
    })),
    ...skippedChecks.map(({ message, help, retry }) => ({
      icon: "help-circle" as const,
      title: message,
      detail: help,
      onPress: retry,
    })),
  ];
  return rows.length === 0 && isChecking ? [CHECKING_ROW] : rows;
}

function FactRow({ icon, title, detail, onPress, hasFixedHeight }: RowContent & { hasFixedHeight: boolean }) {
  const { fontScale } = useWindowDimensions();
  const twoLines = { minHeight: 2 * textStyles.detail.lineHeight * fontScale };
  const content = (
    <HStack align="flex-start">
      <VStack style={styles.icon}>
        <Icon name={icon} color={onPress ? tones.waiting.ink : undefined} />
      </VStack>
      <VStack fill>
        <Txt as="strong" numberOfLines={hasFixedHeight ? 1 : undefined}>
          {title}
        </Txt>
        <Txt as="detail" numberOfLines={hasFixedHeight ? 2 : undefined} style={hasFixedHeight && twoLines}>
          {detail}
        </Txt>
      </VStack>
      <VStack style={styles.icon}>{onPress && !hasFixedHeight && <Icon name="chevron-right" />}</VStack>
    </HStack>
  );
  const Container = onPress ? Tappable : VStack;
  return (
    <Container testID="decision-fact" onPress={onPress} style={styles.row}>
      {content}
    </Container>
  );
}

interface Props {
  facts: DecisionFacts;
  /** How many rows fit without moving what is below the card. The others are behind a button. */
  rowLimit: number;
  /** Gives every row the same height, whatever its text. */
  hasFixedHeight: boolean;
  onExpand: () => void;
}

export function FactsCard({ facts, rowLimit, hasFixedHeight, onExpand }: Props) {
  const allRows = getFactRows(facts);
  const rows = allRows.length === 0 && hasFixedHeight ? [ALL_CLEAR_ROW] : allRows.slice(0, rowLimit);
  const hiddenCount = allRows.length - rowLimit;
  if (rows.length === 0) return null;

  return (
    <Card
      role="region"
      aria-label="Worth knowing"
      style={[styles.card, facts.notableFacts.length > 0 && styles.notable]}
    >
      {rows.map((row, index) => (
        <VStack key={index}>
          {index > 0 && <Divider />}
          <HStack>
            <FactRow {...row} hasFixedHeight={hasFixedHeight} />
            {hiddenCount > 0 && row === rows.at(-1) && (
              <ActionButton
                small
                label={`+${hiddenCount}`}
                accessibilityLabel={`Show ${hiddenCount} more`}
                onPress={onExpand}
              />
            )}
          </HStack>
        </VStack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs },
  notable: { backgroundColor: palette.marked, borderColor: palette.markedEdge },
  row: { flex: 1, paddingVertical: 10 },
  icon: { paddingTop: 2 },
});
