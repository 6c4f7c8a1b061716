import { lengths } from "../limits";
import { parsePrice, parseQuantity } from "./figures";
import type { PastedLine } from "./model";

// The patterns expect single spaces. Each captures its figure, and matches the text that is removed with it.
const NUMBER = String.raw`(\d(?:[\d,.]*\d)?)`;
const CURRENCY = String.raw`(?:₹|\b(?:rs|inr))\.? ?`;
const EACH = String.raw` ?(?:each|ea\.?|(?:per |\/ ?)(?:pc|piece|unit|no))`;
const PRICE_END = String.raw`(?=$|[,;)] |\)$| [-–—(] ?\D| [x×] ?\d| qty)`;

const UNIT_PRICES = [
  new RegExp(String.raw`@ ?(?:${CURRENCY})?${NUMBER}(?:\/-| ?rs\.?)?(?:${EACH})?${PRICE_END}`, "i"),
  new RegExp(String.raw`(?:\bat )?${CURRENCY}${NUMBER}(?:\/-)?${EACH}${PRICE_END}`, "i"),
  new RegExp(String.raw`(?:\bat)? ${NUMBER}(?:\/-| ?rs\.?)${EACH}${PRICE_END}`, "i"),
  new RegExp(String.raw`(?:\bat|,| [-–—]) ${NUMBER} each${PRICE_END}`, "i"),
];

/** "Mouse - ₹899". Beside a quantity above 1 or another number, it may be the unit price or the line's total. */
const UNLABELLED_PRICES = [
  new RegExp(String.raw`(?:(?<!\d)[-–—:=]|,| [-–—=]) ?(?:price:? ?)?${CURRENCY}${NUMBER}(?:\/-)?$`, "i"),
  new RegExp(String.raw`(?:,| [-–—=]|:) ${NUMBER}\/-$`),
];
const OTHER_NUMBER = /[₹@]|(?:^| )\d[\d,.]*(?: |$)/;

const QUANTITIES = [
  new RegExp(String.raw`\(?\b(?:qty|quantity) ?[.:=-]? ?${NUMBER}(?: ?(?:nos?|pcs?))?\.?\)?$`, "i"),
  new RegExp(String.raw`(?: |\(|(?<=[a-z])[-:])${NUMBER} ?(?:nos|units?|qty)\.?\)?$`, "i"),
  // "10 no." is a size, as in "stapler pins 10 no."
  / (1) ?no\.?$/i,
  // Not a model ("Poco X5", "x360"), a bus ("PCIe x16") or a dimension ("4 x 3", "2m x 3", "M3 x 10").
  new RegExp(String.raw`(?<!(?:^| )[\d.,"'/]+|PCI-?[eE]| M\d\d?) \(?[x×](?!(?:64|86|360)$)${NUMBER}\)?$`),
  new RegExp(String.raw`(?<!(?:^| )\(?\d\S*| M\d\d?) [xX×] ${NUMBER}$`),
  new RegExp(String.raw`^${NUMBER} ?(?:nos|units)\.? (?:of )?`, "i"),
];

/** In a product's title or beside a word such as "set", these give the size of one pack. */
const QUANTITIES_OR_PACK_SIZES = [
  new RegExp(String.raw`^${NUMBER} ?[x×] (?!\d)`, "i"),
  new RegExp(String.raw`^${NUMBER} ?(?:pcs?|pieces?)\.? (?:of )?`, "i"),
  new RegExp(String.raw`(?: |\(|(?<=[a-z])[-:])${NUMBER} ?(?:pcs?|pieces?)\.?\)?$`, "i"),
];
const PACK_SIZE = /^(?=.*\b(?:set|pack|box|kit)\b).*\d ?(?:pcs?|pieces?)\b/i;
const NUMBER_RANGE = /\b\d+ (?:to|or) \d|(?:^| )\d+ [-–—] \d+ ?(?:nos|pcs|units)/i;

const trimSeparators = (text: string) => text.replace(/^[ ,;:]+|[ ,;:=(–—-]+$/g, "");

/** The first match of `patterns` that has a valid figure, its value, and `text` without it. */
function extractFigure(text: string, patterns: RegExp[], parse: (figure: string) => number | null) {
  for (const pattern of patterns) {
    const [match = "", figure = ""] = pattern.exec(text) ?? [];
    const value = parse(figure);
    if (value === null) continue;
    return { value, match, rest: trimSeparators(text.replace(pattern, "").replace(/ (?= )|\(\)/g, "")) };
  }
  return { value: null, match: "", rest: text };
}

/** Reads "5 x A4 paper @ ₹320". `isProductTitle` is for text that a marketplace wrote, and not the requester. */
export function parseItemText(text: string, isProductTitle: boolean): Omit<PastedLine, "itemUrl"> {
  if (text.length > lengths.description.max) return { description: text, quantity: null, unitEstimatePaise: null };

  const mayBePackSize = isProductTitle || PACK_SIZE.test(text);
  const quantityPatterns = mayBePackSize ? QUANTITIES : [...QUANTITIES, ...QUANTITIES_OR_PACK_SIZES];
  const unitPrice = extractFigure(text, UNIT_PRICES, parsePrice);
  const price = unitPrice.value === null ? extractFigure(text, UNLABELLED_PRICES, parsePrice) : unitPrice;
  const quantity = extractFigure(price.rest, NUMBER_RANGE.test(text) ? [] : quantityPatterns, parseQuantity);

  const isUnlabelled = unitPrice.value === null && price.value !== null;
  const hasOtherNumber = isProductTitle ? quantity.rest.includes("₹") : OTHER_NUMBER.test(quantity.rest);
  if (isUnlabelled && (hasOtherNumber || (quantity.value ?? 1) > 1)) {
    return { description: quantity.rest + price.match, quantity: quantity.value, unitEstimatePaise: null };
  }
  return { description: quantity.rest, quantity: quantity.value, unitEstimatePaise: price.value };
}
