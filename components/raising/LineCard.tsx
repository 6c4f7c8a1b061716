import type { FormikTouched } from "formik";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { lengths } from "../../domain/limits";
import { sortShareText } from "../../domain/links";
import { formatRupees } from "../../domain/money";
import { fieldLabels } from "../../domain/words/labels";
import { normalizeAmountInput } from "../../lib/forms/amountText";
import { typedLinePaise, type TypedLine } from "../../lib/forms/requestForm";
import type { FocusRequest, ValidatedForm } from "../../lib/forms/useValidatedForm";
import type { LineActions } from "../../lib/forms/useLineEditing";
import { space } from "../../lib/tokens";
import { ActionButton } from "../kit/ActionButton";
import { Callout } from "../kit/Callout";
import { IconButton } from "../kit/IconButton";
import { HStack, Card, VStack } from "../kit/layout";
import { TextField } from "../kit/TextField";
import { Txt } from "../kit/Txt";

// Phones report a paste as one change. No keystroke adds as much as the start of a link.
const PASTED_FROM = "https://".length;

interface Props {
  line: TypedLine;
  index: number;
  actions: LineActions;
  hasRoom: boolean;
  removable: boolean;
  errors: ValidatedForm<object>["errors"];
  touched?: FormikTouched<TypedLine>;
  focusRequest?: FocusRequest;
}

type Typed = Exclude<keyof TypedLine, "id">;

function tidied(line: TypedLine, field: Typed): TypedLine {
  if (field === "quantity") return line;
  if (field === "unitEstimatePaise") return { ...line, [field]: normalizeAmountInput(line[field]) };
  return { ...line, ...sortShareText(line) };
}

export const LineCard = memo(function LineCard({ line, index, actions, hasRoom, removable, ...shown }: Props) {
  const name = `Line ${index + 1}`;
  const sharedItem = sortShareText({ description: line.description, itemUrl: "" });
  const hasSecondLink = line.itemUrl !== "" && sharedItem.itemUrl !== "" && sharedItem.itemUrl !== line.itemUrl;

  const entry = (field: Typed) => ({
    label: fieldLabels[field],
    value: line[field],
    error: shown.touched?.[field] ? shown.errors[`lines.${index}.${field}`] : undefined,
    focusRequest: shown.focusRequest?.field.endsWith(field) ? shown.focusRequest.count : undefined,
    onChange(text: string) {
      const typed = { ...line, [field]: text };
      actions.change(index, text.length - line[field].length > PASTED_FROM ? tidied(typed, field) : typed);
    },
    onBlur() {
      if (line[field] === "") return;
      actions.change(index, tidied(line, field));
      actions.touch(index, field);
    },
  });

  return (
    <Card gap="m" role="group" aria-label={name}>
      <HStack style={styles.heading}>
        <Txt as="strong">{name}</Txt>
        <Txt as="amount" fill style={styles.total}>
          {formatRupees(typedLinePaise(line))}
        </Txt>
        {hasRoom && (
          <IconButton
            icon="copy"
            size={17}
            label={`Duplicate ${name.toLowerCase()}`}
            onPress={() => actions.duplicate(index, line)}
          />
        )}
        {removable && (
          <IconButton
            icon="trash-2"
            size={17}
            label={`Remove ${name.toLowerCase()}`}
            onPress={() => actions.remove(index, line)}
          />
        )}
      </HStack>
      <TextField
        placeholder="Type it, or paste what you shared"
        limit={lengths.description.max}
        {...entry("description")}
      />
      <TextField
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...entry("itemUrl")}
      />
      {hasSecondLink && (
        <Callout role="alert" icon="link" message="The description has a different link">
          <ActionButton
            small
            label="Use it as the item link"
            onPress={() => actions.change(index, { ...line, ...sharedItem })}
          />
        </Callout>
      )}
      <HStack gap="m" align="flex-start">
        <VStack style={styles.quantity}>
          <TextField inputMode="numeric" selectTextOnFocus {...entry("quantity")} />
        </VStack>
        <VStack style={styles.estimate}>
          <TextField inputMode="decimal" {...entry("unitEstimatePaise")} label="Unit estimate (₹)" />
        </VStack>
      </HStack>
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: { gap: 0, marginVertical: -space.s, marginRight: -space.m },
  total: { textAlign: "right", marginHorizontal: space.s },
  quantity: { flex: 2 },
  estimate: { flex: 3 },
});
