import { useQueryClient, type FetchQueryOptions, type QueryClient, type QueryKey } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { hasAnyRole } from "../../domain/access";
import { getAllItemsLookup, getCostCentresLookup } from "../../domain/lookups/administered";
import type { AnyRecord, User } from "../../domain/model";
import { useServices, type Services } from "../backend/services";
import { canReadDepartmentMonth, getDepartmentMonthQueries } from "../reports/useDepartmentMonth";
import { useViewer } from "../session/viewer";
import { getDocumentOptions, getDocumentsOptions } from "./hooks";
import { getApprovalRouteOptions } from "./useApprovalRoute";
import { canReadItemHistory, getItemHistoryOptions } from "./useItemHistory";
import { PINNED_OPTIONS } from "./useScreenOptions";
import { getTimelineOptions } from "./useTimeline";

/**
 * Reads what the screen of `record` shows its approver. Each query here needs `LIVE_STALE_TIME_MS`, or that screen
 * reads it again.
 */
function prefetchRecordScreen(client: QueryClient, { db }: Services, viewer: User, record: AnyRecord) {
  void client.prefetchQuery(getTimelineOptions(db, record));
  if (record.kind === "pr") void client.prefetchQuery(getDocumentOptions(db, "nfas", record.nfaId));
  if (canReadItemHistory(viewer, record)) void client.prefetchQuery(getItemHistoryOptions(db, record));
  if (canReadDepartmentMonth(viewer, record.departmentId)) {
    const { spend, unordered } = getDepartmentMonthQueries(db, record.departmentId, Date.now());
    void client.prefetchQuery(spend);
    void client.prefetchQuery(unordered);
  }
}

function prefetchPinned<T, Key extends QueryKey>(client: QueryClient, options: FetchQueryOptions<T, Error, T, Key>) {
  // A default, because a screen's options replace those of the prefetch.
  client.setQueryDefaults(options.queryKey, PINNED_OPTIONS);
  void client.prefetchQuery(options);
}

/** Reads what a new NFA or request needs in the viewer's own department. */
function prefetchForms(client: QueryClient, { db, functions }: Services, { id, departmentId }: User) {
  prefetchPinned(client, getDocumentsOptions(db, getAllItemsLookup("departments")));
  prefetchPinned(client, getDocumentsOptions(db, getAllItemsLookup("deliveryLocations")));
  if (departmentId === null) return;
  prefetchPinned(client, getDocumentsOptions(db, getCostCentresLookup(departmentId)));
  prefetchPinned(client, getApprovalRouteOptions(functions, departmentId, id));
}

/** Lets the screen of `record` open complete, with no round trip. */
export function usePrefetchRecord(record: AnyRecord | undefined) {
  const services = useServices();
  const client = useQueryClient();
  const viewer = useViewer();
  useEffect(() => {
    if (record) prefetchRecordScreen(client, services, viewer, record);
  }, [client, services, viewer, record]);
}

/** Lets a requester's forms open usable, with no round trip and offline. */
export function usePrefetchForms() {
  const services = useServices();
  const client = useQueryClient();
  const viewer = useViewer();
  const isRequester = hasAnyRole(viewer, "requester");
  const prefetch = useEffectEvent(() => prefetchForms(client, services, viewer));
  useEffect(() => {
    if (isRequester) prefetch();
  }, [isRequester, viewer.departmentId]);
}
