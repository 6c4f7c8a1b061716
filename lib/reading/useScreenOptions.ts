import { useIsFocused } from "expo-router";
import { createContext, use } from "react";

/** No amount of other reading evicts the saved copy of a query with these options. */
export const PINNED_OPTIONS = { meta: { isPinned: true } };

/** Queries made under a true value get `PINNED_OPTIONS`. */
export const PinnedCopiesContext = createContext(false);

/** Query options for any read that a screen makes. Screens behind the focused one neither fetch nor render. */
export const useScreenOptions = () => ({
  subscribed: useIsFocused(),
  ...(use(PinnedCopiesContext) && PINNED_OPTIONS),
});
