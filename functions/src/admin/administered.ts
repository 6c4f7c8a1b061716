import type { FieldChange } from "../../../domain/changes";
import type { AdminAction } from "../../../domain/events";
import type { AdministeredCollection } from "../../../domain/lookups/administered";
import type { ActorRole, Administered, CostCentre, User } from "../../../domain/model";
import type { Receipt } from "../../../domain/schemas/commands";
import type { Documents } from "../../../domain/stored";
import { foldText } from "../../../domain/text";
import { administeredLabels } from "../../../domain/words/labels";
import { SYSTEM } from "../../../domain/workflow";
import { updateDirectorySearchEntry } from "../search/entries";
import type { Store } from "../store/store";
import type { Actor, CommandContext } from "../commandContext";

export type ItemValues<C extends AdministeredCollection> = Omit<Documents[C], keyof Administered> & { active: boolean };

export interface SaveOptions<C extends AdministeredCollection> {
  id: string;
  values: ItemValues<C>;
  /** The name, code or label by which people know it. */
  subject: string;
  changes: FieldChange[];
  action?: AdminAction;
  actorRole?: ActorRole;
}

function getAdminAction(before: Administered | null, active: boolean): AdminAction {
  if (!before) return "create";
  if (before.active === active) return "edit";
  return active ? "reactivate" : "deactivate";
}

const isSearchable = (item: Administered | null): item is User | CostCentre =>
  item !== null && ("email" in item || "code" in item);

/** Stores a user or a master item with its event, unless nothing changed. */
export async function saveAdministered<C extends AdministeredCollection>(
  collection: C,
  { id, values, subject, changes, action, actorRole }: SaveOptions<C>,
  { store, actor, now, log }: CommandContext<Actor>,
): Promise<Receipt> {
  const before: Documents[AdministeredCollection] | null = await store.get(collection, id);
  if (before && changes.length === 0) return { id, version: before.version };

  const commonFields: Administered = {
    id,
    active: values.active,
    sortKey: foldText(subject),
    version: (before?.version ?? 0) + 1,
    lastSeq: (before?.lastSeq ?? 0) + 1,
    createdAt: before?.createdAt ?? now,
    updatedAt: now,
  };
  const item = { ...values, ...commonFields } as Administered as Documents[C];
  await store.put(collection, item);
  if (isSearchable(item)) updateDirectorySearchEntry(store, isSearchable(before) ? before : null, item);
  log({
    entityType: collection === "users" ? "user" : "master",
    entityId: id,
    subject,
    title: administeredLabels[collection],
    version: commonFields.version,
    seq: commonFields.lastSeq,
    action: action ?? getAdminAction(before, commonFields.active),
    actorRole: actorRole ?? (actor === SYSTEM ? SYSTEM : "admin"),
    fromStatus: null,
    toStatus: null,
    remarks: null,
    changes,
    recipientIds: [],
  });
  return { id, version: commonFields.version };
}

/** Adds the department's name beside its ID, for the event. */
export const addDepartmentName = async <T extends { departmentId: string | null }>(values: T, store: Store) => ({
  ...values,
  departmentName: (await store.getReferenced("departments", values.departmentId))?.name ?? null,
});
