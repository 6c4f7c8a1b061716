import type { Line } from "../model";

/** A figure that the text does not state clearly is null, and its text stays in `description`. */
export type PastedLine = Omit<Line, "id">;

export interface PastedList {
  lines: PastedLine[];
  /** The text that is in no line, such as titles, headings, greetings and totals. */
  skippedRows: string[];
}
