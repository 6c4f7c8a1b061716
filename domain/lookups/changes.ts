import { canReadAllRecords, hasAnyRole, isAuditor, type Person } from "../access";
import type { AuditEvent } from "../events";
import type { AnyRecord } from "../model";
import { recordCollections, WRITE_TIME_FIELD } from "../stored";
import { getAdminEventsLookup, getUpdatesLookup } from "./events";
import { is, splitBranches, type Condition, type Lookup } from "./lookup";

/** The branches of `canReadRecord` in `firestore.rules`, so that they cover whatever another lookup can find. */
function getReadableBranches(viewer: Person): Condition[][] {
  if (canReadAllRecords(viewer)) return [[]];
  const branches: Condition[][] = [];
  if (hasAnyRole(viewer, "requester")) branches.push([is("requesterId", viewer.id)]);
  if (hasAnyRole(viewer, "hod")) {
    branches.push([["approverIds", "array-contains", viewer.id]]);
    branches.push(...viewer.headedDepartmentIds.map((id) => [is("departmentId", id)]));
  }
  return branches;
}

/** What an open app listens to. In each lookup, the document that was written last sorts first. */
export function getChangeLookups(viewer: Person): Lookup<AnyRecord | AuditEvent>[] {
  const orderBy = [WRITE_TIME_FIELD, "desc"] as const;
  const recordLookups = Object.values(recordCollections).flatMap((collection) =>
    splitBranches(getReadableBranches(viewer)).map((anyOf) => ({ collection, anyOf, orderBy })),
  );
  return [...recordLookups, getUpdatesLookup(viewer.id), ...(isAuditor(viewer) ? [getAdminEventsLookup()] : [])];
}
