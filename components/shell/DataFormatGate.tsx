import { useEffect, type PropsWithChildren } from "react";
import { DATA_FORMAT } from "../../domain/dataFormat";
import { refusals, type UserMessage } from "../../domain/refusals";
import { useDataFormat } from "../../lib/session/useDataFormat";
import { clearCopies } from "../../lib/storage/copies";
import { EmptyState } from "../kit/EmptyState";
import { PageFrame } from "../kit/Page";
import { Scroller } from "../kit/Scroller";

const UPDATE_NEEDED = {
  message: "Update Mohar to continue",
  help: "Your company now uses a newer version. Ask your administrator for it. Your unsent forms are kept.",
};

const UPGRADE_PENDING = {
  message: refusals["upgrade-pending"].message,
  help: "It opens by itself when your administrator has finished. Your records and unsent forms are kept.",
};

function FormatMismatchScreen(notice: UserMessage) {
  // They can hold documents of the other format.
  useEffect(() => void clearCopies(), []);
  return (
    <PageFrame>
      <Scroller style={{ justifyContent: "center" }}>
        <EmptyState icon="refresh-cw" {...notice} />
      </Scroller>
    </PageFrame>
  );
}

/** Shows `children` unless the project's documents are in a format that this app does not read. */
export function DataFormatGate({ children }: PropsWithChildren) {
  const format = useDataFormat();
  if (format === DATA_FORMAT) return children;
  return <FormatMismatchScreen {...(format > DATA_FORMAT ? UPDATE_NEEDED : UPGRADE_PENDING)} />;
}
