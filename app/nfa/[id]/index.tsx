import { useLocalSearchParams } from "expo-router";
import { RecordScreen } from "../../../components/record/RecordScreen";

export default function NfaDetail() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecordScreen key={id} kind="nfa" id={id} />;
}
