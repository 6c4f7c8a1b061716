import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

const exportsFolder = () => new Directory(Paths.cache, "exports");

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

export async function shareCsv(name: string, csv: string): Promise<void> {
  const file = new File(exportsFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(csv);
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text", dialogTitle: name });
}

export function deleteSharedFiles(): void {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
}
