import { createContext, useEffect, type PropsWithChildren } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { VStack } from "./layout";

export const ReadOnlyContext = createContext(false);

/** A form's inputs. They must be `readOnly` while a call is pending, because its success discards any later edit. */
export function Fieldset({ readOnly, children }: PropsWithChildren<{ readOnly: boolean }>) {
  useEffect(() => {
    if (readOnly) Keyboard.dismiss();
  }, [readOnly]);

  return (
    <VStack gap="m" collapsable={false} style={readOnly && styles.readOnly}>
      <ReadOnlyContext value={readOnly}>{children}</ReadOnlyContext>
    </VStack>
  );
}

const styles = StyleSheet.create({ readOnly: { pointerEvents: "none" } });
