import { getDay } from "../../domain/days";
import { getActiveUsersLookup } from "../../domain/lookups/administered";
import { getAllPendingLookups } from "../../domain/lookups/records";
import { findRoutingProblems } from "../../domain/routingProblems";
import { useAll, useList, type QueryResult } from "../reading/hooks";
import { useDepartments } from "../reading/masterData";
import { useNow } from "../useNow";

/** Checks the loaded pages of `pendingList`, longest-waiting first, so that reads do not grow with the backlog. */
export function useRoutingProblems() {
  const today = getDay(useNow());
  const departmentsQuery = useDepartments();
  const hodsQuery = useAll(getActiveUsersLookup("hod"));
  const pendingList = useList(getAllPendingLookups());

  const [departments, hods, submittedRecords] = [departmentsQuery.data, hodsQuery.data, pendingList.data];
  const queries: QueryResult<unknown>[] = [departmentsQuery, hodsQuery, pendingList];
  return {
    problems:
      departments && hods && submittedRecords && findRoutingProblems({ departments, hods, submittedRecords }, today),
    pendingList,
    queries,
  };
}
