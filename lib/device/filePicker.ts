import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

/** The bytes of a file that the user picks, or null if they cancel. `checkSize` may throw before it is read. */
export async function pickFileBytes(checkSize: (byteCount: number) => void): Promise<Uint8Array | null> {
  // No MIME filter: Android's providers report a CSV file under many types.
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  const cachedCopy = new File(asset.uri);
  try {
    checkSize(cachedCopy.size);
    return await cachedCopy.bytes();
  } finally {
    cachedCopy.delete();
  }
}
