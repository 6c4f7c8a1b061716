import { createURL } from "expo-linking";
import type { AnyRecord } from "../domain/model";
import { formatShareLine } from "../domain/words/shareLine";
import { announce } from "./announce";
import { shareText } from "./device/sharing";
import { paths } from "./paths";

/** Opens the share sheet with one line for whoever acts on `record` next, and its link. */
export function shareRecord(record: AnyRecord) {
  const text = `${formatShareLine(record)}: ${createURL(paths.record(record))}`;
  shareText(text).catch(() => announce(`Could not share ${record.number}`, "error"));
}
