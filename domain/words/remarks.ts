import type { AnyRecord } from "../model";
import type { UserMessage } from "../refusals";
import { isLive } from "../workflow";
import { getLineName } from "./changes";
import { truncateAtWord } from "./excerpts";
import { summarizeNames } from "./items";

const MAX_LINE_NAME_LENGTH = 40;

/** The lines that the approval of `record` left out. Empty once the record is cancelled. */
export const getDeclinedLines = (record: AnyRecord) =>
  record.kind === "pr" && isLive(record.status)
    ? record.lines.filter(({ id }) => record.declinedLineIds.includes(id))
    : [];

/** The remarks that explain the status of `record`, under a heading that names their author. Null without any. */
export function describeRemarks(record: AnyRecord, viewerId: string): UserMessage | null {
  const { status, lastChange, sentBack, hodId, hodName, remarks } = record;

  function attributeRemarks(text: string | null, authorId: string | null, authorName: string | null) {
    if (text === null) return null;
    return { message: authorId === viewerId ? "Your remarks" : `Remarks from ${authorName}`, help: text };
  }

  if (status === "cancelled") return attributeRemarks(lastChange.remarks, lastChange.actorId, lastChange.actorName);

  // After withdrawing a resubmission, the requester still has the send-back to answer.
  const isOwnDraft = status === "draft" && record.requesterId === viewerId;
  if (sentBack && (status === "sent_back" || isOwnDraft)) {
    return attributeRemarks(sentBack.remarks, sentBack.byId, sentBack.byName);
  }

  const declinedNames = getDeclinedLines(record).map((line) => truncateAtWord(getLineName(line), MAX_LINE_NAME_LENGTH));
  if (declinedNames.length > 0) {
    const approverName = hodId === viewerId ? "You" : hodName;
    return { message: `${approverName} left out ${summarizeNames(declinedNames)}`, help: remarks ?? undefined };
  }

  return attributeRemarks(remarks, hodId, hodName);
}
