import { useLocalSearchParams } from "expo-router";
import { RequestFormScreen } from "../../../components/raising/RequestFormScreen";

export default function EditRequest() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RequestFormScreen editId={id} />;
}
