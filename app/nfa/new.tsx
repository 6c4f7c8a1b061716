import { useLocalSearchParams } from "expo-router";
import { NfaFormScreen } from "../../components/raising/NfaFormScreen";

export default function NewNfa() {
  const { copy } = useLocalSearchParams<{ copy?: string }>();
  return <NfaFormScreen copyId={copy} />;
}
