import { getDocumentAsync } from "expo-document-picker";

/** expo-file-system has no web implementation, so this reads the browser's own `File`. */
export async function pickFileBytes(checkSize: (byteCount: number) => void): Promise<Uint8Array | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset?.file) return null;
  checkSize(asset.file.size);
  return new Uint8Array(await asset.file.arrayBuffer());
}
