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

function splitShareText(text: string) {
  const whole = normalizeLink(text);
  if (isHttpsLink(whole)) return { link: whole, words: "" };
  const found = LINK_IN_TEXT.exec(text);
  const link = stripTrailingPunctuation(normalizeLink(found?.[1] ?? ""));
  if (!found || !isHttpsLink(link)) return null;
  const around = [text.slice(0, found.index), text.slice(found.index + found[0].length)];
  return { link, words: around.map(trimText).filter(Boolean).join(" ") };
}

interface Described {
  description: string;
  itemUrl: string;
}

/**
 * Sorts a marketplace's share text ("Wireless mouse https://…"), found in either field, into description and link.
 * What the other field already holds is never overwritten.
 */
export function sortShareText({ description, itemUrl }: Described): Described {
  const inLink = splitShareText(itemUrl);
  // With two links there is no telling which is meant, so the text stays for validation to reject.
  if (inLink && LINK_IN_TEXT.test(inLink.words)) return { description, itemUrl };
  if (inLink) return { description: trimText(description) ? description : inLink.words, itemUrl: inLink.link };
  const inDescription = trimText(itemUrl) ? null : splitShareText(description);
  return inDescription ? { description: inDescription.words, itemUrl: inDescription.link } : { description, itemUrl };
}
