/** At most `maxLength` code points, the ellipsis included. */
export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join("")}…` : text;
}

// Bounded, so that a long run without spaces, such as a part number, is still cut and not dropped.
const LAST_WORD_AND_ELLIPSIS = /[\s,;:]+\S{0,12}…$/u;

/** Like `truncateText`, but ends on a whole word. */
export function truncateAtWord(text: string, maxLength: number): string {
  const truncatedText = truncateText(text, maxLength);
  return truncatedText === text ? text : truncatedText.replace(LAST_WORD_AND_ELLIPSIS, "…");
}
