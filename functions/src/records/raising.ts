import { getContentChanges } from "../../../domain/changes";
import type { AnyRecord, Approvable, Kind, RecordByKind } from "../../../domain/model";
import { Refusal } from "../../../domain/refusals";
import { checkInput } from "../checks";
import type { Store } from "../store/store";
import type { CommandContext } from "../work";
import type { ContentRules } from "./contents";
import type { Move } from "./moves";
import { prefetchReferences } from "./prefetch";
import type { RecordChange } from "./recordCommand";
import { routed } from "./routing";

const blankDraft = (id: string, { actor, now }: CommandContext): Approvable => ({
  id,
  number: "",
  status: "draft",
  version: 0,
  lastSeq: 0,
  requesterId: actor.id,
  requesterName: actor.displayName,
  requesterDepartmentId: actor.departmentId,
  hodId: null,
  hodName: null,
  approverIds: [],
  remarks: null,
  sentBack: null,
  round: 0,
  everSubmitted: false,
  requesterCommented: false,
  searchTerms: [],
  createdAt: now,
  updatedAt: now,
  movedAt: now,
  firstSubmittedAt: null,
  lastSubmittedAt: null,
  approvedAt: null,
});

async function checkStillInUse(record: AnyRecord, store: Store) {
  const [department, costCentre, location] = await Promise.all([
    store.get("departments", record.departmentId),
    store.get("costCentres", record.costCentreId),
    store.get("deliveryLocations", record.kind === "pr" ? record.deliveryLocationId : null),
  ]);
  if (!department?.active) throw new Refusal("department-inactive");
  if (!costCentre?.active) throw new Refusal("cost-centre-inactive");
  if (costCentre.departmentId !== department.id) throw new Refusal("cost-centre-elsewhere");
  if (location && !location.active) throw new Refusal("location-inactive");
}

const edit = <K extends Kind, F>(
  rules: ContentRules<K, F>,
  fields: F,
  { store }: CommandContext,
): Move<RecordByKind<K>> => ({
  action: "edit",
  effect: async (before) => {
    const record = await rules.rewrite(before, fields, store);
    return { record, changes: getContentChanges(before, record) };
  },
});

const submit = <K extends Kind, F>(rules: ContentRules<K, F>, work: CommandContext): Move<RecordByKind<K>> => ({
  action: "submit",
  effect: async (draft) => {
    const { store, actor, now } = work;
    const complete = await rules.rewrite(draft, checkInput(rules.complete, draft), store);
    await checkStillInUse(complete, store);
    return {
      record: {
        ...(await routed(complete, work)),
        requesterName: actor.displayName,
        requesterDepartmentId: actor.departmentId,
        remarks: null,
        round: draft.round + 1,
        everSubmitted: true,
        requesterCommented: false,
        firstSubmittedAt: draft.firstSubmittedAt ?? now,
        lastSubmittedAt: now,
      },
    };
  },
});

/** The requester's four commands, for either kind of record. */
export function raising<K extends Kind, F>(rules: ContentRules<K, F>) {
  type Change<Fields> = RecordChange<{ id: string; fields: Fields }, K>;
  const { kind } = rules;
  const prefetch: Change<F | null>["prefetch"] = ({ id, fields }, store) =>
    fields ? rules.prefetch(fields, store) : [prefetchReferences(kind, id, store)];
  const start: Change<F | null>["start"] = ({ id, fields }, work) => {
    if (!fields) throw new Refusal("invalid", "fields: A new record needs its fields");
    return rules.start(blankDraft(id, work), fields, work);
  };

  const create: Change<F> = {
    kind,
    prefetch,
    start,
    moves: (_input, _work, record) => {
      if (record.version > 0) throw new Refusal("invalid", "version: Something new has version 0");
      return [{ action: "create" }];
    },
  };
  const save: Change<F> = { kind, prefetch, moves: ({ fields }, work) => [edit(rules, fields, work)] };
  const send: Change<F | null> = {
    kind,
    prefetch,
    start,
    moves: ({ fields }, work) => [...(fields ? [edit(rules, fields, work)] : []), submit(rules, work)],
  };
  const cancel: RecordChange<unknown, K> = { kind, moves: () => [{ action: "cancel" }] };

  return { create, edit: save, submit: send, cancel };
}
