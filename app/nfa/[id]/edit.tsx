import { useLocalSearchParams } from "expo-router";
import { NfaFormScreen } from "../../../components/raising/NfaFormScreen";

export default function EditNfa() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NfaFormScreen editId={id} />;
}
