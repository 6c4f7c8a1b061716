import { useMutation } from "@tanstack/react-query";
import type { PropsWithChildren } from "react";
import type { ReportFilters } from "../../domain/schemas/reports";
import { announce } from "../../lib/announce";
import { shareCsv } from "../../lib/device/sharing";
import { ActionButton } from "../kit/ActionButton";
import { HStack, Card } from "../kit/layout";
import { Txt } from "../kit/Txt";

interface Props extends PropsWithChildren {
  title: string;
  /** How the section's figures are calculated. */
  definition?: string;
  filters: ReportFilters;
  createCsv: () => string | Promise<string>;
  /** True if `createCsv` calls the server. */
  requiresNetwork?: boolean;
}

/** One report, with the button that exports it. */
export function ReportSection({ title, definition, filters, createCsv, requiresNetwork, children }: Props) {
  const fileName = `${title.toLowerCase().replace(/\W+/g, "-")}_${filters.from}_${filters.to}.csv`;
  const csvExport = useMutation({
    mutationFn: async () => shareCsv(fileName, await createCsv()),
    onError: () => announce("Could not export the file. Try again.", "error"),
  });

  return (
    <Card gap="s" role="region" aria-label={title}>
      <HStack>
        <Txt as="lead" role="heading" aria-level={2} fill>
          {title}
        </Txt>
        <ActionButton
          small
          icon="share"
          label="CSV"
          accessibilityLabel={`Export ${title.toLowerCase()} as CSV`}
          online={requiresNetwork}
          loading={csvExport.isPending}
          onPress={() => csvExport.mutate()}
        />
      </HStack>
      {children}
      {definition !== undefined && <Txt as="fine">{definition}</Txt>}
    </Card>
  );
}
