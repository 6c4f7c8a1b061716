import type { AnyRecord, Department } from "./model";
import type { Approver, Route } from "./routing";

export interface RoutedRecord {
  record: AnyRecord;
  /** Who would decide the record if it were submitted now; null if nobody could. */
  route: Route | null;
}

/** The records that one tap would reroute to `approver`. */
export interface RerouteGroup {
  approver: Approver;
  records: AnyRecord[];
}

const hasApproverDeparted = ({ hodId, departedUserIds }: AnyRecord) => departedUserIds.some((id) => id === hodId);

/** Whether rerouting moves the record to someone who is present, or away from an approver who has left. */
export const isRerouteHelpful = ({ record, route }: RoutedRecord) =>
  route !== null &&
  route.approver.id !== record.hodId &&
  (route.approver.awayUntil === null || hasApproverDeparted(record));

/** Groups the records that rerouting would help by their next approver. */
export function planRerouting(routedRecords: RoutedRecord[]) {
  const groupsByApproverId = new Map<string, RerouteGroup>();
  const remainingRecords: AnyRecord[] = [];

  for (const { record, route } of routedRecords) {
    if (route && isRerouteHelpful({ record, route })) {
      const group = groupsByApproverId.get(route.approver.id) ?? { approver: route.approver, records: [] };
      group.records.push(record);
      groupsByApproverId.set(route.approver.id, group);
    } else {
      remainingRecords.push(record);
    }
  }
  return { groups: [...groupsByApproverId.values()], remainingRecords };
}

/** Stands for every requester who heads no department, since the route is the same for all of them. */
const ORDINARY_REQUESTER_ID = "ordinary-requester";

/** Groups records that must share a route, so that it is asked for once. */
export function groupByRoute(records: AnyRecord[], departments: Department[]) {
  const headIds = new Set(departments.map(({ hodUserId }) => hodUserId));
  const groups = new Map<string, { departmentId: string | null; requesterId: string; records: AnyRecord[] }>();

  for (const record of records) {
    const requesterId = headIds.has(record.requesterId) ? record.requesterId : ORDINARY_REQUESTER_ID;
    const key = `${record.departmentId}/${requesterId}`;
    const group = groups.get(key) ?? { departmentId: record.departmentId, requesterId, records: [] };
    group.records.push(record);
    groups.set(key, group);
  }
  return [...groups.values()];
}
