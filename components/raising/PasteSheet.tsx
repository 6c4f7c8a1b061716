import { useState } from "react";
import { MAX_LINES } from "../../domain/limits";
import { formatRupees, getTotalPaise } from "../../domain/money";
import { assignBareNumber, hasBareNumber, type FigureField } from "../../domain/pasting/figures";
import type { PastedLine, PastedList } from "../../domain/pasting/model";
import { formatCount } from "../../domain/text";
import { DEFAULT_QUANTITY } from "../../lib/forms/typedLines";
import { palette, space } from "../../lib/tokens";
import { ActionButton } from "../kit/ActionButton";
import { BottomSheet } from "../kit/BottomSheet";
import { Callout } from "../kit/Callout";
import { ChipGroup, ChoiceChip } from "../kit/ChoiceChip";
import { Icon } from "../kit/Icon";
import { Caption, HStack, VStack } from "../kit/layout";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";
import { LinePreview } from "./LinePreview";

const BARE_NUMBER_CHOICES = [
  { field: "quantity", label: "Numbers are quantities" },
  { field: "unitEstimatePaise", label: "Numbers are prices" },
] as const;

function LineCheckbox({ line, isChecked, onPress }: { line: PastedLine; isChecked: boolean; onPress: () => void }) {
  return (
    <Tappable role="checkbox" aria-checked={isChecked} onPress={onPress} style={{ paddingVertical: space.xs }}>
      <HStack gap="m">
        <Icon name={isChecked ? "check-square" : "square"} size={20} color={isChecked ? palette.action : undefined} />
        <LinePreview line={line} />
      </HStack>
    </Tappable>
  );
}

function OmittedText({ caption, rows }: { caption: string; rows: (string | null)[] }) {
  if (rows.length === 0) return null;
  return (
    <VStack gap="xs">
      <Caption>{caption}</Caption>
      <Txt as="detail" selectable>
        {rows.join("\n")}
      </Txt>
    </VStack>
  );
}

interface Props {
  list: PastedList;
  noun: string;
  /** How many more lines the form can hold. */
  capacity: number;
  onConfirm: (lines: PastedLine[]) => void;
  onClose: () => void;
}

/** Shows how a pasted list was read, and everything in it that will not become a line. */
export function PasteSheet({ list, noun, capacity, onConfirm, onClose }: Props) {
  const [uncheckedIndexes, setUncheckedIndexes] = useState<number[]>([]);
  const [bareNumberField, setBareNumberField] = useState<FigureField | null>(null);
  const [usesDefaultQuantity, setUsesDefaultQuantity] = useState(false);

  const readLines = list.lines.map((line) => (bareNumberField ? assignBareNumber(line, bareNumberField) : line));
  const lines = readLines.map((line) =>
    usesDefaultQuantity ? { ...line, quantity: line.quantity ?? DEFAULT_QUANTITY } : line,
  );
  const checkedLines = lines.filter((_, index) => !uncheckedIndexes.includes(index));
  const addedLines = checkedLines.slice(0, capacity);
  const excessLines = checkedLines.slice(capacity);
  const addedPaise = getTotalPaise(addedLines);
  const hasBareNumbers = list.lines.some(hasBareNumber);
  const lacksQuantities = readLines.some(({ quantity }) => quantity === null);

  const toggleLine = (index: number) =>
    setUncheckedIndexes((indexes) =>
      indexes.includes(index) ? indexes.filter((other) => other !== index) : [...indexes, index],
    );

  const footer = (
    <>
      <HStack wrap spaceBetween>
        <Txt as="detail">
          {list.skippedRows.length > 0 && `${formatCount(list.skippedRows.length, "row")} not used, listed last`}
        </Txt>
        {addedPaise > 0 && <Txt as="heading">{formatRupees(addedPaise)}</Txt>}
      </HStack>
      <ActionButton
        variant="primary"
        label={`Add ${formatCount(addedLines.length, noun)}`}
        disabled={addedLines.length === 0}
        onPress={() => onConfirm(addedLines)}
      />
    </>
  );

  return (
    <BottomSheet title="Check the list" onClose={onClose} footer={footer}>
      {lines.length === 0 && <Callout message="No items were found" help="Copy the names or links with the figures." />}
      {excessLines.length > 0 && (
        <Callout
          role="alert"
          message={`${formatCount(excessLines.length, noun)} will not fit`}
          help={`One form holds ${MAX_LINES}. Untick some, or raise another for the rest, which are listed last.`}
        />
      )}
      {(hasBareNumbers || lacksQuantities) && (
        <ChipGroup label="Missing figures">
          {hasBareNumbers &&
            BARE_NUMBER_CHOICES.map(({ field, label }) => (
              <ChoiceChip
                key={field}
                label={label}
                selected={bareNumberField === field}
                onPress={() => setBareNumberField(bareNumberField === field ? null : field)}
              />
            ))}
          {lacksQuantities && (
            <ChoiceChip
              role="checkbox"
              label="Use 1 where there is no quantity"
              selected={usesDefaultQuantity}
              onPress={() => setUsesDefaultQuantity(!usesDefaultQuantity)}
            />
          )}
        </ChipGroup>
      )}
      <VStack>
        {lines.map(
          (line, index) =>
            !excessLines.includes(line) && (
              <LineCheckbox
                key={index}
                line={line}
                isChecked={addedLines.includes(line)}
                onPress={() => toggleLine(index)}
              />
            ),
        )}
      </VStack>
      <OmittedText caption="Will not fit" rows={excessLines.map((line) => line.description || line.itemUrl)} />
      <OmittedText caption="Not used" rows={list.skippedRows} />
    </BottomSheet>
  );
}
