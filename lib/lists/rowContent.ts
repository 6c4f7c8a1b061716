import { getCurrentAmount } from "../../domain/amounts";
import { DAY_MS, formatNearDay, formatWait, getDay } from "../../domain/days";
import { getDaysLate } from "../../domain/deliveries";
import type { AnyRecord, Instant, PurchaseRequest, Status } from "../../domain/model";
import { formatRupees } from "../../domain/money";
import { getStandingOrders } from "../../domain/orders";
import { formatCount, joinWithDots } from "../../domain/text";
import { formatItemSummary, summarizeNames } from "../../domain/words/items";
import { statusLabels } from "../../domain/words/labels";
import type { Tone } from "../tokens";

const LONG_WAIT_MS = 3 * DAY_MS;

/** The kind of list that holds a row. The row shows that list's sort date, and omits what its title already says. */
export type RowContext =
  "default" | "one-status" | "nfa" | "queue" | "decided" | "approved" | "ready" | "order" | "own-order" | "closed";

/** Plain text without a `tone`, and a badge with one. Only what needs attention has a tone other than `quiet`. */
export interface RowTag {
  label: string;
  tone?: Tone;
}

/** Three lines, each with a left and a right part, and a fourth line if there are `notices`. */
interface RowContent {
  heading: string;
  amountLabel: string | null;
  amount: string | null;
  summary: string | null;
  tag: RowTag | null;
  reference: string;
  date: string | null;
  notices: RowTag[];
}

interface RowInput<R extends AnyRecord = AnyRecord> {
  record: R;
  viewerId: string;
  now: Instant;
}

const attentionTones: Partial<Record<Status, Tone>> = { sent_back: "returned", rejected: "bad" };

const formatLabelledDay = (label: string, at: Instant | null, now: Instant) =>
  at === null ? null : `${label} ${formatNearDay(getDay(at), now)}`;

function getWaitTag(since: Instant | null, now: Instant): RowTag | null {
  if (since === null) return null;
  const label = `Waiting ${formatWait(since, now)}`;
  return now - since >= LONG_WAIT_MS ? { label, tone: "waiting" } : { label };
}

/** What has gone wrong with the delivery of `request`, if anything has. */
function getDeliveryTag(request: PurchaseRequest, now: Instant): RowTag | null {
  if (request.hasProblem) return { label: "Problem reported", tone: "bad" };
  const daysLate = getDaysLate(request, getDay(now));
  return daysLate > 0 ? { label: `${formatCount(daysLate, "day")} late`, tone: "waiting" } : null;
}

function getAmountContent(record: AnyRecord): Pick<RowContent, "amountLabel" | "amount"> {
  const amount = getCurrentAmount(record);
  if (!amount) {
    const awaitsRequest = record.kind === "nfa" && record.status === "approved" && record.requestCount === 0;
    return { amountLabel: awaitsRequest ? "No requests yet" : null, amount: null };
  }
  const labels = { expected: "About", paid: "Paid", requested: null, estimated: null, approved: null };
  return { amountLabel: labels[amount.basis], amount: formatRupees(amount.paise) };
}

function getDefaultContent({ record, viewerId, now }: RowInput): RowContent {
  const isResubmitted = record.status === "submitted" && record.round > 1;
  return {
    heading: record.title,
    ...getAmountContent(record),
    summary: formatItemSummary(record) ?? (record.kind === "nfa" ? record.requirementDetails : null),
    tag: { label: statusLabels[record.status], tone: attentionTones[record.status] ?? "quiet" },
    reference: joinWithDots(record.number, record.requesterId !== viewerId && record.requesterName),
    date: formatLabelledDay("Created", record.createdAt, now),
    notices: [
      record.kind === "pr" ? getDeliveryTag(record, now) : null,
      isResubmitted ? ({ label: `Round ${record.round}`, tone: "quiet" } as const) : null,
    ].filter((notice) => notice !== null),
  };
}

function getQueueContent(input: RowInput): RowContent {
  const { record, now } = input;
  const content = getDefaultContent(input);
  return {
    ...content,
    tag: getWaitTag(record.lastSubmittedAt, now),
    date: formatLabelledDay("Since", record.lastSubmittedAt, now),
    notices: record.requesterCommented ? [...content.notices, { label: "Commented", tone: "moving" }] : content.notices,
  };
}

function formatDueDate({ dueDate, status, isReadyToClose }: PurchaseRequest, now: Instant): string | null {
  if (dueDate === null) return null;
  const day = formatNearDay(dueDate, now);
  if (status !== "delivered") return `Due ${day}`;
  return isReadyToClose ? `Delivered ${day}` : `Closes ${day}`;
}

function getOrderContent(input: RowInput<PurchaseRequest>): RowContent {
  const { record, viewerId, now } = input;
  const content = getDefaultContent(input);
  const closingTag: RowTag | null = record.isReadyToClose ? { label: "Ready to close", tone: "good" } : null;
  return {
    ...content,
    heading: content.summary ?? record.title,
    summary: summarizeNames(getStandingOrders(record).map((order) => order.marketplaceOrderId)) ?? "No order yet",
    tag: getDeliveryTag(record, now) ?? closingTag ?? content.tag,
    reference: joinWithDots(record.number, record.buyerId === viewerId ? "Assigned to you" : record.buyerName),
    date: formatDueDate(record, now),
    notices: [],
  };
}

export function getRowContent(context: RowContext, input: RowInput): RowContent {
  const { record, now } = input;
  if (context === "queue") return getQueueContent(input);
  const content = getDefaultContent(input);
  if (context === "decided") return { ...content, date: formatLabelledDay("Decided", record.decidedAt, now) };
  if (context === "one-status") return { ...content, tag: null };
  if (context === "default" || record.kind === "nfa") return content;

  const items = content.summary ?? record.title;
  switch (context) {
    case "nfa":
      return { ...content, heading: items, summary: record.deliveryLocationName, reference: record.number };
    case "approved":
      return { ...content, date: formatLabelledDay("Approved", record.approvedAt, now) };
    case "ready": {
      const date = formatLabelledDay("Since", record.approvedAt, now);
      return { ...content, heading: items, summary: record.title, tag: getWaitTag(record.approvedAt, now), date };
    }
    case "order":
      return getOrderContent({ ...input, record });
    case "own-order":
      return { ...getOrderContent({ ...input, record }), reference: content.reference };
    case "closed":
      return { ...content, tag: null, date: formatLabelledDay("Closed", record.closedAt, now) };
  }
}
