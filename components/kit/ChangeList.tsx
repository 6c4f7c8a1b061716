import { useState } from "react";
import { StyleSheet } from "react-native";
import type { Change } from "../../domain/changes";
import { describeChanges, type ChangeWords } from "../../domain/words/changes";
import { ActionButton } from "./ActionButton";
import { HStack, VStack } from "./layout";
import { Txt } from "./Txt";

function ChangeLine({ label, from, to }: ChangeWords) {
  return (
    <HStack
      wrap
      spaceBetween
      accessible
      role="listitem"
      aria-label={`${label}: from ${from ?? "nothing"} to ${to ?? "nothing"}`}
    >
      <Txt as="detail" style={styles.label}>
        {label}
      </Txt>
      <Txt as="label">
        {from !== null && (
          <Txt as="detail" style={styles.struck}>
            {from}
          </Txt>
        )}
        {from !== null && to !== null && " → "}
        {to}
      </Txt>
    </HStack>
  );
}

/** Old and new values. With `most`, the rest wait behind a button. */
export function ChangeList({ changes, most = Infinity }: { changes: Change[]; most?: number }) {
  const [shown, setShown] = useState(most);
  const all = describeChanges(changes);
  return (
    <>
      <VStack gap="xs" role="list">
        {all.slice(0, shown).map((words, index) => (
          <ChangeLine key={index} {...words} />
        ))}
      </VStack>
      {all.length > shown && (
        <ActionButton
          small
          variant="link"
          label={`Show all ${all.length} changes`}
          onPress={() => setShown(Infinity)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A long label wraps beside short values instead of pushing them to the next line.
  label: { flexGrow: 1, flexBasis: "25%" },
  struck: { textDecorationLine: "line-through" },
});
