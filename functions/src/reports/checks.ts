import { canViewReports, type SignIn } from "../../../domain/access";
import { MAX_EXPORT_ROWS } from "../../../domain/limits";
import type { User } from "../../../domain/model";
import { Refusal } from "../../../domain/refusals";
import { checkCaller } from "../checks";
import type { Reader } from "../store/reader";

/** Returns the caller's live user document, which scopes every report. Refuses a caller without a reporting role. */
export async function checkReportCaller(reader: Reader, callerId: string, signIn: SignIn | undefined): Promise<User> {
  const caller = await checkCaller(reader, callerId, signIn);
  if (!canViewReports(caller)) throw new Refusal("not-allowed");
  return caller;
}

export function checkExportSize(rowCount: number): void {
  if (rowCount > MAX_EXPORT_ROWS) throw new Refusal("report-too-large");
}
