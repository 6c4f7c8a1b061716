import equal from "fast-deep-equal";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { formatRupees, getLineTotalPaise } from "../../domain/money";
import { parseTypedLine } from "../../lib/forms/typedLines";
import { space } from "../../lib/tokens";
import { ActionButton } from "../kit/ActionButton";
import { IconButton } from "../kit/IconButton";
import { HStack, VStack } from "../kit/layout";
import { Txt } from "../kit/Txt";
import type { LineProps } from "./CollapsedLine";
import { LineFields, type LineFieldsProps } from "./LineFields";

interface Props extends LineProps, LineFieldsProps {
  canDuplicate: boolean;
  canRemove: boolean;
  /** The next collapsed line that lacks something. */
  nextUnfinishedId?: string;
}

export const ExpandedLine = memo(function ExpandedLine({
  name,
  canDuplicate,
  canRemove,
  nextUnfinishedId,
  ...fields
}: Props) {
  const { line, actions } = fields;
  const nameInLabel = name.toLowerCase();

  function moveToLine(lineId: string) {
    actions.collapse(line.id);
    actions.expand(lineId);
  }

  return (
    <VStack gap="s" role="group" aria-label={name} style={styles.line}>
      <HStack style={styles.heading}>
        <HStack fill wrap spaceBetween style={styles.summary}>
          <Txt as="strong">{name}</Txt>
          <Txt as="amount">{formatRupees(getLineTotalPaise(parseTypedLine(line)))}</Txt>
        </HStack>
        {canDuplicate && (
          <IconButton
            icon="copy"
            size={17}
            label={`Duplicate ${nameInLabel}`}
            onPress={() => actions.duplicate(line)}
          />
        )}
        {canRemove && (
          <IconButton icon="trash-2" size={17} label={`Remove ${nameInLabel}`} onPress={() => actions.remove(line)} />
        )}
        <IconButton
          icon="chevron-up"
          size={18}
          label={`Collapse ${nameInLabel}`}
          onPress={() => actions.collapse(line.id)}
        />
      </HStack>
      <LineFields {...fields} />
      {nextUnfinishedId && (
        <ActionButton
          small
          icon="arrow-down"
          label="Go to the next unfinished one"
          onPress={() => moveToLine(nextUnfinishedId)}
        />
      )}
    </VStack>
  );
}, equal);

const styles = StyleSheet.create({
  line: { paddingBottom: space.m },
  heading: { gap: 0, marginBottom: -space.s, marginRight: -space.m },
  summary: { marginRight: space.s },
});
