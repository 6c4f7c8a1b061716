import { canReadRecord } from "../../../domain/access";
import { applyDerivedFields } from "../../../domain/derivedFields";
import type { RecordEvent } from "../../../domain/events";
import { UNMARKED_STATUSES } from "../../../domain/holders";
import type { Action, AnyRecord, EventSummary } from "../../../domain/model";
import { Refusal } from "../../../domain/refusals";
import type { Receipt } from "../../../domain/schemas/commands";
import { recordCollections } from "../../../domain/stored";
import { authorise, getBuyerId, getHolderIds, getNextStatus, isValidNote, workflow } from "../../../domain/workflow";
import { getActorFields, type Actor, type CommandContext } from "../commandContext";
import type { Reader } from "../store/reader";
import { findDepartures } from "./departures";
import { updateDerivedDocuments } from "./derivedDocuments";

/** An action that the workflow allows on `before`. */
export interface AuthorisedAction<R extends AnyRecord> {
  before: R;
  summary: EventSummary;
}

type EventDetails = Partial<Pick<RecordEvent, "changes" | "marketplaceOrderId" | "declinedLines">>;

/** An authorised action with its result. */
interface Transition<R extends AnyRecord> extends AuthorisedAction<R> {
  after: R;
  details: EventDetails;
}

/** Checks the actor, the status and the note against the workflow's row for `action`. */
export function authoriseAction<R extends AnyRecord>(
  { actor, now }: CommandContext<Actor>,
  action: Action,
  record: R,
  note: string | null = null,
): AuthorisedAction<R> {
  const actorRole = authorise(actor, action, record, now);
  const { needs } = workflow[action];
  if (needs && !isValidNote(note)) throw new Refusal(needs);

  const event = { action, seq: record.lastSeq + 1, fromStatus: record.status, remarks: note, at: now };
  return { before: record, summary: { ...event, ...getActorFields(actor), actorRole } };
}

/** Once an order is placed, `movedAt` dates its tracking status, so a change of buyer no longer resets it. */
const hasMoved = (before: AnyRecord, after: AnyRecord) =>
  after.status !== before.status ||
  after.hodId !== before.hodId ||
  (after.status === "with_buyer" && getBuyerId(after) !== getBuyerId(before));

/** Gives `changedRecord` the status that the workflow prescribes, and the action's position on the timeline. */
export function createTransition<R extends AnyRecord>(
  { before, summary }: AuthorisedAction<R>,
  changedRecord: R,
  details: EventDetails = {},
): Transition<R> {
  const after = { ...changedRecord, status: getNextStatus(summary.action, before), lastSeq: summary.seq };
  if (hasMoved(before, after)) after.movedAt = summary.at;
  return { before, after, summary, details };
}

/** False if the record shows all its holders to be in their roles, so that the usual action reads no user document. */
const mayHaveDepartedHolder = ({ departedUserIds, status }: AnyRecord) =>
  departedUserIds.length > 0 || UNMARKED_STATUSES.includes(status);

/**
 * A former approver who commented stays a recipient. Any other commenter receives the later comments only. A recipient
 * can read the event, so a user who may no longer read the record is left out.
 */
async function findRecipientIds({ before, after, summary }: Transition<AnyRecord>, reader: Reader): Promise<string[]> {
  const holderIds = [...getHolderIds(before), ...getHolderIds(after)];
  const commenterIds = after.commenterIds.filter(
    (id) => summary.action === "comment" || after.approverIds.includes(id),
  );
  const userIds = [...new Set([...holderIds, ...commenterIds])].filter((id) => id !== summary.actorId);

  const unverifiedIds = userIds.filter((id) => !holderIds.includes(id) || mayHaveDepartedHolder(before));
  const users = await Promise.all(unverifiedIds.map((id) => reader.get("users", id)));
  const excludedIds = users.flatMap((user) => (user && !(user.active && canReadRecord(user, after)) ? user.id : []));
  return userIds.filter((id) => !excludedIds.includes(id));
}

/** Stores the result of consecutive transitions as one version, with an event for each and the derived documents. */
export async function saveTransitions<R extends AnyRecord>(
  { store, log }: CommandContext<Actor>,
  transitions: [Transition<R>, ...Transition<R>[]],
): Promise<Receipt> {
  const [first] = transitions;
  const { after, summary: lastEvent } = transitions.at(-1) ?? first;
  const { keepsVersion } = workflow[lastEvent.action];
  const record = applyDerivedFields<R>({
    ...after,
    ...(!keepsVersion && { version: after.version + 1, updatedAt: lastEvent.at, lastChange: lastEvent }),
    // A new holder is always active, so only the previous ones can have departed.
    ...(mayHaveDepartedHolder(first.before) && (await findDepartures(after, store))),
  });

  await store.put(recordCollections[record.kind], record);
  await updateDerivedDocuments(store, first.before.version === 0 ? null : first.before, record);
  for (const transition of transitions) {
    log({
      entityType: record.kind,
      entityId: record.id,
      subject: record.number,
      title: record.title,
      version: record.version,
      toStatus: transition.after.status,
      recipientIds: await findRecipientIds(transition, store),
      changes: [],
      ...transition.summary,
      ...transition.details,
    });
  }
  return { id: record.id, version: record.version };
}

/** Stores `changedRecord` as the result of one action. */
export const saveAction = <R extends AnyRecord>(
  context: CommandContext<Actor>,
  action: AuthorisedAction<R>,
  changedRecord: NoInfer<R>,
  details?: EventDetails,
) => saveTransitions(context, [createTransition(action, changedRecord, details)]);

/** The result of a call that changes nothing, and so writes nothing. */
export const getUnchangedReceipt = ({ id, version }: AnyRecord): Receipt => ({ id, version });
