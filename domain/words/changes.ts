import { getFieldChanges, type Change, type FieldChange, type LineChange, type Value } from "../changes";
import { formatDay } from "../days";
import { getHost } from "../links";
import type { Line, Role } from "../model";
import { formatRupees } from "../money";
import { groupDigits } from "../text";
import { excerptDifference, truncateText } from "./excerpts";
import { fieldLabels, roleLabels } from "./labels";

/** One change as people read it. A side is null where there was, or is, nothing. */
export interface ChangeWords {
  label: string;
  from: string | null;
  to: string | null;
}

const LINE_FIELDS = ["description", "itemUrl", "quantity", "unitEstimatePaise"] as const;
const LONG_TEXT_FIELDS = ["justification", "requirementDetails"];
const MAX_LINE_LABEL_LENGTH = 32;

export const getLineName = (line: Line) =>
  line.description || (line.itemUrl ? `Item on ${getHost(line.itemUrl)}` : "Unnamed item");

/** "3 × ₹250.00" */
export const formatLinePrice = ({ quantity, unitEstimatePaise }: Line) =>
  quantity === null || unitEstimatePaise === null
    ? "Not priced yet"
    : `${groupDigits(quantity)} × ${formatRupees(unitEstimatePaise)}`;

function valueWords(field: string, value: Value): string | null {
  if (value === null || value === "") return null;
  if (typeof value === "boolean") return value ? "Yes" : "No";
  if (typeof value === "number") return field.endsWith("Paise") ? formatRupees(value) : groupDigits(value);
  if (Array.isArray(value)) return value.map((role) => roleLabels[role as Role]).join(", ") || null;
  return /(Date|Until)$/.test(field) ? formatDay(value) : value;
}

function fieldWords({ field, from, to, names }: FieldChange): ChangeWords {
  if (field === "lineOrder") return { label: "Lines", from: null, to: "Put in another order" };
  const labels: Record<string, string> = fieldLabels;
  const label = labels[field] ?? "Other details";
  if (LONG_TEXT_FIELDS.includes(field) && from && to) return { label, ...excerptDifference(String(from), String(to)) };
  return {
    label,
    ...(names ?? { from: valueWords(field, from), to: valueWords(field, to) }),
  };
}

function lineWords({ from, to }: LineChange): ChangeWords[] {
  if (!to) return from ? [{ label: `Removed ${getLineName(from)}`, from: formatLinePrice(from), to: null }] : [];
  if (!from) return [{ label: `Added ${getLineName(to)}`, from: null, to: formatLinePrice(to) }];
  return getFieldChanges(from, to, LINE_FIELDS)
    .map(fieldWords)
    .map((words) => ({
      ...words,
      label: `${truncateText(getLineName(to), MAX_LINE_LABEL_LENGTH)}: ${words.label.toLowerCase()}`,
    }));
}

export const describeChanges = (changes: Change[]) =>
  changes.flatMap((change) => (change.type === "line" ? lineWords(change) : [fieldWords(change)]));
