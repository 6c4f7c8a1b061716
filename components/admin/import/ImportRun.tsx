import { useMemo } from "react";
import { needsSaving, type ImportPlan } from "../../../domain/import/plan";
import { formatCount, groupDigits, joinWithDots } from "../../../domain/text";
import { toFailure } from "../../../lib/commands/failure";
import { useRowSaving } from "../../../lib/import/useRowSaving";
import { goBack } from "../../../lib/paths";
import { ActionButton } from "../../kit/ActionButton";
import { FailureCallout } from "../../kit/Callout";
import { Caption, Card, HStack } from "../../kit/layout";
import { Page } from "../../kit/Page";
import { Txt } from "../../kit/Txt";
import { BatchProgress } from "./BatchProgress";
import { ImportPreview } from "./ImportPreview";
import { PasswordLinksCard } from "./PasswordLinksCard";
import { PlannedRowList } from "./PlannedRowList";

type RowSaving = ReturnType<typeof useRowSaving>;

function summarizeResults({ rows }: ImportPlan, results: RowSaving["results"]) {
  const settledRows = rows.flatMap((row) => (needsSaving(row) ? (results.get(row) ?? []) : row));
  const savedRows = settledRows.filter(needsSaving);
  const addedRows = savedRows.filter(({ status }) => status === "new");
  const faultyRows = settledRows.filter(({ status }) => status === "faulty");
  return {
    faultyRows,
    addedEmails: addedRows.flatMap(({ command }) => (command.name === "setUpUser" ? command.fields.email : [])),
    summary: joinWithDots(
      `${groupDigits(addedRows.length)} added`,
      `${groupDigits(savedRows.length - addedRows.length)} changed`,
      faultyRows.length > 0 && `${groupDigits(faultyRows.length)} faulty`,
    ),
  };
}

function ImportProgress({ plan, saving, rowCount }: { plan: ImportPlan; saving: RowSaving; rowCount: number }) {
  const { faultyRows, addedEmails, summary } = useMemo(
    () => summarizeResults(plan, saving.results),
    [plan, saving.results],
  );
  const endLabel = saving.processedCount === rowCount ? "Finished" : "Stopped";

  return (
    <PlannedRowList rows={faultyRows}>
      <Card gap="s">
        <BatchProgress
          label={saving.isPending ? "Importing" : endLabel}
          count={saving.processedCount}
          totalCount={rowCount}
        />
        <Txt as="detail">
          {saving.isPending ? "Keep this screen open. You can stop, and import the same file again later." : summary}
        </Txt>
      </Card>
      <FailureCallout failure={saving.error && toFailure(saving.error)} />
      {addedEmails.length > 0 && <PasswordLinksCard emails={addedEmails} />}
      {faultyRows.length > 0 && <Caption>Not imported</Caption>}
    </PlannedRowList>
  );
}

/** The preview of `plan`, and after Import its progress and result. */
export function ImportRun({ title, plan, onStartOver }: { title: string; plan: ImportPlan; onStartOver: () => void }) {
  const saving = useRowSaving();
  const rowsToSave = useMemo(() => plan.rows.filter(needsSaving), [plan]);
  const remainingCount = rowsToSave.length - saving.processedCount;

  const footer = saving.isPending ? (
    <ActionButton label="Stop" onPress={saving.stop} />
  ) : (
    <HStack wrap>
      <ActionButton fill label="Start over" onPress={onStartOver} />
      {remainingCount === 0 ? (
        <ActionButton fill variant="primary" label="Done" onPress={goBack} />
      ) : (
        <ActionButton
          online
          fill
          variant="primary"
          label={saving.isIdle ? `Import ${formatCount(remainingCount, "row")}` : "Continue"}
          onPress={() => saving.start(rowsToSave)}
        />
      )}
    </HStack>
  );

  return (
    <Page title={title} footer={footer}>
      {saving.isIdle ? (
        <ImportPreview plan={plan} />
      ) : (
        <ImportProgress plan={plan} saving={saving} rowCount={rowsToSave.length} />
      )}
    </Page>
  );
}
