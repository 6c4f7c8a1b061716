import * as z from "zod";
import { getApprovedLines } from "../../domain/derivedFields";
import type { AnyRecord, Line } from "../../domain/model";
import { formatRupees, getTotalPaise } from "../../domain/money";
import { refusals } from "../../domain/refusals";
import { toIssueOptions } from "../../domain/schemas/issues";
import { noteText } from "../../domain/schemas/text";
import { formatCount } from "../../domain/text";
import { isValidNote } from "../../domain/workflow";
import { useValidatedForm } from "../../lib/forms/useValidatedForm";
import { palette, sizes, space } from "../../lib/tokens";
import { LineSummary } from "../actions/LineSummary";
import { NoteField } from "../actions/NoteField";
import type { SheetProps } from "../actions/NoteSheet";
import { useUnavailableReason } from "../actions/useUnavailableReason";
import { FailureCallout } from "../kit/Callout";
import { CommandSheet } from "../kit/CommandSheet";
import { Icon } from "../kit/Icon";
import { Divider, HStack, VStack } from "../kit/layout";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";
import { useDecisionProps } from "./useDecisionProps";

const DECLINE_REASONS = ["Not covered by the NFA", "Already in stock"];

/** A stored selection can name lines that a resubmission has since removed, or the only line that it has left. */
const filterLineIds = (lines: Line[], lineIds: string[]) =>
  lines.length > 1 ? lines.map(({ id }) => id).filter((id) => lineIds.includes(id)) : [];

const createApprovalSchema = (lines: Line[]) =>
  z
    .object({ note: noteText(), declinedLineIds: z.array(z.string()).transform((ids) => filterLineIds(lines, ids)) })
    .refine(({ note, declinedLineIds }) => declinedLineIds.length === 0 || isValidNote(note), {
      path: ["note"],
      ...toIssueOptions(refusals["remarks-required"]),
    });

function describeEffect(record: AnyRecord, approvedCount: number): string {
  const { number, requesterName, lines } = record;
  if (record.kind === "nfa") {
    const expectedCost =
      lines.length > 0 ? ` Its expected cost, ${formatRupees(record.estimatedTotalPaise)}, is not a cap.` : "";
    return `${requesterName} can then raise purchase requests on ${number}.${expectedCost}`;
  }
  if (approvedCount < lines.length) {
    return `${approvedCount} of ${lines.length} lines ${approvedCount === 1 ? "goes" : "go"} to the buying team.`;
  }
  return lines.length > 1
    ? `All ${lines.length} lines go to the buying team.`
    : `${number} from ${requesterName} goes to the buying team.`;
}

function LineCheckbox({ line, isChecked, onToggle }: { line: Line; isChecked: boolean; onToggle: () => void }) {
  return (
    <Tappable role="checkbox" aria-checked={isChecked} onPress={onToggle} style={{ paddingVertical: space.s }}>
      <HStack gap="m">
        <Icon
          name={isChecked ? "check-square" : "square"}
          size={22}
          color={isChecked ? palette.action : palette.inputEdge}
        />
        <LineSummary line={line} isDeclined={!isChecked} />
      </HStack>
    </Tappable>
  );
}

/** Approves an NFA, or all or some of a request's lines. */
export function ApproveSheet(props: SheetProps) {
  const { record } = props;
  const { lines } = record;
  const decisionProps = useDecisionProps("approve", props);
  const form = useValidatedForm({ note: "", declinedLineIds: [] as string[] }, createApprovalSchema(lines));
  const declinedLineIds = filterLineIds(lines, form.values.declinedLineIds);

  const approvedLines = getApprovedLines({ lines, declinedLineIds });
  const isPartial = approvedLines.length < lines.length;
  const isEmpty = isPartial && approvedLines.length === 0;
  const canDeclineLines = record.kind === "pr" && lines.length > 1;

  function toggleLine({ id }: Line) {
    const lineIds = declinedLineIds.includes(id)
      ? declinedLineIds.filter((other) => other !== id)
      : [...declinedLineIds, id];
    void form.formik.setFieldValue("declinedLineIds", lineIds);
  }

  function getIntent() {
    if (isEmpty) return null;
    return form.whenValid((fields) => ({
      name: decisionProps.callable,
      decision: "approve" as const,
      remarks: fields.note,
      ...(isPartial && { declinedLineIds: fields.declinedLineIds }),
    }));
  }

  return (
    <CommandSheet
      {...decisionProps}
      name="approve"
      title={record.kind === "pr" ? `Approve ${formatRupees(getTotalPaise(approvedLines))}?` : "Approve this NFA?"}
      target={record}
      form={form}
      unavailableReason={useUnavailableReason(record, "approve")}
      intent={getIntent}
      confirm={isPartial ? `Approve ${formatCount(approvedLines.length, "line")}` : "Approve"}
      success={`${record.number} approved`}
    >
      <Txt as="detail">{describeEffect(record, approvedLines.length)}</Txt>
      {lines.length > 0 && (
        <VStack>
          {lines.map((line, index) => (
            <VStack key={line.id}>
              {index > 0 && <Divider />}
              {canDeclineLines ? (
                <LineCheckbox line={line} isChecked={approvedLines.includes(line)} onToggle={() => toggleLine(line)} />
              ) : (
                <VStack style={{ paddingVertical: space.s }}>
                  <LineSummary line={line} isDeclined={false} />
                </VStack>
              )}
            </VStack>
          ))}
        </VStack>
      )}
      <FailureCallout failure={isEmpty ? refusals["all-lines-declined"] : null} />
      {canDeclineLines && !isPartial && (
        // As tall as the reason chips that replace it, so that the lines do not move when one is unticked.
        <HStack style={{ minHeight: sizes.touch }}>
          <Txt as="detail">Untick a line to leave it out.</Txt>
        </HStack>
      )}
      <NoteField form={form} label="Remarks" optional={!isPartial} reasons={isPartial ? DECLINE_REASONS : []} />
    </CommandSheet>
  );
}
