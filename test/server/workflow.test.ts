import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { KINDS, STATUSES, type AnyRecord, type Kind, type Status } from "../../domain/model";
import type { CommandName } from "../../domain/schemas/commands";
import { recordCollections, toStored } from "../../domain/stored";
import { newId, ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";
import { commandFor, REMARKS } from "../support/records";

/** For each attempt that can succeed: who may make it, and the status that it leaves. Everything else is refused. */
type Allowed = Record<string, [callers: string, after: Status]>;

const WITH_REQUESTER = (status: Status): Allowed => ({
  edit: ["requester", status],
  submit: ["requester", "submitted"],
  cancel: ["requester", "cancelled"],
});

const APPROVAL = (approved: Status): Partial<Record<Status, Allowed>> => ({
  draft: WITH_REQUESTER("draft"),
  submitted: {
    approve: ["approver", approved],
    reject: ["approver", "rejected"],
    "send back": ["approver", "sent_back"],
    reroute: ["approver departmentHead admin", "submitted"],
    comment: ["requester approver", "submitted"],
  },
  sent_back: { ...WITH_REQUESTER("sent_back"), comment: ["requester approver", "sent_back"] },
  rejected: {},
  cancelled: {},
});

const WITH_BUYER = (status: Status): Allowed => ({
  "assign with a note": ["otherBuyer", status],
  "order with a note": ["buyer", status],
  comment: ["requester approver buyer", status],
});

const EXPECTED: Record<Kind, Partial<Record<Status, Allowed>>> = {
  nfa: { ...APPROVAL("approved"), approved: { comment: ["requester approver", "approved"] } },
  pr: {
    ...APPROVAL("hod_approved"),
    hod_approved: {
      assign: ["buyer otherBuyer", "with_buyer"],
      "assign with a note": ["buyer otherBuyer", "with_buyer"],
      comment: ["requester approver", "hod_approved"],
    },
    with_buyer: { ...WITH_BUYER("with_buyer"), order: ["buyer", "placed"], "order with a note": ["buyer", "placed"] },
    placed: {
      ...WITH_BUYER("placed"),
      "mark shipped": ["buyer", "shipped"],
      "mark delivered with a note": ["buyer", "delivered"],
    },
    shipped: { ...WITH_BUYER("shipped"), "mark out_for_delivery": ["buyer", "out_for_delivery"] },
    out_for_delivery: {
      ...WITH_BUYER("out_for_delivery"),
      "mark delivered": ["buyer", "delivered"],
      "mark delivered with a note": ["buyer", "delivered"],
    },
    // Just delivered and not yet confirmed, so nobody can close it.
    delivered: { ...WITH_BUYER("delivered"), confirm: ["requester", "delivered"] },
    closed: { "order with a note": ["buyer", "closed"] },
  },
};

const ROLE_USED = {
  requester: "requester",
  approver: "hod",
  departmentHead: "hod",
  admin: "admin",
  buyer: "buyer",
  otherBuyer: "buyer",
};

/** Those who cannot open the record learn nothing about it. The draft and the cancelled one never had an approver. */
function reasonFor(who: string, status: Status) {
  if (["noRole", "deactivated", "stranger"].includes(who)) return /no-access/;
  if (["colleague", "otherHod"].includes(who)) return /not-found/;
  if (who === "approver" && ["draft", "cancelled"].includes(status)) return /not-found/;
  return /not-allowed|wrong-status|remarks-required|note-required|too-early-to-close/;
}

const backend = ownBackend();
const records = new Map<string, AnyRecord>();
let company: Company;
let callers: Record<string, { id: string }>;

before(async () => {
  company = await makeCompany(backend);
  const { requester, hod, parentHod, buyer, otherBuyer, finance, admin, department, addPerson, change } = company;
  for (const kind of KINDS) {
    for (const status of STATUSES[kind]) records.set(`${kind} ${status}`, await company.recordIn(kind, status));
  }
  callers = {
    ...{ requester, approver: hod, otherHod: parentHod, buyer, otherBuyer, finance, admin },
    departmentHead: await addPerson("Dev", ["hod"]),
    colleague: await addPerson("Chitra", ["requester"], department.id),
    noRole: await addPerson("Nila", []),
    deactivated: await addPerson("Omar", ["requester", "hod", "buyer", "finance", "admin"]),
    stranger: { id: newId() },
  };
  await change("users", callers.deactivated, { active: false });
  // From here on the approver and the department's head are two people, so rerouting has somewhere to go.
  await change("departments", department, { hodUserId: callers.departmentHead.id });
});
after(backend.wipe);

function attemptsOn(record: AnyRecord): Record<string, [CommandName, object]> {
  const decide = commandFor("decide", record.kind);
  const fields = record.kind === "nfa" ? company.nfaFields({ title: "Mice" }) : company.requestFields(record.nfaId);
  const approval: Record<string, [CommandName, object]> = {
    edit: [commandFor("edit", record.kind), { fields }],
    submit: [commandFor("submit", record.kind), {}],
    cancel: [commandFor("cancel", record.kind), {}],
    approve: [decide, { decision: "approve" }],
    reject: [decide, { decision: "reject", remarks: REMARKS }],
    "reject without remarks": [decide, { decision: "reject" }],
    "send back": [decide, { decision: "send_back", remarks: REMARKS }],
    "send back without remarks": [decide, { decision: "send_back" }],
    reroute: ["rerouteApproval", {}],
    comment: ["addComment", { text: "Any news?" }],
  };
  if (record.kind === "nfa") return approval;

  const note = "Agreed by phone";
  const order = () => company.orderFields({ ...record.order, invoiceRef: "INV/26-27/0042" });
  return {
    ...approval,
    assign: ["assignBuyer", {}],
    "assign with a note": ["assignBuyer", { note }],
    order: ["recordOrder", { order: order() }],
    "order with a note": ["recordOrder", { order: order(), note }],
    ...Object.fromEntries(STATUSES.pr.map((status) => [`mark ${status}`, ["updateStatus", { status }]])),
    "mark delivered with a note": ["updateStatus", { status: "delivered", note }],
    confirm: ["confirmDelivery", {}],
  };
}

async function copyOf(record: AnyRecord) {
  const copy = { ...record, id: newId() };
  await backend.db.doc(`${recordCollections[copy.kind]}/${copy.id}`).create(toStored(copy));
  return copy;
}

for (const kind of KINDS) {
  for (const status of STATUSES[kind]) {
    const subject = `${kind === "nfa" ? "an NFA" : "a request"} in ${status}`;

    test(`${subject} takes only its own steps, from the right people, and a refusal changes nothing`, async () => {
      const record = records.get(`${kind} ${status}`);
      const attempts = attemptsOn(record);
      const allowed = EXPECTED[kind][status];

      await backend.assertUnchangedBy(async () => {
        for (const [attempt, [name, input]] of Object.entries(attempts)) {
          const refused = Object.keys(callers).filter((who) => !allowed[attempt]?.[0].split(" ").includes(who));
          const check = async (who: string) => {
            const told = await company.act(name, callers[who], record, input).catch((error) => error);
            assert.match(
              String(told.reason),
              reasonFor(who, status),
              `${who} tried to ${attempt} and got ${told.reason ?? told}`,
            );
          };
          await Promise.all(refused.map(check));
        }
      });

      for (const [attempt, [permitted, getNextStatus]] of Object.entries(allowed)) {
        for (const who of permitted.split(" ")) {
          const [name, input] = attempts[attempt];
          const moved = await company.act(name, callers[who], await copyOf(record), input);
          const events = await backend.timeline(moved);
          assert.equal(moved.status, getNextStatus, `${who}: ${attempt}`);
          assert.deepEqual(
            events.map((event) => [event.actorId, event.actorRole, event.fromStatus, event.toStatus]),
            [[callers[who].id, ROLE_USED[who], status, getNextStatus]],
          );
        }
      }
    });
  }
}
