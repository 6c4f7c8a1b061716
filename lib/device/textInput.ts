import type { TextInput } from "react-native";

/** A native multiline input grows with its text by default. */
export const autoHeightStyle = {};

export function selectAllText(input: TextInput, text: string) {
  input.setSelection(0, text.length);
}
