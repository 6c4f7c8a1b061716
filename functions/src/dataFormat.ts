import { DATA_FORMAT, FORMAT_DOCUMENT_ID, getStoredFormat } from "../../domain/dataFormat";
import { getAllItemsLookup } from "../../domain/lookups/administered";
import { Refusal } from "../../domain/refusals";
import type { Reader } from "./store/reader";
import type { Store } from "./store/store";

export const readDataFormat = async (reader: Reader) =>
  getStoredFormat(await reader.get("settings", FORMAT_DOCUMENT_ID));

export const writeDataFormat = (store: Store) => store.put("settings", { id: FORMAT_DOCUMENT_ID, format: DATA_FORMAT });

/** Refuses to work on documents that are older or newer than this release's. */
export async function checkDataFormat(reader: Reader): Promise<void> {
  if ((await readDataFormat(reader)) !== DATA_FORMAT) throw new Refusal("upgrade-pending");
}

/** Gives a project without users the current format, and checks that of any other. */
export async function initialiseDataFormat(store: Store): Promise<void> {
  const users = await store.find(getAllItemsLookup("users"), 1);
  await (users.length === 0 ? writeDataFormat(store) : checkDataFormat(store));
}
