import { useLocalSearchParams } from "expo-router";
import { ViewScreen } from "../../components/lists/ViewScreen";

export default function HomeList() {
  const { view } = useLocalSearchParams<{ view: string }>();
  return <ViewScreen name={view} />;
}
