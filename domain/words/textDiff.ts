import { diffArrays } from "diff/lib/diff/array.js";

export interface TextSegment {
  type: "unchanged" | "removed" | "added";
  text: string;
}

const SPACE: TextSegment = { type: "unchanged", text: " " };

const CONTEXT_TOKEN_COUNT = 3;
// The algorithm's time grows with the square of the edit count.
const MAX_EDIT_COUNT = 200;

/** Shortens a run of unchanged `tokens` to the context of the edits before and after it. */
function elideTokens(tokens: string[], hasEditBefore: boolean, hasEditAfter: boolean): string[] {
  const leadingTokens = hasEditBefore ? tokens.slice(0, CONTEXT_TOKEN_COUNT) : [];
  const trailingTokens = hasEditAfter ? tokens.slice(-CONTEXT_TOKEN_COUNT) : [];
  const elidedTokens = [...leadingTokens, "…", ...trailingTokens];
  return elidedTokens.length < tokens.length ? elidedTokens : tokens;
}

function diffTokens(oldTokens: string[], newTokens: string[], separator: string): TextSegment[] {
  // A text with over two thirds of its tokens edited reads better whole than interleaved with its old version.
  const maxEditLength = Math.min(MAX_EDIT_COUNT, ((oldTokens.length + newTokens.length) * 2) / 3);
  const runs = diffArrays(oldTokens, newTokens, { maxEditLength });
  if (!runs) {
    return [
      { type: "removed", text: oldTokens.join(separator) },
      { type: "added", text: newTokens.join(separator) },
    ];
  }
  return runs.map(({ added, removed, value }, index) => {
    if (added || removed) return { type: added ? "added" : "removed", text: value.join(separator) };
    return { type: "unchanged", text: elideTokens(value, index > 0, index < runs.length - 1).join(separator) };
  });
}

const splitWords = (text: string) => text.match(/\S+/g) ?? [];

const splitLink = (link: string) => link.split(/(?=[/?&#])/);

/** The words that differ between two texts, with a few words of context around each. White space is ignored. */
export const diffWords = (oldText: string, newText: string) =>
  diffTokens(splitWords(oldText), splitWords(newText), " ").flatMap((segment, index) =>
    index === 0 ? segment : [SPACE, segment],
  );

/** Like `diffWords`, for a link's host, path segments and parameters. */
export const diffLinks = (oldLink: string, newLink: string) => diffTokens(splitLink(oldLink), splitLink(newLink), "");
