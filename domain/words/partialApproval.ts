import type { SendBack } from "../model";
import { formatRupees, getTotalPaise } from "../money";
import { getLineName } from "./changes";
import { summarizeNames } from "./items";

/** The approval that a buyer's return cleared. Null unless it left lines out. */
export function describePartialApproval({ content, declinedLineIds }: SendBack) {
  if (declinedLineIds.length === 0) return null;
  const declinedLines = content.lines.filter(({ id }) => declinedLineIds.includes(id));
  const approvedPaise = getTotalPaise(content.lines) - getTotalPaise(declinedLines);
  return {
    message: `The last approval was for ${formatRupees(approvedPaise)}`,
    help: `The approver left out ${summarizeNames(declinedLines.map(getLineName))}`,
  };
}
