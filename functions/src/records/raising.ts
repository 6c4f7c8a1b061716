import { getContentChanges } from "../../../domain/changes";
import type { AnyRecord, Approvable, EventSummary, Kind, RecordByKind } from "../../../domain/model";
import { Refusal } from "../../../domain/refusals";
import type { Receipt } from "../../../domain/schemas/commands";
import { checkInput } from "../checks";
import type { Store } from "../store/store";
import { getActorFields, type CommandContext } from "../commandContext";
import { nfaRules, requestRules, type ContentRules } from "./contents";
import { NO_DECISION } from "./deciding";
import { allocateNumber, consumeDailyQuota, getCounterId } from "./numbers";
import { prefetchReferences } from "./prefetch";
import { defineRecordCommand, type RecordCommandDefinition } from "./recordCommand";
import { assignApprover } from "./routing";
import { authoriseAction, createTransition, getUnchangedReceipt, saveAction, saveTransitions } from "./transitions";

const getCreationSummary = ({ actor, now }: CommandContext): EventSummary => ({
  ...getActorFields(actor),
  action: "create",
  seq: 1,
  actorRole: "requester",
  fromStatus: null,
  remarks: null,
  at: now,
});

async function createCommonFields(kind: Kind, id: string, context: CommandContext): Promise<Approvable> {
  const { actor, now } = context;
  return {
    id,
    number: await allocateNumber(kind, context),
    status: "draft",
    version: 0,
    lastSeq: 0,
    lastChange: getCreationSummary(context),
    requesterId: actor.id,
    requesterName: actor.displayName,
    requesterDepartmentId: actor.departmentId,
    hodId: null,
    hodName: null,
    approverIds: [],
    departedUserIds: [],
    departedHolderRoles: [],
    ...NO_DECISION,
    sentBack: null,
    previousSentBack: null,
    round: 0,
    everSubmitted: false,
    latestComment: null,
    commentCount: 0,
    commenterIds: [],
    requesterCommented: false,
    itemKeys: [],
    createdAt: now,
    updatedAt: now,
    movedAt: now,
    firstSubmittedAt: null,
    lastSubmittedAt: null,
  };
}

async function checkMasterDataActive(record: AnyRecord, store: Store) {
  const [department, costCentre, location] = await Promise.all([
    store.get("departments", record.departmentId),
    store.get("costCentres", record.costCentreId),
    store.get("deliveryLocations", record.kind === "pr" ? record.deliveryLocationId : null),
  ]);
  if (!department?.active) throw new Refusal("department-inactive");
  if (!costCentre?.active) throw new Refusal("cost-centre-inactive");
  if (location && !location.active) throw new Refusal("location-inactive");
}

/** The definitions of create, edit and submit, for the kind of record that `rules` describes. */
function createDraftCommands<K extends Kind, Fields>(rules: ContentRules<K, Fields>) {
  type Definition<F> = RecordCommandDefinition<Receipt & { fields: F }, K>;
  const { kind } = rules;

  const prefetch: Definition<Fields | null>["prefetch"] = ({ id, version, fields }, store, { getNow, callerId }) => [
    ...(fields ? rules.prefetch(fields, store) : [prefetchReferences(kind, id, store)]),
    ...(version === 0 ? [store.get("counters", getCounterId(kind, getNow())), store.get("dailyQuotas", callerId)] : []),
  ];

  const createDraft: Definition<Fields | null>["createDraft"] = async ({ id, fields }, context) => {
    if (!fields) throw new Refusal("invalid", "fields: A new record needs its fields");
    await consumeDailyQuota(context);
    return rules.createRecord(await createCommonFields(kind, id, context), fields, context);
  };

  /** Returns null if `fields` equal the record's content. */
  async function createEditTransition(fields: Fields, record: RecordByKind<K>, context: CommandContext) {
    const action = authoriseAction(context, "edit", record);
    const edited = await rules.applyFields(record, fields, context.store);
    const changes = getContentChanges(record, edited);
    return changes.length === 0 ? null : createTransition(action, edited, { changes });
  }

  const create: Definition<Fields> = {
    kind,
    prefetch,
    createDraft,
    run(_input, draft, context) {
      if (draft.version > 0) throw new Refusal("invalid", "version: Something new has version 0");
      const action = authoriseAction(context, "create", draft);
      return saveAction(context, { ...action, summary: getCreationSummary(context) }, draft);
    },
  };

  const edit: Definition<Fields> = {
    kind,
    prefetch,
    async run({ fields }, record, context) {
      const transition = await createEditTransition(fields, record, context);
      return transition ? saveTransitions(context, [transition]) : getUnchangedReceipt(record);
    },
  };

  const submit: Definition<Fields | null> = {
    kind,
    prefetch,
    createDraft,
    async run({ fields }, record, context) {
      const { store, actor, now } = context;
      // A new record already has `fields`.
      const editTransition = fields && record.version > 0 ? await createEditTransition(fields, record, context) : null;
      const draft = editTransition?.after ?? record;

      const action = authoriseAction(context, "submit", draft);
      const complete = await rules.applyFields(draft, checkInput(rules.completeSchema, draft), store);
      await checkMasterDataActive(complete, store);
      const submitTransition = createTransition(action, {
        ...(await assignApprover(complete, context)),
        ...NO_DECISION,
        requesterName: actor.displayName,
        requesterDepartmentId: actor.departmentId,
        round: draft.round + 1,
        everSubmitted: true,
        requesterCommented: false,
        firstSubmittedAt: draft.firstSubmittedAt ?? now,
        lastSubmittedAt: now,
      });
      return saveTransitions(context, editTransition ? [editTransition, submitTransition] : [submitTransition]);
    },
  };

  return { create, edit, submit };
}

const nfaCommands = createDraftCommands(nfaRules);
export const createNfa = defineRecordCommand("createNfa", nfaCommands.create);
export const editNfa = defineRecordCommand("editNfa", nfaCommands.edit);
export const submitNfa = defineRecordCommand("submitNfa", nfaCommands.submit);

const requestCommands = createDraftCommands(requestRules);
export const createRequest = defineRecordCommand("createRequest", requestCommands.create);
export const editRequest = defineRecordCommand("editRequest", requestCommands.edit);
export const submitRequest = defineRecordCommand("submitRequest", requestCommands.submit);
