import assert from "node:assert/strict";
import type { Action, AnyRecord, User } from "../../../domain/model";
import type { CommandName } from "../../../domain/schemas/commands";
import { recordCollections, toStored } from "../../../domain/stored";
import { canPerformAction } from "../../../domain/workflow";
import { newId } from "../../support/backend";
import type { Company, Member } from "../../support/company";
import { commandFor } from "../../support/records";

const MAX_STEPS = 8;
const note = "Bringing it to an end";

const hasEnded = ({ status }: AnyRecord) => ["closed", "rejected", "cancelled"].includes(status);

/** A record in some state, with its NFA if it is a request, or with its open requests if it is an NFA. */
export interface StateSample {
  record: AnyRecord;
  relatedRecords: AnyRecord[];
}

/** Equal for two records that every rule of the workflow treats alike. */
export function getStateKey(record: AnyRecord): string {
  const facts =
    record.kind === "nfa"
      ? [record.liveRequestCount > 0, record.departmentId === null]
      : [record.orders.length > 1, record.refunds.length > 0, record.hasProblem, record.isReadyToClose];
  return [record.kind, record.status, record.lastChange.action, ...facts].join(" ");
}

/** Returns null for a record that has ended, and for an NFA with an order behind it, which rightly stays approved. */
export function createStateSample(record: AnyRecord, records: Map<string, AnyRecord>): StateSample | null {
  if (hasEnded(record)) return null;
  if (record.kind === "pr") return { record, relatedRecords: [records.get(record.nfaId)] };
  const requests = [...records.values()].filter((request) => request.kind === "pr" && request.nfaId === record.id);
  if (requests.some((request) => request.order)) return null;
  return { record, relatedRecords: requests.filter((request) => !hasEnded(request)) };
}

/** The actions that lead towards an end, the most direct first. */
const getEndingCalls = ({ kind }: AnyRecord): [Action, CommandName, object?][] => [
  ["cancel", commandFor("cancel", kind)],
  ["reject", commandFor("decide", kind), { decision: "reject" }],
  ["void", "voidRecord"],
  ["void_for_requester", "voidRecord"],
  ["void_by_buyer", "voidRecord"],
  ["close", "updateStatus", { status: "closed" }],
  ["confirm_delivery", "confirmDelivery"],
  ["deliver", "updateStatus", { status: "delivered" }],
  ["deliver_directly", "updateStatus", { status: "delivered" }],
  ["send_out", "updateStatus", { status: "out_for_delivery" }],
  ["take_over", "assignBuyer"],
  ["reroute", "rerouteApproval"],
];

/** Takes only steps that the app offers to one of `users`, and never advances the clock. */
async function endRecord(company: Company, users: User[], stored: AnyRecord) {
  let record = await company.reload(stored);
  const now = record.updatedAt;
  for (let stepCount = 0; !hasEnded(record); stepCount += 1) {
    const [offer] = getEndingCalls(record).flatMap(([action, name, input]) =>
      users.filter((user) => canPerformAction(user, action, record, now)).map((user) => ({ user, name, input })),
    );
    assert.ok(
      offer && stepCount < MAX_STEPS,
      `Nobody can end ${getStateKey(record)}, reached from ${getStateKey(stored)}`,
    );
    record = await company.act(offer.name, offer.user, record, { ...offer.input, note, remarks: note }, now);
  }
}

async function storeCopy({ backend }: Company, { record, relatedRecords }: StateSample): Promise<StateSample> {
  const nfaId = newId();
  const copyRecord = async (original: AnyRecord) => {
    const ids = original.kind === "nfa" ? { id: nfaId } : { id: newId(), nfaId };
    const copy = { ...original, ...ids, departedUserIds: [] };
    await backend.db.doc(`${recordCollections[copy.kind]}/${copy.id}`).create(toStored(copy));
    return copy;
  };
  return { record: await copyRecord(record), relatedRecords: await Promise.all(relatedRecords.map(copyRecord)) };
}

/** Ends a copy of every sample through the real handlers, while `leavers` are deactivated and everyone else is active. */
export async function assertEveryStateCanEnd(company: Company, samples: StateSample[], leavers: Member[]) {
  const { backend, change, requester, hod, parentHod, buyer, otherBuyer, department } = company;
  for (const person of [requester, hod, buyer, otherBuyer]) await change("users", person, { active: true });
  // A head who raised none of the records, as the admin would name after the department's own head left.
  await change("departments", department, { hodUserId: parentHod.id });
  const copies = await Promise.all(samples.map((sample) => storeCopy(company, sample)));
  for (const leaver of leavers) await change("users", leaver, { active: false });

  const activeUsers = (await backend.all("users")).filter(({ active }) => active);
  for (const { record, relatedRecords } of copies) {
    const recordsToEnd = record.kind === "nfa" ? [...relatedRecords, record] : [record];
    for (const recordToEnd of recordsToEnd) await endRecord(company, activeUsers, recordToEnd);
  }
}
