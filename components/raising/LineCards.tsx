import type { FormikErrors } from "formik";
import { MAX_LINES } from "../../domain/limits";
import { blankLine, type TypedLine, type TypedRequest } from "../../lib/forms/requestForm";
import type { CheckedForm } from "../../lib/forms/useCheckedForm";
import { useLineEditing } from "../../lib/forms/useLineEditing";
import { ActionButton } from "../kit/ActionButton";
import { Across } from "../kit/layout";
import { Txt } from "../kit/Txt";
import { LineCard } from "./LineCard";

export function LineCards({ form }: { form: CheckedForm<TypedRequest> }) {
  const { actions, removed } = useLineEditing(form);
  const { values, summons, formik } = form;
  const { lines } = values;
  const hasRoom = lines.length < MAX_LINES;

  const cards = lines.map((line, index) => (
    <LineCard
      key={line.id}
      {...{ line, index, actions, hasRoom }}
      removable={lines.length > 1}
      errors={formik.errors.lines?.[index] as FormikErrors<TypedLine> | undefined}
      touched={formik.touched.lines?.[index]}
      summons={summons?.field.startsWith(`lines.${index}.`) ? summons : undefined}
    />
  ));

  if (removed) {
    const undo = (
      <Across key="removed" role="status" apart>
        <Txt as="detail">Line {removed.at + 1} removed</Txt>
        <ActionButton small glyph="rotate-ccw" label="Undo" onPress={() => actions.insert(removed.at, removed.line)} />
      </Across>
    );
    cards.splice(removed.at, 0, undo);
  }

  return (
    <>
      {cards}
      {hasRoom ? (
        <ActionButton glyph="plus" label="Add line" onPress={() => actions.insert(lines.length, blankLine())} />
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
