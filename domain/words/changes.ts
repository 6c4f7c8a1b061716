import { getLineFieldChanges, type Change, type FieldChange, type LineChange, type Value } from "../changes";
import { formatDay } from "../days";
import { getHost } from "../links";
import type { Line, Role } from "../model";
import { formatRupees } from "../money";
import { groupDigits } from "../text";
import { truncateText } from "./excerpts";
import { fieldLabels, roleLabels } from "./labels";
import { diffLinks, diffWords, type TextSegment } from "./textDiff";

/** One change as people read it. A side is null where there was, or is, nothing. */
export interface ChangeDescription {
  label: string;
  from: string | null;
  to: string | null;
  /** For a text or a link that was edited: where the two sides differ. */
  segments?: TextSegment[];
}

type LineReference = NonNullable<FieldChange["line"]>;

const MAX_LINE_NAME_LENGTH = 32;
const MAX_DIFFERENCE_LENGTH = 20;

const diffByField: Record<string, typeof diffWords | undefined> = {
  title: diffWords,
  justification: diffWords,
  requirementDetails: diffWords,
  description: diffWords,
  itemUrl: diffLinks,
};

export const getLineName = (line: Pick<Line, "description" | "itemUrl">) =>
  line.description || (line.itemUrl ? `Item on ${getHost(line.itemUrl)}` : "Unnamed item");

/** "3 × ₹250.00" */
export const formatLinePrice = ({ quantity, unitEstimatePaise }: Pick<Line, "quantity" | "unitEstimatePaise">) =>
  quantity === null || unitEstimatePaise === null
    ? "Not priced yet"
    : `${groupDigits(quantity)} × ${formatRupees(unitEstimatePaise)}`;

/** The shortened name of `line`. If another of `lines` shortens alike, the differing words and its number follow. */
function formatLineLabel(line: LineReference, lines: Line[]): string {
  const name = getLineName(line);
  const shortName = truncateText(name, MAX_LINE_NAME_LENGTH);
  const similarNames = lines
    .filter(({ id }) => id !== line.id)
    .map(getLineName)
    .filter((otherName) => truncateText(otherName, MAX_LINE_NAME_LENGTH) === shortName);
  if (similarNames.length === 0) return shortName;

  const wordSets = similarNames.map((otherName) => new Set(otherName.split(" ")));
  const differingWords = name.split(" ").filter((word) => wordSets.some((words) => !words.has(word)));
  const difference = truncateText(differingWords.join(" "), MAX_DIFFERENCE_LENGTH);
  return [shortName, difference, `(line ${line.position + 1})`].filter(Boolean).join(" ");
}

function formatValue(field: string, value: Value): string | null {
  if (value === null || value === "") return null;
  if (typeof value === "boolean") return value ? "Yes" : "No";
  if (typeof value === "number") return field.endsWith("Paise") ? formatRupees(value) : groupDigits(value);
  if (Array.isArray(value)) return value.map((role) => roleLabels[role as Role]).join(", ") || null;
  return /(Date|Until)$/.test(field) ? formatDay(value) : value;
}

function describeFieldChange(change: FieldChange, lines: Line[]): ChangeDescription {
  const { field, names, line } = change;
  if (field === "lineOrder") return { label: "Lines", from: null, to: "Put in another order" };

  const labels: Record<string, string> = fieldLabels;
  const fieldLabel = labels[field] ?? "Other details";
  const label = line ? `${formatLineLabel(line, lines)}: ${fieldLabel.toLowerCase()}` : fieldLabel;
  const { from, to } = names ?? { from: formatValue(field, change.from), to: formatValue(field, change.to) };
  const segments = from !== null && to !== null ? diffByField[field]?.(from, to) : undefined;
  if (segments?.length === 1) return { label, from: null, to: "Only the spacing changed" };
  return { label, from, to, segments };
}

function describeLineChange({ from, to, position }: LineChange, lines: Line[]): ChangeDescription[] {
  if (!to) return from ? [{ label: `Removed ${getLineName(from)}`, from: formatLinePrice(from), to: null }] : [];
  if (!from) return [{ label: `Added ${getLineName(to)}`, from: null, to: formatLinePrice(to) }];
  return getLineFieldChanges(from, to, position).map((change) => describeFieldChange(change, lines));
}

/** `lines` are the record's, from which a changed line must be told apart. */
export const describeChanges = (changes: Change[], lines: Line[] = []) =>
  changes.flatMap((change) =>
    change.type === "line" ? describeLineChange(change, lines) : [describeFieldChange(change, lines)],
  );
