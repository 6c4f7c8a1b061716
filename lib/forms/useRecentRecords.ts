import { useList } from "../reading/hooks";
import { useView } from "../reading/useView";

const RECENT_NFA_COUNT = 8;
const RECENT_REQUEST_COUNT = 4;

// Home reads the same two lists, so a form finds them in the cache. Each is newest first, and undefined until loaded.

export const useRecentNfas = () =>
  useList(useView("my-nfas"), RECENT_NFA_COUNT).data?.filter((record) => record.kind === "nfa");

export const useRecentRequests = () =>
  useList(useView("my-requests"), RECENT_REQUEST_COUNT).data?.filter((record) => record.kind === "pr");
