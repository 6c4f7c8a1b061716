import { announce } from "../announce";

/** Desktop browsers have no share sheet. */
export async function shareText(message: string): Promise<void> {
  await navigator.clipboard.writeText(message);
  announce("Copied. Paste it into a message.");
}

export function shareCsv(name: string, csv: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([csv], { type: "text/csv" }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

export function deleteSharedFiles(): void {
  // A download belongs to the browser; the app keeps no copy.
}
