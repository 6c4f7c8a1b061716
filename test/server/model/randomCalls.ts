import { createHash } from "node:crypto";
import { getDay, addDays } from "../../../domain/days";
import { KINDS, ROLES, STATUSES, type AnyRecord, type Kind, type Status } from "../../../domain/model";
import type { CommandName } from "../../../domain/schemas/commands";
import type { Company } from "../../support/company";
import { times } from "../../support/races";
import { commandFor } from "../../support/records";

export interface Call {
  name: CommandName;
  callerId: string;
  input: { id: string; version: number; opId: string; entityType?: Kind };
}

/** Purely random calls would nearly all be refused, so most are drawn from what usually comes next. */
const LIKELY: Partial<Record<Status, string[]>> = {
  draft: ["edit", "submit", "submit", "submit", "cancel"],
  sent_back: ["edit", "submit", "submit", "submit", "cancel"],
  submitted: ["approve", "approve", "approve", "approve", "send_back", "reject", "reroute", "reroute", "comment"],
  hod_approved: ["assign"],
  with_buyer: ["order", "order", "order", "assign"],
  placed: ["shipped", "shipped", "delivered", "order"],
  shipped: ["out_for_delivery", "out_for_delivery", "order"],
  out_for_delivery: ["delivered", "delivered", "assign"],
  delivered: ["confirm", "closed", "closed", "order"],
};

/** A source of calls that depends only on the seed and on what the earlier calls did to `records`. */
export function randomCalls(seed: string, company: Company, records: Map<string, AnyRecord>) {
  const { backend, requester, hod, parentHod, buyer, otherBuyer, finance, admin } = company;
  const staff = [requester, hod, parentHod, buyer, otherBuyer, finance];

  let draws = 0;
  const below = (limit: number) => createHash("sha256").update(`${seed} ${draws++}`).digest().readUInt32BE() % limit;
  const oneIn = (count: number) => below(count) === 0;
  const oneOf = <T>(items: readonly T[]) => items[below(items.length)];
  const call = (name: CommandName, callerId: string, input: object) =>
    ({ name, callerId, input: { opId: `op-${draws}`, ...input } }) as Call;

  function fieldsFor(kind: Kind, nfaId?: string) {
    if (kind === "nfa") return company.nfaFields({ title: `Need ${below(3)}` });
    const priced = () => ({ quantity: 1 + below(9), unitEstimatePaise: 1 + below(100_000) });
    const lines = times(1 + below(3), (line) => ({
      id: `line-${line}`,
      description: "Pen",
      itemUrl: null,
      ...priced(),
    }));
    return company.requestFields(nfaId, { lines });
  }

  function raise() {
    const nfas = [...records.values()].filter(
      ({ kind, status }) => kind === "nfa" && (status === "approved" || oneIn(9)),
    );
    const nfa = oneOf(nfas);
    const kind = nfa ? oneOf([...KINDS, "pr", "pr"] as const) : "nfa";
    const callerId = kind === "pr" && !oneIn(10) ? nfa.requesterId : oneOf([requester, requester, hod]).id;
    const input = { id: `record-${draws}`, version: 0, entityType: kind, fields: fieldsFor(kind, nfa?.id) };
    return call(commandFor(oneOf(["create", "submit"] as const), kind), callerId, input);
  }

  function movesOn(record: AnyRecord, now: number): Record<string, [CommandName, string | null, object]> {
    const { kind, requesterId, hodId } = record;
    const request = kind === "pr" ? record : undefined;
    const fields = fieldsFor(kind, request?.nfaId);
    // So few order IDs that they often collide.
    const marketplaceOrderId = `${oneOf(["OD", "od"])}-00${below(records.size)}`;
    const order = company.orderFields({ marketplaceOrderId, actualAmountPaise: 1 + below(900_000) }, now);
    const decisions = ["approve", "reject", "send_back"];
    return {
      edit: [commandFor("edit", kind), requesterId, { fields }],
      submit: [commandFor("submit", kind), requesterId, { fields: oneOf([fields, null]) }],
      cancel: [commandFor("cancel", kind), requesterId, {}],
      reroute: ["rerouteApproval", oneOf([hodId, admin.id]), {}],
      comment: ["addComment", oneOf([hodId, requesterId]), { text: "Any news?" }],
      assign: ["assignBuyer", oneOf([buyer, otherBuyer]).id, {}],
      order: ["recordOrder", request?.buyerId, { order }],
      confirm: ["confirmDelivery", requesterId, {}],
      ...Object.fromEntries(decisions.map((decision) => [decision, [commandFor("decide", kind), hodId, { decision }]])),
      ...Object.fromEntries(STATUSES.pr.map((status) => [status, ["updateStatus", request?.buyerId, { status }]])),
    };
  }

  function move(record: AnyRecord, now: number) {
    const moves = movesOn(record, now);
    const [name, likelyCaller, input] = moves[oneOf((!oneIn(8) && LIKELY[record.status]) || Object.keys(moves))];
    const callerId = (!oneIn(8) && likelyCaller) || oneOf([record.requesterId, oneOf([...staff, admin]).id]);
    const version = oneIn(12) ? below(record.version) : record.version;
    const note = oneIn(8) ? null : "Agreed by phone";
    return call(name, callerId, { id: record.id, version, entityType: record.kind, note, remarks: note, ...input });
  }

  /** Someone goes away, a department gets another head, or the finance officer's access changes. */
  async function reorganise(now: number) {
    if (oneIn(3)) {
      const { id, version } = await backend.read("users", oneOf([hod, parentHod]).id);
      return call("setAway", id, { id, version, until: addDays(getDay(now), below(5)) });
    }
    if (oneIn(3)) {
      const { id, version, ...user } = await backend.read("users", finance.id);
      const fields = { ...user, roles: ROLES.filter(() => oneIn(2)), active: !oneIn(3) };
      return call("setUpUser", admin.id, { id, version, fields });
    }
    const { id, version, ...department } = await backend.read("departments", company.department.id);
    const fields = { ...department, hodUserId: oneOf([hod, hod, parentHod, requester]).id };
    return call("saveDepartment", admin.id, { id, version, fields });
  }

  async function next(now: number): Promise<Call> {
    const all = [...records.values()];
    const open = all.filter(({ status }) => status in LIKELY);
    if (open.length < 8) return raise();
    return oneIn(15) ? reorganise(now) : move(oneOf(oneIn(12) ? all : open), now);
  }

  return { next, below, oneIn, oneOf };
}
