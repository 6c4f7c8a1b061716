import { splitShareText } from "../links";

interface LinkSegment {
  text: string;
  /** What a tap on `text` opens. Null for plain text. */
  link: string | null;
}

/** Splits `text` into its https links and the text between them. Joining the segments restores it. */
export function splitAtLinks(text: string): LinkSegment[] {
  return text.split(/(https:\/\/[^\s<>"“”]+)/i).flatMap((part) => {
    // The bracket makes `part` a sentence, whose closing punctuation is no part of its link.
    const link = splitShareText(`(${part}`)?.link;
    if (!link) return { text: part, link: null };
    return [
      { text: part.slice(0, link.length), link },
      { text: part.slice(link.length), link: null },
    ];
  });
}
