import { trimText } from "../text";

const ENDS_WITH_PUNCTUATION = /[.!?।…:;,]["'”’)]?$/;

/** Whether `text` holds `reason` as a sentence. */
export const hasReason = (text: string, reason: string) => text.includes(`${reason}.`);

/** Appends `reason` as a sentence of its own. */
export function addReason(text: string, reason: string): string {
  const trimmedText = trimText(text);
  if (trimmedText === "") return `${reason}.`;
  return `${trimmedText}${ENDS_WITH_PUNCTUATION.test(trimmedText) ? "" : "."} ${reason}.`;
}

export const removeReason = (text: string, reason: string) =>
  trimText(text.replace(`${reason}. `, "").replace(`${reason}.`, ""));
