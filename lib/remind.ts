import { createURL } from "expo-linking";
import type { AnyRecord } from "../domain/model";
import { announce } from "./announce";
import { shareText } from "./device/sharing";
import { paths } from "./paths";

export function remind(record: AnyRecord) {
  const line = `${record.number}, “${record.title}”, is waiting for your approval: ${createURL(paths.record(record))}`;
  shareText(line).catch(() => announce("Could not share the reminder", "error"));
}
