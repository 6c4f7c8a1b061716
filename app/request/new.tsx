import { useLocalSearchParams } from "expo-router";
import { RequestFormScreen } from "../../components/raising/RequestFormScreen";

export default function NewRequest() {
  const { nfa, copy } = useLocalSearchParams<{ nfa?: string; copy?: string }>();
  return <RequestFormScreen nfaId={nfa} copyId={copy} />;
}
