import { useState } from "react";
import { StyleSheet } from "react-native";
import { lengths } from "../../domain/limits";
import { isHttpsLink, parseShareText } from "../../domain/links";
import { fieldLabels } from "../../domain/words/labels";
import { applyShareText, findListInField, isPaste } from "../../lib/forms/lineInput";
import { LINE_FIELDS, type LineField, type TypedLine } from "../../lib/forms/typedLines";
import type { LineActions, LineErrors, LineFocus } from "../../lib/forms/useLineEditor";
import type { PendingPaste } from "../../lib/forms/useLinePasting";
import { ActionButton } from "../kit/ActionButton";
import { AmountField } from "../kit/AmountField";
import { Callout } from "../kit/Callout";
import { HStack, VStack } from "../kit/layout";
import { TextField } from "../kit/TextField";
import { Txt } from "../kit/Txt";

export interface LineFieldsProps {
  line: TypedLine;
  errors: LineErrors;
  /** Otherwise a field shows its error once it has been left with something in it. */
  showsAllErrors: boolean;
  focus?: LineFocus;
  actions: LineActions;
  onPasteList: (paste: PendingPaste) => void;
}

export function LineFields({ line, errors, showsAllErrors, focus, actions, onPasteList }: LineFieldsProps) {
  const [touchedFields, setTouchedFields] = useState(() =>
    LINE_FIELDS.filter((field) => line[field] !== "" && errors[field]),
  );
  const [otherName, setOtherName] = useState<string | null>(null);
  const sharedItem = line.itemUrl === "" ? null : parseShareText(line.description);

  function changeAndSort(changedLine: TypedLine) {
    const sorted = applyShareText(changedLine);
    actions.change(sorted.line);
    // A link that was already there raises no new question.
    if (changedLine.itemUrl !== line.itemUrl || !isHttpsLink(line.itemUrl)) setOtherName(sorted.otherName);
  }

  const bind = (field: LineField) => ({
    label: fieldLabels[field],
    value: line[field],
    error: showsAllErrors || touchedFields.includes(field) ? errors[field] : undefined,
    autoFocus: focus?.field === field,
    focusRequest: focus?.field === field ? focus.requestCount : undefined,
    onChange: (text: string) => actions.change({ ...line, [field]: text }),
    onBlur: () => {
      if (line[field] !== "" && !touchedFields.includes(field)) setTouchedFields([...touchedFields, field]);
    },
  });

  const bindPastable = (field: "description" | "itemUrl") => ({
    ...bind(field),
    onChange: (text: string) => {
      if (!isPaste(line[field], text)) return bind(field).onChange(text);
      const list = findListInField(text);
      if (list) onPasteList({ list, target: { line, field, text } });
      else changeAndSort({ ...line, [field]: text });
    },
    onBlur: () => {
      if (parseShareText(line[field]) && !isHttpsLink(line.itemUrl)) changeAndSort(line);
      bind(field).onBlur();
    },
  });

  function replaceDescription(description: string) {
    actions.change({ ...line, description });
    setOtherName(null);
  }

  return (
    <>
      <TextField
        placeholder="Type it, or paste a link or a list"
        maxLines={12}
        limit={lengths.description.max}
        {...bindPastable("description")}
      />
      <TextField
        placeholder="https://"
        maxLines={2}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...bindPastable("itemUrl")}
      />
      {sharedItem && sharedItem.itemUrl !== line.itemUrl && (
        <Callout role="alert" icon="link" message="The description has a different link">
          <ActionButton
            small
            label="Use it as the item link"
            onPress={() => actions.change({ ...line, ...sharedItem })}
          />
        </Callout>
      )}
      {otherName && (
        <Callout role="alert" icon="link" message="This link came with another name" help={otherName}>
          <ActionButton small label="Use it as the description" onPress={() => replaceDescription(otherName)} />
          <ActionButton small label="Keep mine" onPress={() => setOtherName(null)} />
        </Callout>
      )}
      <HStack gap="m" align="flex-start">
        <VStack style={styles.quantity}>
          <TextField inputMode="numeric" selectOnFocus {...bind("quantity")} />
        </VStack>
        <VStack style={styles.estimate}>
          <AmountField {...bind("unitEstimatePaise")} />
        </VStack>
      </HStack>
      <Txt as="fine">Estimates include GST and delivery.</Txt>
    </>
  );
}

const styles = StyleSheet.create({ quantity: { flex: 2 }, estimate: { flex: 3 } });
