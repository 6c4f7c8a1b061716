import { tidy, withoutBlanks } from "./text";

const LABEL = /^order(?:\s*(?:id|no\.?|number))?[\s\u200e\u200f#:]+/i;

/** An order ID as copied from a marketplace's page or mail: without its label, hidden marks and typeset dashes. */
export const tidyOrderId = (text: string) =>
  tidy(text)
    .replace(LABEL, "")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .split(/\s+/)
    .map(withoutBlanks)
    .join(" ")
    .replace(/ ?- ?/g, "-");

/** Order IDs are compared without regard to letter case. */
export const orderIdKey = (orderId: string) => orderId.toUpperCase();
