import { trimText } from "./text";

// No user name before the host: "https://shop.example@elsewhere.example" would be shown as one site and open another.
const HTTPS_LINK = /^https:\/\/((?:[a-z0-9-]{1,63}\.){1,126}[a-z][a-z0-9-]{1,62})(?::\d{1,5})?(?:[/?#]\S*)?$/i;
// Not after "=" or "/", where it is a part of some other link.
const LINK_IN_TEXT = /[([<"'“‘]?(?<![=/])(https:\/\/[^\s<>"“”]+)(?:[>"”][.,;!?।]*)?/i;
const UP_TO_PUNCTUATION = /^.*[^.,;:!?।)\]'’]/;

export const isHttpsLink = (text: string) => HTTPS_LINK.test(text);

/** Phone keyboards capitalise the first letter. The path's case matters, so it stays. */
export const normalizeLink = (text: string) => trimText(text).replace(/^https:/i, "https:");

export const getHost = (link: string) => (HTTPS_LINK.exec(link)?.[1] ?? link).toLowerCase().replace(/^www\./, "");

/** Leaves out the sentence's own punctuation, but keeps a bracket that the link opened. */
function stripTrailingPunctuation(found: string) {
  const link = UP_TO_PUNCTUATION.exec(found)?.[0] ?? "";
  const closesBracket = found[link.length] === ")" && link.lastIndexOf("(") > link.lastIndexOf(")");
  return closesBracket ? `${link})` : link;
}

/** The first link in `text`, and the words around it. */
export function splitShareText(text: string) {
  const whole = normalizeLink(text);
  if (isHttpsLink(whole)) return { link: whole, words: "" };
  const found = LINK_IN_TEXT.exec(text);
  const link = stripTrailingPunctuation(normalizeLink(found?.[1] ?? ""));
  if (!found || !isHttpsLink(link)) return null;
  const around = [text.slice(0, found.index), text.slice(found.index + found[0].length)];
  return { link, words: around.map(trimText).filter(Boolean).join(" ") };
}

// What marketplace apps put around a product's name when it is shared.
const MARKETPLACE = String.raw`(?:amazon(?:\.in|\.com)?|flipkart|meesho|myntra)`;
const SHARE_SENTENCE = new RegExp(
  String.raw`^(?:hey[,!]? )?(?:take a look at|check out) this (?:(?:product|item) |(.*) )?on ${MARKETPLACE}[.!:]?$`,
  "i",
);
const SHARE_PREFIX = new RegExp(
  String.raw`^(?:check this out(?: on ${MARKETPLACE})?[.!:]?|(?:limited[- ]time )?deal(?: of the day)?:|(?:learn more|link):) ?`,
  "i",
);

export const removeSharePhrases = (words: string) => words.replace(SHARE_SENTENCE, "$1").replace(SHARE_PREFIX, "");

// The path segment before Amazon's "/dp/" or Flipkart's "/p/itm".
const PRODUCT_SLUG = /^https:\/\/[^/?#]+(?:\/dl|\/-\/\w\w)?\/([^/?#]{4,300})\/(?:dp\/|p\/itm)/i;

/** The product's name as the path of `link` spells it, or "" if the path has none. */
export function getNameFromLink(link: string): string {
  const slug = PRODUCT_SLUG.exec(link)?.[1] ?? "";
  try {
    return trimText(decodeURIComponent(slug).replace(/-+/g, " "));
  } catch {
    return "";
  }
}

interface Described {
  description: string;
  itemUrl: string;
}

/** The product that a marketplace's share text names, in its words or else in its link. Null unless it has one link. */
export function parseShareText(text: string): Described | null {
  const parts = splitShareText(text);
  if (!parts || LINK_IN_TEXT.test(parts.words)) return null;
  const name = removeSharePhrases(parts.words.replace(/\s+/g, " "));
  return { description: name || getNameFromLink(parts.link), itemUrl: parts.link };
}

/**
 * Sorts a marketplace's share text ("Wireless mouse https://…"), found in either field, into description and link.
 * What the other field already holds is never overwritten.
 */
export function sortShareText({ description, itemUrl }: Described): Described {
  const inLink = parseShareText(itemUrl);
  if (inLink) return trimText(description) ? { description, itemUrl: inLink.itemUrl } : inLink;
  const inDescription = trimText(itemUrl) ? null : parseShareText(description);
  return inDescription ?? { description, itemUrl };
}
