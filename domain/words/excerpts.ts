const CONTEXT_WORD_COUNT = 2;

/** Splits after white space, so that joining the words restores the text. */
const splitWords = (text: string) => text.match(/\S+\s*/g) ?? [];

function countCommonPrefix(a: string[], b: string[]): number {
  const mismatchIndex = a.findIndex((word, index) => word !== b[index]);
  return mismatchIndex === -1 ? a.length : mismatchIndex;
}

/** Both texts, with the words that they share at the start and at the end reduced to a little context. */
export function excerptDifference(from: string, to: string) {
  const fromWords = splitWords(from);
  const toWords = splitWords(to);
  const prefixLength = countCommonPrefix(fromWords, toWords);
  const suffixLength = countCommonPrefix(
    fromWords.slice(prefixLength).reverse(),
    toWords.slice(prefixLength).reverse(),
  );
  const omittedAtStart = Math.max(0, prefixLength - CONTEXT_WORD_COUNT);
  const omittedAtEnd = Math.max(0, suffixLength - CONTEXT_WORD_COUNT);

  function buildExcerpt(words: string[]): string {
    const text = words.slice(omittedAtStart, words.length - omittedAtEnd).join("");
    return `${omittedAtStart > 0 ? "…" : ""}${text.trimEnd()}${omittedAtEnd > 0 ? "…" : ""}`;
  }

  return { from: buildExcerpt(fromWords), to: buildExcerpt(toWords) };
}

/** At most `maxLength` code points, the ellipsis included. */
export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join("")}…` : text;
}
