import type { Item } from "../items";
import { getLineName } from "./changes";
import { truncateText } from "./excerpts";
import { summarizeNames } from "./items";

const MAX_LENGTH = 60;
// A marketplace's long product name lists features after a comma, a bar, a dash or a bracket.
const FIRST_CLAUSE = /^.{15,}?(?=, | [|–—-] | \()/;

function shortenName(item: Item): string {
  const name = getLineName(item).replace(/\s+/g, " ");
  return name.length > MAX_LENGTH ? (FIRST_CLAUSE.exec(name)?.[0] ?? name) : name;
}

/** A title for an NFA that lists `items`, or "" if none of them has a description or a link. */
export function suggestTitle(items: Item[]): string {
  const names = items.filter(({ description, itemUrl }) => description || itemUrl).map(shortenName);
  return truncateText(summarizeNames(names) ?? "", MAX_LENGTH);
}
