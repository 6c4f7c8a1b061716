import { removeBlanks, removeHiddenMarks, normalizeDigits } from "./text";

// "Order #", "Order ID -", "OrderNo." or a lone "#", but not the start of an ID such as "ORDER-12345".
const LABEL = /^(?:order (?:id|no|number)\b|order(?:id|no|number)?[ #:.]|#)[ #:.-]*/i;
const TYPESET_DASHES = /[\u2010-\u2015\u2212\ufe63\uff0d]/g;

/** An order ID as copied from a marketplace's page or mail: without its label, hidden marks and typeset dashes. */
export const normalizeOrderId = (text: string) =>
  normalizeDigits(removeHiddenMarks(text))
    .split(/\s+/)
    .map(removeBlanks)
    .filter(Boolean)
    .join(" ")
    .replace(TYPESET_DASHES, "-")
    .replace(LABEL, "")
    .replace(/ ?- ?/g, "-")
    .replace(/[.,]$/, "");

/** Order IDs are compared without regard to letter case. */
export const getOrderIdKey = (orderId: string) => orderId.toUpperCase();
