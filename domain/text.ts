// Marks of direction, joining and hyphenation, and the placeholder that dictation on iOS leaves behind.
const HIDDEN = String.raw`\u00ad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f\ufeff\ufffc`;
const BLANK = String.raw`\s\x00-\x1f\x7f-\x9f\u115f\u1160\u2800\u3164\uffa0${HIDDEN}`;
// These shape the character before them: a last letter in Malayalam or Marathi, or an emoji.
const SHAPING_MARK = String.raw`(?<![ -~])[\u200c\u200d\ufe0f]`;
const FIRST_TO_LAST_VISIBLE = new RegExp(`[^${BLANK}](?:[^]*[^${BLANK}])?(?:${SHAPING_MARK})?`);
const BLANKS = new RegExp(`[${BLANK}]+`, "g");
const HIDDEN_MARKS = new RegExp(`[${HIDDEN}]+`, "g");

/** Trims white space, and the invisible marks that come along with pasted text. */
export const trimText = (text: string) => FIRST_TO_LAST_VISIBLE.exec(text)?.[0] ?? "";

export const removeBlanks = (text: string) => text.replace(BLANKS, "");

export const removeHiddenMarks = (text: string) => text.replace(HIDDEN_MARKS, "");

export const countCodePoints = (text: string) => Array.from(trimText(text)).length;

/** The form in which two spellings of one name are equal. */
export const foldText = (text: string) =>
  removeHiddenMarks(trimText(text)).normalize("NFKC").toLowerCase().replace(BLANKS, " ");

/** Indian and full-width keyboards have digits of their own; each script's zero ends in 6 or 0 in hexadecimal. */
export const normalizeDigits = (text: string) =>
  text
    .replace(/[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g, (digit) => String((digit.charCodeAt(0) - 6) % 16))
    .replace(/[０-９]/g, (digit) => String(digit.charCodeAt(0) % 16));

/** Indian grouping, done here because phones format numbers through their own settings. */
export const groupDigits = (whole: number) => String(whole).replace(/\B(?=(\d\d)*\d{3}$)/g, ",");

export const formatCount = (count: number, one: string, many = `${one}s`) =>
  `${groupDigits(count)} ${count === 1 ? one : many}`;

export const joinWithDots = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(" · ");
