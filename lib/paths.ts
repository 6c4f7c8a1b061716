import { router } from "expo-router";
import type { ViewName } from "../domain/lookups/records";
import type { AnyRecord, Kind } from "../domain/model";

export interface RecordRef {
  kind: Kind;
  id: string;
}

const record = ({ kind, id }: RecordRef) => `/${kind === "nfa" ? "nfa" : "request"}/${id}`;
const newNfa = (copyId?: string) => (copyId ? `/nfa/new?copy=${copyId}` : "/nfa/new");
const newRequest = (nfaId: string, copyId?: string) => `/request/new?nfa=${nfaId}${copyId ? `&copy=${copyId}` : ""}`;

export const paths = {
  record,
  newNfa,
  newRequest,
  edit: (ref: RecordRef) => `${record(ref)}/edit`,
  copy: (original: AnyRecord) =>
    original.kind === "nfa" ? newNfa(original.id) : newRequest(original.nfaId, original.id),
  inQueue: ({ kind, id }: RecordRef) => `/queue?kind=${kind}&id=${id}`,
  view: (name: ViewName) => `/list/${name}`,
  needsYou: "/updates?filter=needs-you",
};

/** A screen opened from a link has nothing behind it, so Back leads Home. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

/** `dismissTo` does nothing from another tab, where no screen is stacked above Home. */
export const goHome = () => (router.canDismiss() ? router.dismissTo("/") : router.navigate("/"));
