import { useIsFocused } from "expo-router";
import { createContext, use } from "react";

/** Queries made under a true value are pinned: no amount of other reading evicts their saved copies. */
export const PinnedCopiesContext = createContext(false);

/** Query options for any read that a screen makes. Screens behind the focused one neither fetch nor render. */
export const useScreenOptions = () => ({
  subscribed: useIsFocused(),
  meta: { isPinned: use(PinnedCopiesContext) },
});
