import { createHash } from "node:crypto";
import { getDay, addDays } from "../../../domain/days";
import {
  KINDS,
  ROLES,
  STATUSES,
  type AnyRecord,
  type Kind,
  type PurchaseRequest,
  type Status,
} from "../../../domain/model";
import type { CommandName } from "../../../domain/schemas/commands";
import type { Company } from "../../support/company";
import { times } from "../../support/races";
import { commandFor } from "../../support/records";

export interface Call {
  name: CommandName;
  callerId: string;
  input: { id: string; version: number; opId: string; entityType?: Kind };
  coverageKey?: string;
}

type Candidates = Record<string, [name: CommandName, likelyCallerId: string | null, input?: object]>;

/** Purely random calls would nearly all be refused, so most are drawn, by these weights, from what can come next. */
const WEIGHTS: Partial<Record<Status, Record<string, number>>> = {
  draft: { edit: 2, submit: 8, cancel: 1 },
  sent_back: { edit: 2, submit: 6, cancel: 1, undo: 2 },
  submitted: { approve: 9, approveSome: 3, send_back: 2, reject: 1, reroute: 3, comment: 1, withdraw: 1 },
  approved: { undo: 1, void: 1 },
  hod_approved: { assign: 10, undo: 1, void: 1 },
  with_buyer: { order: 14, assign: 1, return: 2, void: 1, undoStatus: 1 },
  placed: { shipped: 5, delivered: 3, order: 1, addOrder: 3, cancelOrder: 1, refund: 2, removeRefund: 1 },
  shipped: { out_for_delivery: 7, order: 1, addOrder: 1, cancelOrder: 1, refund: 1, undoStatus: 1 },
  out_for_delivery: { delivered: 7, assign: 1, cancelOrder: 1, removeRefund: 1, undoStatus: 1 },
  delivered: { confirm: 3, closed: 3, problem: 2, order: 1, refund: 1, removeRefund: 1, undoStatus: 1 },
  closed: { order: 2, refund: 3, removeRefund: 1, assign: 1 },
};

const LEAVER_WEIGHTS: typeof WEIGHTS = { ...WEIGHTS, draft: { void: 1 }, sent_back: { void: 2, undo: 1 } };

const isInProgress = ({ status }: AnyRecord) => !["approved", "closed", "rejected", "cancelled"].includes(status);

/** A source of calls that depends only on the seed and on what the earlier calls did to `records`. */
export function createCallGenerator(seed: string, company: Company, records: Map<string, AnyRecord>) {
  const { backend, requester, hod, parentHod, buyer, otherBuyer, finance, admin } = company;
  const staff = [requester, hod, parentHod, buyer, otherBuyer, finance];

  let drawCount = 0;
  const drawInteger = (limit: number) =>
    createHash("sha256").update(`${seed} ${drawCount++}`).digest().readUInt32BE() % limit;
  const drawOneIn = (count: number) => drawInteger(count) === 0;
  const drawItem = <T>(items: readonly T[]) => items[drawInteger(items.length)];
  const createCall = (name: CommandName, callerId: string, input: object) =>
    ({ name, callerId, input: { opId: `op-${drawCount}`, ...input } }) as Call;

  /** The `coverageKey` of every call that has succeeded. The caller adds to it. */
  const coveredKeys = new Set<string>();
  let headId = hod.id;
  let leaverId: string | null = null;

  function drawFields(kind: Kind, nfaId?: string) {
    const lines = times(drawInteger(3) + (kind === "pr" ? 1 : 0), (index) => ({
      id: `line-${index}`,
      description: "Pen",
      itemUrl: null,
      quantity: 1 + drawInteger(9),
      unitEstimatePaise: 1 + drawInteger(100_000),
    }));
    if (kind === "pr") return company.requestFields(nfaId, { lines });
    const noDepartment = drawOneIn(10) && { departmentId: null, costCentreId: null };
    return company.nfaFields({ title: `Need ${drawInteger(3)}`, lines, ...noDepartment });
  }

  function drawNewRecordCall() {
    const nfas = [...records.values()].filter(
      ({ kind, status }) => kind === "nfa" && (status === "approved" || drawOneIn(9)),
    );
    const nfa = drawItem(nfas);
    const kind = nfa ? drawItem([...KINDS, "pr", "pr"] as const) : "nfa";
    const callerId = kind === "pr" && !drawOneIn(10) ? nfa.requesterId : drawItem([requester, requester, hod]).id;
    const input = { id: `record-${drawCount}`, version: 0, entityType: kind, fields: drawFields(kind, nfa?.id) };
    return createCall(commandFor(drawItem(["create", "submit"] as const), kind), callerId, input);
  }

  const getRequesterOrHeadId = ({ requesterId }: AnyRecord) => (requesterId === leaverId ? headId : requesterId);

  function drawApprovalCandidates(record: AnyRecord): Candidates {
    const { kind, requesterId, hodId } = record;
    const fields = drawFields(kind, record.nfaId);
    const decide = commandFor("decide", kind);
    return {
      edit: [commandFor("edit", kind), requesterId, { fields }],
      submit: [commandFor("submit", kind), requesterId, { fields: drawItem([fields, null]) }],
      cancel: [commandFor("cancel", kind), requesterId],
      withdraw: ["withdrawRecord", requesterId],
      approve: [decide, hodId, { decision: "approve" }],
      approveSome: [decide, hodId, { decision: "approve", declinedLineIds: [`line-${drawInteger(2)}`] }],
      reject: [decide, hodId, { decision: "reject" }],
      send_back: [decide, hodId, { decision: "send_back" }],
      undo: ["undoDecision", hodId],
      void: ["voidRecord", record.buyerId ?? getRequesterOrHeadId(record)],
      reroute: ["rerouteApproval", drawItem([hodId, admin.id])],
      comment: ["addComment", drawItem([hodId, requesterId, buyer.id]), { text: "Any news?" }],
    };
  }

  function drawOrderCandidates(request: PurchaseRequest, now: number): Candidates {
    const { buyerId } = request;
    const drawDay = () => addDays(getDay(now), drawOneIn(4) ? 2 - drawInteger(50) : 0);
    // So few order IDs that they often collide.
    const drawOrderId = () => `${drawItem(["OD-", "od", "O-D"])}000${drawInteger(4 * records.size)}`;
    const newOrder = company.orderFields({
      marketplaceOrderId: drawOrderId(),
      orderDate: drawDay(),
      actualAmountPaise: drawOneIn(8) ? 0 : drawInteger(900_000),
      invoiceRef: drawItem([null, "INV-7"]),
    });
    const storedOrder = (request.order && drawItem(request.orders)) ?? newOrder;
    const { marketplaceOrderId } = storedOrder;
    const field = drawItem(["marketplaceOrderId", "orderDate", "actualAmountPaise", "invoiceRef"]);
    const order = { ...storedOrder, [field]: newOrder[field] };
    const refund = {
      refundId: `refund-${drawInteger(9)}`,
      amountPaise: 1 + drawInteger(300_000),
      refundDate: drawDay(),
    };
    return {
      assign: ["assignBuyer", drawItem([buyer, otherBuyer]).id],
      return: ["returnRequest", buyerId],
      order: ["recordOrder", buyerId, { order, replacesOrderId: request.order && marketplaceOrderId }],
      addOrder: ["addOrder", buyerId, { order: newOrder }],
      cancelOrder: ["cancelOrder", buyerId, { marketplaceOrderId }],
      refund: ["recordRefund", buyerId, { ...refund, marketplaceOrderId }],
      removeRefund: ["removeRefund", buyerId, { refundId: (drawItem(request.refunds) ?? refund).refundId }],
      undoStatus: ["undoStatus", buyerId],
      confirm: ["confirmDelivery", getRequesterOrHeadId(request)],
      problem: ["reportProblem", getRequesterOrHeadId(request)],
      ...Object.fromEntries(STATUSES.pr.map((status) => [status, ["updateStatus", buyerId, { status }]])),
    };
  }

  /** Favours a call that has not yet succeeded in this status, so that a short run covers the rare ones too. */
  function drawLikelyKey({ status, requesterId }: AnyRecord) {
    const weights = (requesterId === leaverId ? LEAVER_WEIGHTS : WEIGHTS)[status] ?? {};
    const uncoveredKeys = Object.keys(weights).filter((key) => !coveredKeys.has(`${status} ${key}`));
    if (uncoveredKeys.length > 0 && drawOneIn(3)) return drawItem(uncoveredKeys);
    return drawItem(Object.entries(weights).flatMap(([key, weight]) => times(weight, () => key)));
  }

  function drawRecordCall(record: AnyRecord, now: number) {
    const candidates = {
      ...drawApprovalCandidates(record),
      ...(record.kind === "pr" && drawOrderCandidates(record, now)),
    };
    const key = (!drawOneIn(10) && drawLikelyKey(record)) || drawItem(Object.keys(candidates));
    const [name, likelyCallerId, input] = candidates[key];
    const callerId =
      (!drawOneIn(10) && likelyCallerId) || drawItem([record.requesterId, drawItem([...staff, admin]).id]);
    const version = drawOneIn(15) ? drawInteger(record.version) : record.version;
    const note = drawOneIn(10) ? null : "Agreed by phone";
    const target = { id: record.id, version, entityType: record.kind };
    const call = createCall(name, callerId, { ...target, note, remarks: note, ...input });
    return { ...call, coverageKey: `${record.status} ${key}` };
  }

  async function createUserCall(userId: string, changedFields: object) {
    const { id, version, ...user } = await backend.read("users", userId);
    return createCall("setUpUser", admin.id, { id, version, fields: { ...user, ...changedFields } });
  }

  /** Someone goes away or is deactivated, the department gets another head, or finance's access changes. */
  async function drawAdminCall(now: number) {
    if (leaverId === null && drawOneIn(3)) {
      leaverId = drawItem([requester, requester, buyer]).id;
      return createUserCall(leaverId, { active: false });
    }
    if (drawOneIn(3)) {
      const { id, version } = await backend.read("users", drawItem([hod, parentHod]).id);
      return createCall("setAway", id, { id, version, until: addDays(getDay(now), drawInteger(5)) });
    }
    if (drawOneIn(3))
      return createUserCall(finance.id, { roles: ROLES.filter(() => drawOneIn(2)), active: !drawOneIn(3) });

    const { id, version, ...department } = await backend.read("departments", company.department.id);
    headId = drawItem([hod, hod, parentHod, requester].filter((person) => person.id !== leaverId)).id;
    return createCall("saveDepartment", admin.id, { id, version, fields: { ...department, hodUserId: headId } });
  }

  async function drawCall(now: number): Promise<Call> {
    if (leaverId !== null && drawOneIn(12)) {
      const userId = leaverId;
      leaverId = null;
      return createUserCall(userId, { active: true });
    }
    const allRecords = [...records.values()];
    const recordsInProgress = allRecords.filter(isInProgress);
    if (recordsInProgress.length < 8) return drawNewRecordCall();
    if (drawOneIn(20)) return drawAdminCall(now);
    return drawRecordCall(drawItem(drawOneIn(10) ? allRecords : recordsInProgress), now);
  }

  return { drawCall, drawInteger, drawOneIn, drawItem, coveredKeys };
}
