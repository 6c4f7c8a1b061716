import { use, useEffect, useRef, type ReactNode } from "react";
import { StyleSheet, TextInput, useWindowDimensions, type TextInputProps } from "react-native";
import { groupDigits, countCodePoints } from "../../domain/text";
import { autoHeightStyle, selectAllText } from "../../lib/device/textInput";
import type { Binding } from "../../lib/forms/useValidatedForm";
import { palette, space, textStyles } from "../../lib/tokens";
import { FieldFrame, fieldStyles, type LabelProps } from "./FieldFrame";
import { ReadOnlyContext } from "./Fieldset";
import { Txt } from "./Txt";

const LINE_HEIGHT = textStyles.body.lineHeight;

export interface TextFieldProps
  extends LabelProps, Binding<string>, Omit<TextInputProps, keyof Binding<string> | "maxLength"> {
  /** Shown as a count. It never cuts the text: too long a paste is the writer's to shorten. */
  limit?: number;
  /** Shown in place of the count. */
  corner?: ReactNode;
  /** Starts one line high and wraps up to this many lines. Unlike in a `multiline` field, Return ends the editing. */
  maxLines?: number;
  /** Replaces `selectTextOnFocus`, which ignores a tap on iOS (facebook/react-native#41988). */
  selectOnFocus?: boolean;
}

export function TextField({
  label,
  hint,
  value,
  onChange,
  error,
  focusRequest,
  limit,
  corner,
  maxLines,
  selectOnFocus,
  ...input
}: TextFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const readOnly = use(ReadOnlyContext);
  const { fontScale } = useWindowDimensions();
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
    <FieldFrame
      {...{ label, hint, error, focusRequest }}
      corner={corner ?? count}
      onLabelPress={() => inputRef.current?.focus()}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        readOnly={readOnly}
        placeholderTextColor={palette.hint}
        // iOS scrolls a focused field above the keyboard only if the field does not scroll itself.
        scrollEnabled={input.multiline ? false : undefined}
        {...(maxLines !== undefined && { multiline: true, submitBehavior: "blurAndSubmit" })}
        onFocus={() => {
          if (selectOnFocus && inputRef.current) selectAllText(inputRef.current, value);
        }}
        {...input}
        value={value}
        onChangeText={onChange}
        style={[
          fieldStyles.box,
          fieldStyles.text,
          input.multiline && [styles.wrapping, styles.tall],
          maxLines !== undefined && [
            styles.wrapping,
            { maxHeight: maxLines * LINE_HEIGHT * fontScale + 2 * (space.m + 1) },
          ],
          Boolean(error) && fieldStyles.invalid,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  wrapping: { ...autoHeightStyle, paddingVertical: space.m, lineHeight: LINE_HEIGHT, textAlignVertical: "top" },
  tall: { minHeight: 92 },
});
