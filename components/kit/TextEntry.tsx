import { use, useEffect, useRef } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { groupDigits, lengthOf } from "../../domain/text";
import type { Binding } from "../../lib/forms/useCheckedForm";
import { palette, space, textStyles } from "../../lib/tokens";
import { EntryFrame, entryStyles, type Labelled } from "./EntryFrame";
import { ReadOnlyContext } from "./Fieldset";
import { Txt } from "./Txt";

interface Props extends Labelled, Binding<string>, Omit<TextInputProps, keyof Binding<string> | "maxLength"> {
  /** Shown as a count. It never cuts the text: too long a paste is the writer's to shorten. */
  limit?: number;
}

export function TextEntry({ label, hint, value, onChange, error, summons, limit, ...input }: Props) {
  const box = useRef<TextInput>(null);
  const readOnly = use(ReadOnlyContext);
  useEffect(() => {
    if (summons) box.current?.focus();
  }, [summons]);

  const length = lengthOf(value);
  const count = limit !== undefined && (Boolean(input.multiline) || length > limit * 0.8) && (
    <Txt as="fine" color={length > limit ? palette.danger : undefined}>
      {groupDigits(length)} / {groupDigits(limit)}
    </Txt>
  );

  return (
    <EntryFrame {...{ label, hint, error, summons }} corner={count} onLabelPress={() => box.current?.focus()}>
      <TextInput
        ref={box}
        aria-label={label}
        aria-invalid={Boolean(error)}
        readOnly={readOnly}
        placeholderTextColor={palette.hint}
        // iOS scrolls a focused field above the keyboard only if the field does not scroll itself.
        scrollEnabled={input.multiline ? false : undefined}
        {...input}
        value={value}
        onChangeText={onChange}
        style={[entryStyles.box, entryStyles.text, input.multiline && styles.tall, Boolean(error) && entryStyles.wrong]}
      />
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: 92, paddingVertical: space.m, lineHeight: textStyles.body.lineHeight, textAlignVertical: "top" },
});
