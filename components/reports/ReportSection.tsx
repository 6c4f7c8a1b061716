import type { PropsWithChildren } from "react";
import { formatReportFileName } from "../../domain/reports/fileNames";
import type { Report } from "../../domain/reports/model";
import type { ReportFilters } from "../../domain/schemas/reports";
import { useCsvExport } from "../../lib/reports/useCsvExport";
import { ActionButton } from "../kit/ActionButton";
import { HStack, Card } from "../kit/layout";
import { Txt } from "../kit/Txt";

export interface LoadedReport {
  report: Report;
  filters: ReportFilters;
  /** Also updates the screen. */
  refetchReport: () => Promise<Report>;
}

interface Props extends PropsWithChildren {
  title: string;
  /** How the section's figures are calculated. */
  definition?: string;
  source: LoadedReport;
  createCsv: (report: Report) => string | Promise<string>;
}

/** One report and its export. Every export loads the report again, so that the files and the screen agree. */
export function ReportSection({ title, definition, source, createCsv, children }: Props) {
  const { exportFile, isPending } = useCsvExport(async () => {
    const report = await source.refetchReport();
    return { name: formatReportFileName(title, report.departmentName, source.filters), csv: await createCsv(report) };
  });

  return (
    <Card gap="s" role="region" aria-label={title}>
      <HStack>
        <Txt as="lead" role="heading" aria-level={2} fill>
          {title}
        </Txt>
        <ActionButton
          small
          online
          icon="share"
          label="CSV"
          accessibilityLabel={`Export ${title.toLowerCase()} as CSV`}
          loading={isPending}
          onPress={exportFile}
        />
      </HStack>
      {children}
      {definition !== undefined && <Txt as="fine">{definition}</Txt>}
    </Card>
  );
}
