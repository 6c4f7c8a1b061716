import { useIsFocused } from "expo-router";
import { createContext, use } from "react";

/** No amount of other reading evicts the saved copy of a query with these options. */
export const PINNED_OPTIONS = { meta: { isPinned: true } };

/** For a query whose key changes as the user types. It gets no saved copy, since those would evict all others. */
export const TRANSIENT_OPTIONS = { meta: { isTransient: true } };

/** Queries made under a true value get `PINNED_OPTIONS`. */
export const PinnedCopiesContext = createContext(false);

/** Query options for any read that a screen makes. Screens behind the focused one neither fetch nor render. */
export const useScreenOptions = () => ({
  subscribed: useIsFocused(),
  ...(use(PinnedCopiesContext) && PINNED_OPTIONS),
});
