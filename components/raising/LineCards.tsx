import { MAX_LINES } from "../../domain/limits";
import { blankLine, type TypedRequest } from "../../lib/forms/requestForm";
import type { ValidatedForm } from "../../lib/forms/useValidatedForm";
import { useLineEditing } from "../../lib/forms/useLineEditing";
import { ActionButton } from "../kit/ActionButton";
import { HStack } from "../kit/layout";
import { Txt } from "../kit/Txt";
import { LineCard } from "./LineCard";

export function LineCards({ form }: { form: ValidatedForm<TypedRequest> }) {
  const { actions, removed } = useLineEditing(form);
  const { values, focusRequest, formik } = form;
  const { lines } = values;
  const hasRoom = lines.length < MAX_LINES;

  const cards = lines.map((line, index) => (
    <LineCard
      key={line.id}
      {...{ line, index, actions, hasRoom }}
      removable={lines.length > 1}
      errors={form.errors}
      touched={formik.touched.lines?.[index]}
      focusRequest={focusRequest?.field.startsWith(`lines.${index}.`) ? focusRequest : undefined}
    />
  ));

  if (removed) {
    const undo = (
      <HStack key="removed" role="status" spaceBetween>
        <Txt as="detail">Line {removed.at + 1} removed</Txt>
        <ActionButton small icon="rotate-ccw" label="Undo" onPress={() => actions.insert(removed.at, removed.line)} />
      </HStack>
    );
    cards.splice(removed.at, 0, undo);
  }

  return (
    <>
      {cards}
      {hasRoom ? (
        <ActionButton icon="plus" label="Add line" onPress={() => actions.insert(lines.length, blankLine())} />
      ) : (
        <Txt as="detail" centred>
          A request holds at most {MAX_LINES} lines. Raise another on the same NFA for the rest.
        </Txt>
      )}
      <Txt as="fine" centred>
        Estimates include GST and delivery.
      </Txt>
    </>
  );
}
