import { useLocalSearchParams } from "expo-router";
import { RecordScreen } from "../../../components/record/RecordScreen";

export default function RequestDetail() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecordScreen key={id} kind="pr" id={id} />;
}
