import { useState } from "react";
import { useDebounce } from "use-debounce";
import type { Search } from "../domain/search";

/** A search box's text, and the search that it means once typing pauses. */
export function useSearch(read: (text: string) => Search | null) {
  const [value, onChange] = useState("");
  const [settled] = useDebounce(value, 250);
  return { entry: { value, onChange }, search: value === "" ? null : read(settled) };
}
