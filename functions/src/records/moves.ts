import type { Change } from "../../../domain/changes";
import type { ActorRole } from "../../../domain/events";
import type { AnyRecord } from "../../../domain/model";
import { Refusal } from "../../../domain/refusals";
import type { Receipt } from "../../../domain/schemas/commands";
import { recordTerms } from "../../../domain/search";
import { recordCollections } from "../../../domain/stored";
import { authorise, getBuyerId, isValidNote, getNextStatus, workflow, type Action } from "../../../domain/workflow";
import { getActorId, type Actor, type CommandContext } from "../work";
import { updateNfaOf } from "./nfaTotals";
import { takeNumber } from "./numbers";

export interface Effect<R> {
  record: R;
  /** Old and new values, for the event. An empty list means that there is nothing to save. */
  changes?: Change[];
}

/** A row of the workflow table, and what it does to a record besides moving its status. */
export interface Move<R extends AnyRecord = AnyRecord> {
  action: Action;
  note?: string | null;
  effect?: (record: R) => Effect<R> | Promise<Effect<R>>;
}

interface Taken<R extends AnyRecord> {
  move: Move<R>;
  actorRole: ActorRole;
  before: R;
  after: R;
  changes: Change[];
}

const holdersOf = (record: AnyRecord) => [record.requesterId, record.hodId, getBuyerId(record)];

/** Once an order is placed, `movedAt` dates its tracking status, so a change of buyer no longer resets it. */
const hasMoved = (before: AnyRecord, after: AnyRecord) =>
  after.status !== before.status ||
  after.hodId !== before.hodId ||
  (after.status === "with_buyer" && getBuyerId(after) !== getBuyerId(before));

async function take<R extends AnyRecord>(
  move: Move<R>,
  before: R,
  { actor, now }: CommandContext<Actor>,
): Promise<Taken<R> | null> {
  const actorRole = authorise(actor, move.action, before, now);
  const { needs } = workflow[move.action];
  if (needs && !isValidNote(move.note ?? null)) throw new Refusal(needs);

  const { record, changes } = (await move.effect?.(before)) ?? { record: before };
  if (changes?.length === 0) return null;

  const after = { ...record, status: getNextStatus(move.action, before), lastSeq: before.lastSeq + 1 };
  if (hasMoved(before, after)) after.movedAt = now;
  return { move, actorRole, before, after, changes: changes ?? [] };
}

function logEvent<R extends AnyRecord>(
  { move, actorRole, before, after, changes }: Taken<R>,
  saved: R,
  work: CommandContext<Actor>,
) {
  const involved = new Set([...holdersOf(before), ...holdersOf(after)]);
  work.log({
    entityType: saved.kind,
    entityId: saved.id,
    subject: saved.number,
    title: saved.title,
    version: saved.version,
    seq: after.lastSeq,
    action: move.action,
    actorRole,
    fromStatus: move.action === "create" ? null : before.status,
    toStatus: after.status,
    remarks: move.note ?? null,
    changes,
    recipientIds: [...involved].filter((id) => id !== null).filter((id) => id !== getActorId(work.actor)),
  });
}

/** Checks each move against the workflow, then stores the record with one event for each. */
export async function makeMoves<R extends AnyRecord>(
  stored: R,
  moves: Move<R>[],
  work: CommandContext<Actor>,
): Promise<Receipt> {
  const taken: Taken<R>[] = [];
  for (const move of moves) {
    const step = await take(move, taken.at(-1)?.after ?? stored, work);
    if (step) taken.push(step);
  }
  const last = taken.at(-1);
  if (!last) return { id: stored.id, version: stored.version };

  const saved = { ...last.after };
  const isNew = stored.version === 0;
  if (last.move.action !== "comment") {
    saved.version += 1;
    saved.updatedAt = work.now;
  }
  if (isNew) saved.number = await takeNumber(saved.kind, work);
  const hasNewWords = taken.some(({ move, changes }) => changes.length > 0 || move.action === "record_order");
  if (isNew || hasNewWords) saved.searchTerms = recordTerms(saved);

  await work.store.put(recordCollections[saved.kind], saved);
  if (stored.kind === "pr" && saved.kind === "pr") await updateNfaOf(stored, saved, work.store);
  for (const step of taken) logEvent(step, saved, work);
  return { id: saved.id, version: saved.version };
}
