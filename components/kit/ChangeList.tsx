import { useMemo, useState } from "react";
import { StyleSheet, Text } from "react-native";
import type { Change } from "../../domain/changes";
import type { Line } from "../../domain/model";
import { describeChanges, type ChangeDescription } from "../../domain/words/changes";
import type { TextSegment } from "../../domain/words/textDiff";
import { palette, textStyles, tones } from "../../lib/tokens";
import { ActionButton } from "./ActionButton";
import { HStack, VStack } from "./layout";
import { Txt } from "./Txt";

function ValueChangeRow({ label, from, to }: ChangeDescription) {
  const accessibilityLabel = `${label}: from ${from ?? "nothing"} to ${to ?? "nothing"}`;
  return (
    <HStack wrap spaceBetween accessible role="listitem" aria-label={accessibilityLabel}>
      <Txt as="detail" style={styles.label}>
        {label}
      </Txt>
      <Txt as="label">
        {from !== null && (
          <Txt as="detail" style={styles.oldValue}>
            {from}
          </Txt>
        )}
        {from !== null && to !== null && " → "}
        {to}
      </Txt>
    </HStack>
  );
}

function TextChangeRow({ label, segments }: { label: string; segments: TextSegment[] }) {
  const spokenText = segments.map(({ type, text }) => (type === "unchanged" ? text : `(${type}: ${text})`)).join("");
  return (
    <VStack accessible role="listitem" aria-label={`${label}: ${spokenText}`}>
      <Txt as="detail">{label}</Txt>
      <Txt as="detail" color={palette.ink}>
        {segments.map(({ type, text }, index) =>
          type === "unchanged" ? (
            text
          ) : (
            <Text key={index} testID={`${type}-text`} style={styles[type]}>
              {text}
            </Text>
          ),
        )}
      </Txt>
    </VStack>
  );
}

interface Props {
  changes: Change[];
  /** The record's lines, so that lines with similar names get distinct labels. */
  lines?: Line[];
  /** How many changes show before "Show all" is tapped. */
  initialCount?: number;
}

export function ChangeList({ changes, lines, initialCount = Infinity }: Props) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const descriptions = useMemo(() => describeChanges(changes, lines), [changes, lines]);
  return (
    <>
      <VStack gap="xs" role="list">
        {descriptions
          .slice(0, visibleCount)
          .map(({ segments, ...description }, index) =>
            segments ? (
              <TextChangeRow key={index} label={description.label} segments={segments} />
            ) : (
              <ValueChangeRow key={index} {...description} />
            ),
          )}
      </VStack>
      {descriptions.length > visibleCount && (
        <ActionButton
          small
          variant="link"
          label={`Show all ${descriptions.length} changes`}
          onPress={() => setVisibleCount(Infinity)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A long label wraps beside short values instead of pushing them to the next line.
  label: { flexGrow: 1, flexBasis: "25%" },
  oldValue: { textDecorationLine: "line-through" },
  removed: { color: tones.bad.ink, backgroundColor: tones.bad.background, textDecorationLine: "line-through" },
  added: { color: tones.good.ink, backgroundColor: tones.good.background, fontFamily: textStyles.label.fontFamily },
});
