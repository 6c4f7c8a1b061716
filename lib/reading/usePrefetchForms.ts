import { useQueryClient, type FetchQueryOptions, type QueryClient, type QueryKey } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { hasAnyRole } from "../../domain/access";
import { getAllItemsLookup, getCostCentresLookup } from "../../domain/lookups/administered";
import type { User } from "../../domain/model";
import { useServices, type Services } from "../backend/services";
import { useViewer } from "../session/viewer";
import { getDocumentsOptions } from "./hooks";
import { getApprovalRouteOptions } from "./useApprovalRoute";
import { PINNED_OPTIONS } from "./useScreenOptions";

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
