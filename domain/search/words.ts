import { lengths } from "../limits";
import { foldText, normalizeDigits } from "../text";

const MAX_WORD_LENGTH = lengths.orderId.max;

/** Latin accents only, so that "nescafe" finds "Nescafé". The vowel signs of Indian scripts stay. */
const removeAccents = (text: string) => text.normalize("NFD").replace(/[\u0300-\u036f]/g, "");

/** Splits at white space, and each token at its punctuation: "USB-C hub" gives [["usb", "c"], ["hub"]]. */
export function splitTokens(text: string): string[][] {
  return removeAccents(normalizeDigits(foldText(text)))
    .split(" ")
    .map((token): string[] => token.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [])
    .filter((parts) => parts.length > 0);
}

export const joinParts = (parts: string[]) => Array.from(parts.join("")).slice(0, MAX_WORD_LENGTH).join("");

/** From the first code point to the whole of `word`. */
export function getPrefixes(word: string): string[] {
  let prefix = "";
  return Array.from(word, (character) => (prefix += character));
}

/**
 * Every word that finds one of `texts`, at most `maxCount`. Whole words come first, then their prefixes, then
 * neighbouring words joined, by which "usb-c" finds "USB C".
 */
export function getSearchableWords(texts: string[], maxCount: number): string[] {
  const tokensByText = texts.map(splitTokens);
  const wholeWords = tokensByText
    .flat()
    .flatMap((parts) => parts.flatMap((part, index) => [joinParts([part]), joinParts(parts.slice(index))]));
  const uniqueWords = [...new Set(wholeWords)].slice(0, maxCount);
  const joinedPairs = tokensByText.flatMap((tokens) =>
    tokens.map((_, index) => joinParts(tokens.slice(index, index + 2).flat())),
  );
  return [...new Set([...uniqueWords, ...uniqueWords.flatMap(getPrefixes), ...joinedPairs])].slice(0, maxCount);
}
