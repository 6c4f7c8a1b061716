import { tidy } from "./text";

// No user name before the host: "https://shop.example@elsewhere.example" would be shown as one site and open another.
const HTTPS_LINK = /^https:\/\/((?:[a-z0-9-]+\.)+[a-z][a-z0-9-]+)(?::\d{1,5})?(?:[/?#]\S*)?$/i;
const LINK_IN_TEXT = /[(<"]?(https:\/\/\S*[^\s.,;!)>"])[.,;!)>"]*/i;

export const isHttpsLink = (text: string) => HTTPS_LINK.test(text);

/** Phone keyboards capitalise the first letter. The path's case matters, so it stays. */
export const tidyLink = (text: string) => tidy(text).replace(/^https:/i, "https:");

export const hostOf = (link: string) => (HTTPS_LINK.exec(link)?.[1] ?? link).toLowerCase().replace(/^www\./, "");

function splitShareText(text: string) {
  const found = LINK_IN_TEXT.exec(text);
  const link = tidyLink(found?.[1] ?? "");
  if (!found || !isHttpsLink(link)) return null;
  const around = [text.slice(0, found.index), text.slice(found.index + found[0].length)];
  return { link, words: around.map(tidy).filter(Boolean).join(" ") };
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
  if (inLink) return { description: tidy(description) ? description : inLink.words, itemUrl: inLink.link };
  const inDescription = tidy(itemUrl) ? null : splitShareText(description);
  return inDescription ? { description: inDescription.words, itemUrl: inDescription.link } : { description, itemUrl };
}
