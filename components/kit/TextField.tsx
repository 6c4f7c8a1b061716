import { use, useEffect, useRef } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { groupDigits, countCodePoints } from "../../domain/text";
import type { Binding } from "../../lib/forms/useValidatedForm";
import { palette, space, textStyles } from "../../lib/tokens";
import { FieldFrame, fieldStyles, type LabelProps } from "./FieldFrame";
import { ReadOnlyContext } from "./Fieldset";
import { Txt } from "./Txt";

interface Props extends LabelProps, Binding<string>, Omit<TextInputProps, keyof Binding<string> | "maxLength"> {
  /** Shown as a count. It never cuts the text: too long a paste is the writer's to shorten. */
  limit?: number;
}

export function TextField({ label, hint, value, onChange, error, focusRequest, limit, ...input }: Props) {
  const inputRef = useRef<TextInput>(null);
  const readOnly = use(ReadOnlyContext);
  useEffect(() => {
    if (focusRequest) inputRef.current?.focus();
  }, [focusRequest]);

  const length = countCodePoints(value);
  const count = limit !== undefined && (Boolean(input.multiline) || length > limit * 0.8) && (
    <Txt as="fine" color={length > limit ? palette.danger : undefined}>
      {groupDigits(length)} / {groupDigits(limit)}
    </Txt>
  );

  return (
    <FieldFrame {...{ label, hint, error, focusRequest }} corner={count} onLabelPress={() => inputRef.current?.focus()}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        readOnly={readOnly}
        placeholderTextColor={palette.hint}
        // iOS scrolls a focused field above the keyboard only if the field does not scroll itself.
        scrollEnabled={input.multiline ? false : undefined}
        {...input}
        value={value}
        onChangeText={onChange}
        style={[
          fieldStyles.box,
          fieldStyles.text,
          input.multiline && styles.tall,
          Boolean(error) && fieldStyles.invalid,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: 92, paddingVertical: space.m, lineHeight: textStyles.body.lineHeight, textAlignVertical: "top" },
});
