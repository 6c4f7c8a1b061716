import { useState } from "react";
import { useDebounce } from "use-debounce";
import type { Search } from "../domain/search";

/** The search that `text` means, once typing pauses. */
export function useDebouncedSearch(text: string, parseSearch: (text: string) => Search | null): Search | null {
  const [debouncedText] = useDebounce(text, 250);
  return text === "" ? null : parseSearch(debouncedText);
}

/** A search box's text and its search. */
export function useSearch(parseSearch: (text: string) => Search | null) {
  const [value, onChange] = useState("");
  return { entry: { value, onChange }, search: useDebouncedSearch(value, parseSearch) };
}
