import { removeBlanks, removeHiddenMarks, normalizeDigits } from "./text";

// "Order #", "Order ID -", "OrderNo." or a lone "#", but not the start of an ID such as "ORDER-12345".
const LABEL = /^(?:order (?:id|no|number)\b|order(?:id|no|number)?[ #:.]|#)[ #:.-]*/i;
const TYPESET_DASHES = /[\u2010-\u2015\u2212\ufe63\uff0d]/g;
const ORDER_PAGE_LINK = /(?<!\S)https?:\/\/\S*?[?&]order_?id=([a-z0-9-]+)(?:[&#]\S*)?/gi;
// Not a short run of digits, which is more likely one group of an ID that was typed with spaces.
const WHOLE_ID = /^(?=.*\d)(?!\d{1,9}$)[a-z0-9-]{5,}$/i;

/**
 * An order ID as copied from a marketplace's page or mail: without its label, hidden marks and typeset dashes. From
 * the link of an order's page, it is the `orderID` parameter.
 */
export const normalizeOrderId = (text: string) =>
  normalizeDigits(removeHiddenMarks(text))
    .replace(ORDER_PAGE_LINK, "$1")
    .split(/\s+/)
    .map(removeBlanks)
    .filter(Boolean)
    .join(" ")
    .replace(TYPESET_DASHES, "-")
    .replace(LABEL, "")
    .replace(/ ?- ?/g, "-")
    .replace(/[.,]$/, "");

export const hasSeveralOrderIds = (text: string) =>
  text.split(/[\s,;/&+#]+/).filter((part) => WHOLE_ID.test(part)).length > 1;

/** Order IDs are compared without letter case or dashes. */
export const getOrderIdKey = (orderId: string) => orderId.toUpperCase().replaceAll("-", "");
