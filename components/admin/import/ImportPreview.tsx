import { useState } from "react";
import type { ImportPlan, PlannedRow } from "../../../domain/import/plan";
import { formatCount, groupDigits } from "../../../domain/text";
import { Callout } from "../../kit/Callout";
import { ChipGroup, ChoiceChip } from "../../kit/ChoiceChip";
import { Txt } from "../../kit/Txt";
import { PlannedRowList, rowStatusBadges } from "./PlannedRowList";

const hasWarnings = (row: PlannedRow) => row.status !== "faulty" && row.warnings.length > 0;

/** The rows under each chip. "All" starts with the rows that need a second look. */
function groupRows(rows: PlannedRow[]) {
  const faultyRows = rows.filter((row) => row.status === "faulty");
  const otherRows = rows.filter((row) => row.status !== "faulty" && !hasWarnings(row));
  return [
    { label: "All", rows: [...faultyRows, ...rows.filter(hasWarnings), ...otherRows] },
    ...Object.entries(rowStatusBadges).map(([status, { label }]) => ({
      label,
      rows: rows.filter((row) => row.status === status),
    })),
    { label: "To check", rows: rows.filter(hasWarnings) },
  ].filter((group) => group.rows.length > 0);
}

/** One line for each distinct warning, such as "Grants Buyer: 2 rows". */
function summarizeWarnings(rows: PlannedRow[]): string {
  const counts = new Map<string, number>();
  for (const warning of rows.flatMap((row) => (row.status === "faulty" ? [] : row.warnings))) {
    counts.set(warning, (counts.get(warning) ?? 0) + 1);
  }
  return Array.from(counts, ([warning, count]) => `${warning}: ${formatCount(count, "row")}`).join("\n");
}

export function ImportPreview({ plan: { rows, unusedHeadings } }: { plan: ImportPlan }) {
  const [selectedLabel, setSelectedLabel] = useState("All");
  const groups = groupRows(rows);
  const warningSummary = summarizeWarnings(rows);

  return (
    <PlannedRowList rows={groups.find(({ label }) => label === selectedLabel)?.rows ?? rows}>
      <Txt as="detail">
        Nothing is saved yet.{unusedHeadings.length > 0 && ` Columns not used: ${unusedHeadings.join(", ")}.`}
      </Txt>
      {warningSummary !== "" && <Callout icon="shield" message="Check before importing" help={warningSummary} />}
      <ChipGroup label="Rows to show">
        {groups.map((group) => (
          <ChoiceChip
            key={group.label}
            label={`${group.label} ${groupDigits(group.rows.length)}`}
            selected={group.label === selectedLabel}
            onPress={() => setSelectedLabel(group.label)}
          />
        ))}
      </ChipGroup>
    </PlannedRowList>
  );
}
