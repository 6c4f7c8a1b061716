import type { Line } from "./model";
import { foldText } from "./text";

export type Item = Pick<Line, "description" | "itemUrl">;

// Amazon's ASIN in the path, or Flipkart's `pid` in the query.
const PRODUCT_ID = /^[^?#]*\/(?:dp|gp\/product|gp\/aw\/d)\/([a-z\d]{10})(?:[/?#]|$)|[?&]pid=([a-z\d]{16})(?:[&#]|$)/i;
// A point or a slash between digits stays, so that "1.5 m" differs from "15 m".
const SPACING_AND_PUNCTUATION = /(?!(?<=\d)[./]\d)[\p{P}\s|]/gu;

export function getProductId(itemUrl: string | null): string | null {
  const match = PRODUCT_ID.exec(itemUrl ?? "");
  return (match?.[1] ?? match?.[2])?.toUpperCase() ?? null;
}

/**
 * The terms that an item is stored under, and the terms that find the same item. An item with a product ID does not
 * query the descriptions of others that have one, because different product IDs are never the same item.
 */
function getItemTerms({ description, itemUrl }: Item): { stored: string[]; query: string[] } {
  const productId = getProductId(itemUrl);
  const text = foldText(description).replace(SPACING_AND_PUNCTUATION, "");
  const textWithId = text ? [`text-with-id:${text}`] : [];
  const textWithoutId = text ? [`text:${text}`] : [];
  if (productId) return { stored: [`id:${productId}`, ...textWithId], query: [`id:${productId}`, ...textWithoutId] };

  const stored = itemUrl ? [`link:${itemUrl}`, ...textWithoutId] : textWithoutId;
  return { stored, query: [...stored, ...textWithId] };
}

/** The same product ID, the same link, or descriptions that differ only in letter case, spacing and punctuation. */
export function isSameItem(a: Item, b: Item): boolean {
  const { stored } = getItemTerms(b);
  return getItemTerms(a).query.some((term) => stored.includes(term));
}

/** 32-bit FNV-1a. Records store the result, so a change to it or to the terms needs a migration. */
function hashTerm(term: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < term.length; index++) hash = Math.imul(hash ^ term.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(36);
}

/** The value of a record's `itemKeys`. */
export const getItemKeys = (items: Item[]) => [
  ...new Set(items.flatMap((item) => getItemTerms(item).stored.map(hashTerm))),
];

/** A record that holds `item` has one of these in its `itemKeys`. Hashes can collide, so confirm with `isSameItem`. */
export const getItemQueryKeys = (item: Item) => getItemTerms(item).query.map(hashTerm);
