import { getApprovedLines } from "../../domain/derivedFields";
import { formatCount } from "../../domain/text";
import { isPartlyApproved } from "../../lib/forms/requestForm";
import { toTypedLine, type TypedLine } from "../../lib/forms/typedLines";
import { useRecord } from "../../lib/reading/useRecord";
import { ActionButton } from "../kit/ActionButton";
import { Callout } from "../kit/Callout";

interface Props {
  originalId: string;
  lines: TypedLine[];
  onChange: (lines: TypedLine[]) => void;
}

/** Explains why the copy of a partly approved request has only some of its lines, and offers the others. */
export function DeclinedLinesNotice({ originalId, lines, onChange }: Props) {
  const original = useRecord("pr", originalId).data;
  if (!original || !isPartlyApproved(original)) return null;
  const otherLines = getApprovedLines(original).filter(({ id }) => !lines.some((line) => line.id === id));
  if (otherLines.length === 0) return null;
  return (
    <Callout tone="quiet" message={`Filled in with what was left out of ${original.number}`}>
      <ActionButton
        small
        label={`Add its ${formatCount(otherLines.length, "approved line")} too`}
        onPress={() => onChange([...lines, ...otherLines.map(toTypedLine)])}
      />
    </Callout>
  );
}
