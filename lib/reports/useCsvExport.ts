import { useMutation } from "@tanstack/react-query";
import { announce } from "../announce";
import { toFailure } from "../commands/failure";
import { shareCsv } from "../device/sharing";

interface CsvFile {
  name: string;
  csv: string;
}

function describeExportError(error: unknown): string {
  const { reason, message, help } = toFailure(error);
  if (reason === "unconfirmed") return "Could not export the file. Try again.";
  return help ? `${message}. ${help}` : message;
}

/** Creates a file and opens the share sheet with it. A failure is announced. */
export function useCsvExport(createFile: () => Promise<CsvFile>) {
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const { name, csv } = await createFile();
      await shareCsv(name, csv);
    },
    onError: (error) => announce(describeExportError(error), "error"),
  });
  return { exportFile: () => mutate(), isPending };
}
